import { openComposer, shareReport } from './handOff';

/**
 * E-mails the PDF. With no mail account, or a composer that refuses, it calls `onNoMail` and opens the share sheet
 * instead. Any other failure goes to `onMailFailed`, as a sentence that names the cause.
 */
export function sendReport(pdfPath, { subject, onNoMail, onMailFailed, onShareFailed } = {}) {
  openComposer(pdfPath, {
    subject,
    onRefused() {
      onNoMail?.();
      shareReport(pdfPath, subject).catch(onShareFailed);
    },
    onFailed: (cause) => onMailFailed?.(cause),
  });
}
