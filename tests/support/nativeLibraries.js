// Jest's stand-ins for the native libraries, steered through `device`. The headless phone has fuller ones for the
// PDF, mail and sharing.
import { Platform } from 'react-native';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const freshDevice = () => ({
  storage: new Map(),
  failsToRead: false,
  failsToWrite: () => false,
  oldStorage: new Map(),
  oldFailsToList: false,
  oldFailsToRead: () => false,
  // What iOS's old store has dropped from the index in its memory. A restart empties this.
  oldForgotten: new Set(),
  pdfOutcome: 'works',
  pdfs: [],
  sharedFiles: [],
});

const mockDevice = freshDevice();
globalThis.device = mockDevice;
globalThis.resetDevice = () => Object.assign(mockDevice, freshDevice());

const mockStorage = {
  async getItem(key) {
    const value = mockDevice.storage.get(key) ?? null;
    // Android writes an oversized value and then cannot read it back.
    if (mockDevice.failsToRead || Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES)
      throw new Error('read failed');
    return value;
  },
  async setItem(key, value) {
    await Promise.resolve();
    if (mockDevice.failsToWrite(key)) throw new Error('disk full');
    mockDevice.storage.set(key, value);
  },
  async removeItem(key) {
    await Promise.resolve();
    if (mockDevice.failsToWrite(key)) throw new Error('disk full');
    mockDevice.storage.delete(key);
  },
  async getAllKeys() {
    if (mockDevice.failsToRead) throw new Error('read failed');
    return [...mockDevice.storage.keys()];
  },
};

// Any write saves the index, and so loses for good the keys that it has dropped.
function saveOldIndex() {
  for (const key of mockDevice.oldForgotten) mockDevice.oldStorage.delete(key);
  mockDevice.oldForgotten.clear();
}

const mockOldStorage = {
  async getItem(key) {
    if (mockDevice.oldForgotten.has(key)) return null;
    if (!mockDevice.oldFailsToRead(key)) return mockDevice.oldStorage.get(key) ?? null;
    if (Platform.OS === 'ios') mockDevice.oldForgotten.add(key);
    throw new Error('read failed');
  },
  async setItem(key, value) {
    saveOldIndex();
    mockDevice.oldStorage.set(key, value);
  },
  async removeItem(key) {
    saveOldIndex();
    mockDevice.oldStorage.delete(key);
  },
  async getAllKeys() {
    if (mockDevice.oldFailsToList) throw new Error('read failed');
    return [...mockDevice.oldStorage.keys()].filter((key) => !mockDevice.oldForgotten.has(key));
  },
};

function mockGeneratePDF(options) {
  mockDevice.pdfs.push(options);
  if (mockDevice.pdfOutcome === 'hangs') return new Promise(() => {});
  return Promise.resolve({ filePath: `/cache/${options.fileName}.pdf` });
}

const BASE64_URL = /^data:[^;]+;base64,/;

async function mockShare({ urls, filenames }) {
  for (const [index, name] of filenames.entries()) {
    const text = Buffer.from(urls[index].replace(BASE64_URL, ''), 'base64').toString('utf8');
    mockDevice.sharedFiles.push({ name, text });
  }
  return { success: true };
}

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: mockOldStorage,
  createAsyncStorage: () => mockStorage,
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: mockGeneratePDF }));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: mockShare } }));
