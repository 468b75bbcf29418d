// Stands in for the native halves of react-native-html-to-pdf, -mail and -share, written from their sources.
import { posix } from 'node:path';

const BASE64_URL = /^data:[^;]+;base64,/;

// The folders of android/app/src/main/res/xml/share_download_paths.xml.
const SHAREABLE_ON_ANDROID = /^\/(private|external)\/cache\//;

/** What leaves the app is added to `sent`. A file is { path, text }, and a PDF's text is its HTML. */
export function handOffModules({ model, conditions, sent }) {
  const isIos = model.platform === 'ios';
  const pdfAt = (path) => sent.pdfs.findLast((pdf) => pdf.path === path);

  function pdfPath({ fileName, directory }) {
    if (isIos) return `/private/${directory === 'Documents' ? directory : 'tmp'}/${fileName}.pdf`;
    if (directory) return posix.join('/external/files', directory, `${fileName}.pdf`);
    return `/private/cache/${fileName}8214673905.pdf`;
  }

  async function convert({ html, ...options }) {
    if (conditions.pdf === 'hangs') await new Promise(() => {});
    if (conditions.pdf === 'fails') throw new Error('RNHTMLtoPDF error: could not write the file');
    const path = pdfPath(options);
    sent.pdfs.push({ path, text: html, options });
    return { filePath: path };
  }

  function mail({ subject, attachments = [] }, callback) {
    if (!conditions.hasMail) return callback('not_available');
    if (conditions.mailError) return callback(conditions.mailError);
    const attached = Array.from(attachments).filter(({ type, mimeType }) => !isIos || type || mimeType);
    const missing = attached.find(({ path }) => !pdfAt(path));
    if (isIos && missing) return callback(`attachment file with path '${missing.path}' does not exist`);
    sent.mails.push({ subject, files: attached.map(({ path, name }) => ({ ...pdfAt(path), name })) });
    // iOS calls back when the composer closes. Android never does, once it has opened.
    return isIos ? callback(null, 'cancelled') : undefined;
  }

  function fileAt(url, name, { useInternalStorage }) {
    if (!BASE64_URL.test(url)) return url.startsWith('file://') && pdfAt(url.slice('file://'.length));
    const text = Buffer.from(url.replace(BASE64_URL, ''), 'base64').toString('utf8');
    return { path: `/${useInternalStorage ? 'private' : 'external'}/cache/${name}`, text };
  }

  async function open({ url, urls = [url], filenames = [], type, subject, ...options }) {
    const files = Array.from(urls, (each, index) => fileAt(each, filenames[index], options));
    const canServe = files.every((file) => file && (isIos || SHAREABLE_ON_ANDROID.test(file.path)));
    if (!canServe || conditions.share === 'fails') throw new Error('cannot share');
    sent.shares.push({ subject, type, files });
    return { success: conditions.share !== 'cancels', message: '' };
  }

  return {
    HtmlToPdf: { convert },
    RNMail: { mail },
    RNShare: { open, isBase64File: async (url) => BASE64_URL.test(url) },
  };
}
