import pLimit from 'p-limit';
import { renderPdf } from './renderPdf';

// Android's converter refuses a second job until its own 30 s have passed.
export const PDF_TIMEOUT_MS = 31_000;

const inTurn = pLimit(1);

function renderInTime(report) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The PDF timed out')), PDF_TIMEOUT_MS);
    renderPdf(report)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** One at a time and under a timeout: on iOS a second call or a failed load leaves the promise unsettled. */
export const createPdf = (report) => inTurn(renderInTime, report);
