// Stand-ins for the native libraries, written from their sources. Tests steer them through `device`.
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
  hasMail: true,
  pdfOutcome: 'works',
  shareOutcome: 'shares',
  pdfs: [],
  mails: [],
  shares: [],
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
  if (mockDevice.pdfOutcome === 'fails') return Promise.reject(new Error('PDF_WRITE_FAILED'));
  return Promise.resolve({ filePath: `/cache/${options.fileName}.pdf` });
}

function mockMail(options, callback) {
  if (!mockDevice.hasMail) return callback('not_available');
  mockDevice.mails.push(options);
  // Android never calls back once the composer is open. iOS does when it closes.
  if (Platform.OS === 'ios') callback(null, 'cancelled');
}

async function mockShare(options) {
  if (!options.url.startsWith('file://') || mockDevice.shareOutcome === 'fails')
    throw new Error('cannot share');
  mockDevice.shares.push(options);
  if (mockDevice.shareOutcome === 'cancels' && options.failOnCancel !== false)
    throw new Error('User did not share');
  return { success: mockDevice.shareOutcome === 'shares' };
}

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: mockOldStorage,
  createAsyncStorage: () => mockStorage,
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: mockGeneratePDF }));
jest.mock('react-native-mail', () => ({ __esModule: true, default: { mail: mockMail } }));
jest.mock('react-native-share', () => ({ __esModule: true, default: { open: mockShare } }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
