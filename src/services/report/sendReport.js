import { openComposer, shareReport } from './handOff';

/** E-mails the PDF. Where mail is refused it calls `onNoMail` and opens the share sheet instead. */
export function sendReport(pdfPath, { subject, onNoMail, onShareFailed } = {}) {
  openComposer(pdfPath, subject, () => {
    onNoMail?.();
    shareReport(pdfPath, subject).catch(onShareFailed);
  });
}
