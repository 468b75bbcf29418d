// The font reader, the typesetter and the table of letters for file names are large, so each loads only when asked for.
const fitToFont = async (report) => (await import('./fitToFont.web')).fitToFont(report);

/** The distinct characters of the report that its PDF will show as �. */
export const unprintableIn = async (report) => (await fitToFont(report)).unprintable;

/** Gives the report as a File, which stands for the phones' path. */
export async function renderPdf(report) {
  const [{ typesetReport }, { fileNameFor }, { printable }] = await Promise.all([
    import('./typesetReport.web'),
    import('../fileName'),
    fitToFont(report),
  ]);
  return new File([await typesetReport(printable)], `${fileNameFor(report.title, 'report')}.pdf`, {
    type: 'application/pdf',
  });
}
