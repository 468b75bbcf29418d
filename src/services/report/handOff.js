/* global btoa */
import { Linking, Platform } from 'react-native';
import Mailer from 'react-native-mail';
import Share from 'react-native-share';

const ANDROID_13 = 33;

// react-native-mail's codes for no account (iOS) or no mail app (Android), and for a composer that refuses.
const NO_MAIL = ['not_available', 'error'];

function causeOf(error) {
  if (error === 'failed') return 'The mail app could not send or save the message.';
  if (/^attachment file .* does not exist$/.test(error))
    return 'The PDF was gone before it could be attached.';
  return `The phone reported “${error.message ?? error}”.`;
}

const share = (options) => Share.open({ ...options, failOnCancel: false });

// From Android 13, Gmail does not answer react-native-mail's intent. It does answer a share that is typed as mail.
async function chooseMailApp(pdfPath, subject, onError) {
  if (!(await Linking.canOpenURL('mailto:'))) return onError('not_available');
  return share({ url: `file://${pdfPath}`, type: 'message/rfc822', subject });
}

/**
 * Opens the mail composer with the PDF attached, or calls `onRefused()` or `onFailed(cause)`.
 * There is no promise to wait on, because Android never calls back once the composer opens.
 */
export function openComposer(pdfPath, { subject, onRefused, onFailed }) {
  const onError = (error) => (NO_MAIL.includes(error) ? onRefused() : onFailed(causeOf(error)));
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    chooseMailApp(pdfPath, subject, onError).catch(onError);
    return;
  }
  const attachment = { path: pdfPath, type: 'pdf', name: pdfPath.split('/').pop() };
  Mailer.mail({ subject, isHTML: false, attachments: [attachment] }, (error) => error && onError(error));
}

export const shareReport = (pdfPath, subject) =>
  share({ url: `file://${pdfPath}`, type: 'application/pdf', subject });

// btoa takes one character a byte, so the text is made UTF-8 first.
const base64Of = (text) =>
  btoa(Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join(''));

/** Opens the share sheet with `text` as the file `fileName`.csv. */
export const shareCsv = async (text, fileName, subject) =>
  share({
    // Only as lists is a name used as it is on both platforms. To a single `filename`, Android adds an extension.
    urls: [`data:text/csv;base64,${base64Of(text)}`],
    filenames: [`${fileName}.csv`],
    type: 'text/csv',
    useInternalStorage: true,
    subject,
  });
