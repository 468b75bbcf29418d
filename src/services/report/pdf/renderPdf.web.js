// The font reader and the typesetter are large, so each loads only when asked for.
const fitToFont = async (report) => (await import('./fitToFont.web')).fitToFont(report);

/** The distinct characters of the report that its PDF will show as �. */
export const unprintableIn = async (report) => (await fitToFont(report)).unprintable;

/** Gives the report as a File, which stands for the phones' path. */
export async function renderPdf(report) {
  const [{ typesetReport }, { printable }] = await Promise.all([
    import('./typesetReport.web'),
    fitToFont(report),
  ]);
  return new File([await typesetReport(printable)], `${report.fileName}.pdf`, { type: 'application/pdf' });
}
