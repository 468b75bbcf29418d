import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { LiveRegion } from '../components/device/announcements';
import { Button } from '../components/base/Button';
import { Dock } from '../components/pad/Dock';
import { Header } from '../components/base/Header';
import { Page, Row, ScrollPage } from '../components/base/layout';
import { Notice } from '../components/base/Notice';
import { ReportPreview } from '../components/pages/ReportPreview';
import { useAttempt } from '../components/base/useAttempt';
import { createPdf } from '../services/report/pdf/createPdf';
import { shareReport } from '../services/report/handOff';
import { unprintableIn } from '../services/report/pdf/renderPdf';
import { buildReport } from '../services/report/reportModel';
import { sendReport } from '../services/report/sendReport';
import { selectCalculation } from '../store/calculator/selectors';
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

const unprintableNotice = (characters) => ({
  headline: `The PDF cannot print ${characters.join(' ')}`,
  detail:
    'Each will show as a question mark in a diamond. To avoid that, go back and change the name or notes in Save.',
});

function Report({ calculation, onBack }) {
  const decimals = useSelector(selectDecimals);
  const [report] = useState(() => buildReport(calculation, decimals, Date.now()));
  const [handOffNotice, setHandOffNotice] = useState(null);
  const { attempt, isBusy, error } = useAttempt();
  const notice = error ? NO_PDF : handOffNotice;
  const [unprintable, setUnprintable] = useState([]);

  useEffect(() => {
    unprintableIn(report).then(setUnprintable, () => setHandOffNotice(NO_PDF));
  }, [report]);

  function withPdf(handOff) {
    setHandOffNotice(null);
    attempt(async () => {
      // The hand-off is not awaited, since a composer or sheet may never report back.
      handOff(await createPdf(report));
    });
  }

  const subject = report.title;
  const onShareFailed = () => setHandOffNotice(NO_SHARE);
  const onMailFailed = (detail) =>
    setHandOffNotice({ isError: true, headline: 'Could not e-mail the PDF', detail });
  const email = (pdf) =>
    sendReport(pdf, { subject, onNoMail: () => setHandOffNotice(NO_MAIL), onMailFailed, onShareFailed });
  const share = (pdf) => shareReport(pdf, subject).catch(onShareFailed);
  const action = { isWide: true, disabled: isBusy };

  return (
    <Page>
      <Header title="Report" subtitle={isBusy ? 'Creating the PDF…' : undefined} onBack={onBack} />
      {/* Above the preview, where a share sheet does not cover it. */}
      <LiveRegion announcement={notice?.headline}>{notice ? <Notice {...notice} /> : null}</LiveRegion>
      {unprintable.length > 0 ? <Notice role="alert" {...unprintableNotice(unprintable)} /> : null}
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

export function ReportScreen({ navigation }) {
  const calculation = useSelector(selectCalculation);
  if (calculation.result) return <Report calculation={calculation} onBack={navigation.goBack} />;
  // A browser's Forward can come back here after an edit.
  return (
    <Page>
      <Header title="Report" onBack={navigation.goBack} />
      <Notice headline="There is no result to report" detail="Go back and press Calc." />
    </Page>
  );
}
