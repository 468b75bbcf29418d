/** A browser cannot attach a file to mail. */
export const openComposer = (pdfFile, { onRefused }) => onRefused();

function download(file) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  // Some browsers read the file only after the user has chosen where to keep it.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function shareReport(pdfFile, subject) {
  const content = { files: [pdfFile], title: subject };
  if (!navigator.canShare?.(content)) return download(pdfFile);
  // A sheet that the user closes is no error. One that the browser refuses still owes them the file.
  return navigator.share(content).catch((error) => error.name === 'AbortError' || download(pdfFile));
}

export const shareCsv = async (text, fileName) =>
  download(new File([text], `${fileName}.csv`, { type: 'text/csv;charset=utf-8' }));
