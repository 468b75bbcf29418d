import { renderPdf } from './renderPdf';

export const PDF_TIMEOUT_MS = 20_000;

let previous = Promise.resolve();

function renderInTime(report) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF timed out')), PDF_TIMEOUT_MS);
    renderPdf(report)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** One at a time and under a timeout: on iOS a second call or a failed load leaves the promise unsettled. */
export function createPdf(report) {
  const pdf = previous.then(() => renderInTime(report));
  previous = pdf.catch(() => {});
  return pdf;
}
