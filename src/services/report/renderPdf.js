import { generatePDF } from 'react-native-html-to-pdf';
import { PAPER } from '../../styles/themes';
import { reportHtml } from './reportHtml';

// With no directory, Android adds a random number to the name. It finds this one from the app's files folder.
// iOS ignores it, and writes to its temporary folder.
const CACHE_FOLDER = '../cache';

/** Writes the report under its own name, to a folder that the system clears, and gives its path. */
export async function renderPdf(report) {
  const { filePath } = await generatePDF({
    html: reportHtml(report),
    fileName: report.fileName,
    directory: CACHE_FOLDER,
    bgColor: PAPER,
  });
  return filePath;
}

/** No character is unprintable, because the phone's web view falls back to the system's fonts. */
export const unprintableIn = async () => [];
