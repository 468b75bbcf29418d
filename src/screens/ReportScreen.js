import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LiveRegion } from '../components/announcements';
import { Button, evenShare } from '../components/Button';
import { Dock } from '../components/Dock';
import { Header } from '../components/Header';
import { Page, Row } from '../components/layout';
import { Notice } from '../components/Notice';
import { ReportPreview } from '../components/ReportPreview';
import { ScrollPage } from '../components/ScrollPage';
import { useAttempt } from '../components/useAttempt';
import { createPdf } from '../services/report/createPdf';
import { shareReport } from '../services/report/handOff';
import { buildReport } from '../services/report/reportModel';
import { sendReport } from '../services/report/sendReport';
import { selectCalculation } from '../store/calculatorSelectors';
import { selectDecimals } from '../store/settingsSlice';

const NO_MAIL = { headline: 'No mail account set up', detail: 'The PDF is offered for sharing instead.' };
const NO_PDF = {
  isError: true,
  headline: 'Could not create the PDF',
  detail: 'Nothing was sent. Try again.',
};
const NO_SHARE = {
  isError: true,
  headline: 'Could not share the PDF',
  detail: 'Nothing was sent. Try again.',
};

export function ReportScreen({ navigation }) {
  const calculation = useSelector(selectCalculation);
  const decimals = useSelector(selectDecimals);
  const [report] = useState(() => buildReport(calculation, decimals, Date.now()));
  const [handOffNotice, setHandOffNotice] = useState(null);
  const { attempt, isBusy, error } = useAttempt();
  const notice = error ? NO_PDF : handOffNotice;

  function withPdf(handOff) {
    setHandOffNotice(null);
    attempt(async () => {
      // The hand-off is not awaited, since a composer or sheet may never report back.
      handOff(await createPdf(report));
    });
  }

  const subject = report.title;
  const onShareFailed = () => setHandOffNotice(NO_SHARE);
  const email = (pdf) =>
    sendReport(pdf, { subject, onNoMail: () => setHandOffNotice(NO_MAIL), onShareFailed });
  const share = (pdf) => shareReport(pdf, subject).catch(onShareFailed);
  const action = { style: evenShare, disabled: isBusy };

  return (
    <Page>
      <Header title="Report" subtitle={isBusy ? 'Creating the PDF…' : undefined} onBack={navigation.goBack} />
      {/* Above the preview, where a share sheet does not cover it. */}
      <LiveRegion announcement={notice?.headline}>{notice ? <Notice {...notice} /> : null}</LiveRegion>
      <ScrollPage>
        <ReportPreview report={report} />
      </ScrollPage>
      <Dock>
        <Row>
          <Button testID="report-share" label="Share" {...action} onPress={() => withPdf(share)} />
          <Button
            testID="report-email"
            label="E-mail"
            tone="main"
            {...action}
            onPress={() => withPdf(email)}
          />
        </Row>
      </Dock>
    </Page>
  );
}
