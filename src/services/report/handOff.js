import Mailer from 'react-native-mail';
import Share from 'react-native-share';

/**
 * Opens the mail composer with the PDF attached, or calls `onRefused`.
 * There is no promise to wait on, because Android never calls back once the composer opens.
 */
export function openComposer(pdfPath, subject, onRefused) {
  const attachment = { path: pdfPath, type: 'pdf', name: pdfPath.split('/').pop() };
  Mailer.mail({ subject, isHTML: false, attachments: [attachment] }, (error) => error && onRefused());
}

export const shareReport = (pdfPath, subject) =>
  Share.open({ url: `file://${pdfPath}`, type: 'application/pdf', subject, failOnCancel: false });
