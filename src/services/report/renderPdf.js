import { generatePDF } from 'react-native-html-to-pdf';
import { PAPER } from '../../styles/themes';
import { reportHtml } from './reportHtml';

/** Writes the report to the cache folder, the only one that Android can share from, and gives its path. */
export async function renderPdf(report) {
  const { filePath } = await generatePDF({
    html: reportHtml(report),
    fileName: report.fileName,
    bgColor: PAPER,
  });
  return filePath;
}
