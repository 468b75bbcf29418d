import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { PAPER } from '../../../styles/themes';
import { fileNameFor } from '../fileName';
import { reportHtml } from './reportHtml';

const ANDROID_11 = 30;
// Only iOS reads this. Android's margins are in the HTML.
const PAGE_MARGIN = 24;

/**
 * With no directory, Android adds a random number to the name. A directory is on external storage, which other apps
 * can read before Android 11, so there the number stays. iOS ignores it, and writes to its temporary folder.
 */
const cacheFolder = () =>
  Platform.OS === 'android' && Platform.Version < ANDROID_11 ? undefined : '../cache';

/** Writes the report to a folder that the system clears, and gives its path. */
export async function renderPdf(report) {
  const { filePath } = await generatePDF({
    html: reportHtml(report),
    fileName: fileNameFor(report.title, 'report'),
    directory: cacheFolder(),
    paddingTop: PAGE_MARGIN,
    paddingBottom: PAGE_MARGIN,
    bgColor: PAPER,
  });
  return filePath;
}

/** No character is unprintable, because the phone's web view falls back to the system's fonts. */
export const unprintableIn = async () => [];
