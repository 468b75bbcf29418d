/** Gives the report as a File, which stands for the phones' path. The PDF libraries load only when asked for. */
export async function renderPdf(report) {
  const { typesetReport } = await import('./typesetReport.web');
  return new File([await typesetReport(report)], `${report.fileName}.pdf`, { type: 'application/pdf' });
}
