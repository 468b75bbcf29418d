import { Linking, Platform } from 'react-native';
import { shareCsv } from '../../src/services/report/handOff';
import { renderPdf } from '../../src/services/report/pdf/renderPdf';
import { sendReport } from '../../src/services/report/sendReport';

jest.mock('../../src/services/report/pdf/reportHtml', () => ({ reportHtml: () => '<p>Report</p>' }));

const PATH = '/cache/Outfall-report.pdf';
const subject = 'Outfall <A> & B';
const sharedAs = (type) => [{ url: `file://${PATH}`, type, subject, failOnCancel: false }];

/** What the screen would be told, in order. */
async function send() {
  const told = [];
  sendReport(PATH, {
    subject,
    onNoMail: () => told.push('no mail'),
    onMailFailed: (cause) => told.push(cause),
    onShareFailed: () => told.push('no share'),
  });
  await new Promise((resolve) => setTimeout(resolve));
  return told;
}

const runOn = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  resetDevice();
  runOn(Platform.select({ ios: '18.0', android: 32 }));
  Linking.canOpenURL.mockImplementation(async (url) => url === 'mailto:' && device.hasMail);
});

test('the PDF has the report’s name and no number', async () => {
  expect(await renderPdf({ fileName: 'Outfall-report' })).toBe(PATH);
});

test('before Android 11 the PDF stays off external storage, which other apps could read', async () => {
  runOn(29);
  await renderPdf({ fileName: 'Outfall-report' });
  expect(device.pdfs[0].directory === undefined).toBe(Platform.OS === 'android');
});

describe('e-mail', () => {
  test('opens the composer with the PDF', async () => {
    expect([await send(), device.shares]).toEqual([[], []]);
    expect(device.mails).toEqual([
      { subject, isHTML: false, attachments: [{ path: PATH, type: 'pdf', name: 'Outfall-report.pdf' }] },
    ]);
  });

  test.each([
    ['there is no account', { hasMail: false }],
    ['the composer refuses', { mailError: 'error' }],
  ])('falls back to the share sheet when %s', async (_, fault) => {
    Object.assign(device, fault);
    expect([await send(), device.shares]).toEqual([['no mail'], sharedAs('application/pdf')]);
  });

  test('says when the share sheet fails too', async () => {
    Object.assign(device, { hasMail: false, shareOutcome: 'fails' });
    expect(await send()).toEqual(['no mail', 'no share']);
  });

  test.each([
    ['failed', 'The mail app could not send or save the message.'],
    [`attachment file with path '${PATH}' does not exist`, 'The PDF was gone before it could be attached.'],
    ['not_found', 'The phone reported “not_found”.'],
  ])('names the cause of "%s"', async (mailError, cause) => {
    device.mailError = mailError;
    expect([await send(), device.shares]).toEqual([[cause], []]);
  });
});

if (Platform.OS === 'android') {
  describe('e-mail from Android 13 on', () => {
    beforeEach(() => runOn(33));

    test.each(['shares', 'cancels'])(
      'is a share typed as mail, and no error if the user %s',
      async (outcome) => {
        device.shareOutcome = outcome;
        expect([await send(), device.mails, device.shares]).toEqual([[], [], sharedAs('message/rfc822')]);
      },
    );

    test('falls back to the share sheet with no mail app', async () => {
      device.hasMail = false;
      expect([await send(), device.shares]).toEqual([['no mail'], sharedAs('application/pdf')]);
    });

    test('names any other cause', async () => {
      device.shareOutcome = 'fails';
      expect(await send()).toEqual(['The phone reported “cannot share”.']);
    });
  });
}

describe('a CSV', () => {
  const TEXT = 'Depth (m),Flow (m³/s),θ (°)\r\n0.1,0.025,90\r\n';

  test('is shared as a UTF-8 file of its name, from the app’s own storage', async () => {
    await shareCsv(TEXT, 'Outfall-rating', subject);
    expect(device.sharedFiles).toEqual([{ name: 'Outfall-rating.csv', text: TEXT }]);
    expect(device.shares).toMatchObject([{ type: 'text/csv', subject, useInternalStorage: true }]);
  });

  test('rejects when the sheet fails, and not when it is closed', async () => {
    device.shareOutcome = 'cancels';
    await expect(shareCsv(TEXT, 'rating', subject)).resolves.toMatchObject({ success: false });
    device.shareOutcome = 'fails';
    await expect(shareCsv(TEXT, 'rating', subject)).rejects.toThrow('cannot share');
  });
});
