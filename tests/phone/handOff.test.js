// The PDF, mail and sharing, through those libraries' own JavaScript.
import assert from 'node:assert/strict';
import { phoneTest } from './rig/phoneTest.js';

// Q = 3.33 · 2 · 1^1.5 = 6.66 cfs.
const WEIR = { structureType: 'weirRect', solveFor: 'flow', inputs: { length: 2, head: 1 } };
const NO_MAIL = /No mail account set up/;
// Android 12 is the last on which mail goes through react-native-mail.
const WITH_COMPOSER = { apiLevel: 32 };

function reportTest(name, body, options) {
  async function onReport(phone) {
    await phone.solve(WEIR);
    await phone.tap('open-report');
    await body(phone);
  }
  phoneTest(name, onReport, options);
}

/** Taps the button under these conditions, and gives what the screen then says. */
async function attempt(phone, id, conditions) {
  const usual = { ...phone.conditions };
  Object.assign(phone.conditions, conditions);
  await phone.tap(id);
  Object.assign(phone.conditions, usual);
  return phone.text();
}

const typesShared = (phone) => phone.sent.shares.map(({ type }) => type);

reportTest(
  'Share offers a white PDF of the result, by its own name, from a folder that is cleared',
  async (phone) => {
    assert.doesNotMatch(await attempt(phone, 'report-share', { share: 'cancels' }), /Could not/);
    const [{ type, subject, files }] = phone.sent.shares;
    assert.deepEqual([type, files], ['application/pdf', phone.sent.pdfs]);
    assert.match(subject, /weir/i);
    assert.match(files[0].path, /\/(cache|tmp)\/[^/]*weir[^/]*report\.pdf$/i);
    assert.match(files[0].text, /6\.660/);
    // iOS paints the page cream unless it is told.
    assert.match(files[0].options.bgColor, /^#F{6}$/i);
  },
);

reportTest(
  'before Android 11 the PDF stays off external storage, which other apps could read',
  async (phone) => {
    await phone.tap('report-share');
    assert.match(phone.sent.shares[0].files[0].path, /^\/private\//);
  },
  { platform: 'android', apiLevel: 29 },
);

reportTest(
  'E-mail opens the composer with the PDF, and can be used again',
  async (phone) => {
    await phone.tap('report-email');
    await phone.tap('report-email');
    const { pdfs, mails, shares } = phone.sent;
    const attached = pdfs.map((pdf) => [{ ...pdf, name: pdf.path.split('/').pop() }]);
    assert.deepEqual([mails.length, mails.map(({ files }) => files), shares], [2, attached, []]);
    assert.match(mails[0].subject, /weir/i);
    assert.doesNotMatch(phone.text(), NO_MAIL);
  },
  WITH_COMPOSER,
);

reportTest(
  'with no account or a composer that refuses, the share sheet opens, and any other failure is named',
  async (phone) => {
    for (const [mailError, cause] of [
      ['failed', /could not send or save/],
      ["attachment file with path '/a.pdf' does not exist", /gone before it could be attached/],
      ['not_found', /not_found/],
    ]) {
      assert.match(await attempt(phone, 'report-email', { mailError }), cause);
      assert.doesNotMatch(phone.text(), NO_MAIL);
    }
    assert.match(await attempt(phone, 'report-email', { hasMail: false }), NO_MAIL);
    assert.match(await attempt(phone, 'report-email', { mailError: 'error' }), NO_MAIL);
    assert.deepEqual(typesShared(phone), ['application/pdf', 'application/pdf']);
    assert.match(await attempt(phone, 'report-email', { hasMail: false, share: 'fails' }), /Could not share/);
  },
  WITH_COMPOSER,
);

reportTest(
  'from Android 13 on, e-mail is a share that is typed as mail',
  async (phone) => {
    assert.doesNotMatch(await attempt(phone, 'report-email', { share: 'cancels' }), /Could not|No mail/);
    assert.deepEqual([typesShared(phone), phone.sent.mails], [['message/rfc822'], []]);
    assert.match(await attempt(phone, 'report-email', { share: 'fails' }), /cannot share/);
  },
  { platform: 'android', apiLevel: 33 },
);

reportTest(
  'a sheet that fails, or a PDF that fails or hangs, is shown, and Share works afterwards',
  async (phone) => {
    assert.match(await attempt(phone, 'report-share', { share: 'fails' }), /Could not share/);
    assert.match(await attempt(phone, 'report-share', { pdf: 'fails' }), /Could not create the PDF/);
    assert.doesNotMatch(await attempt(phone, 'report-share', { pdf: 'hangs' }), /Could not/);
    await phone.wait(60_000);
    assert.match(phone.text(), /Could not create the PDF.*6\.660/);
    await phone.tap('report-share');
    assert.deepEqual(typesShared(phone), ['application/pdf']);
  },
);

phoneTest('a rating is shared as a CSV file, from the app’s own storage', async (phone) => {
  await phone.solve(WEIR);
  assert.doesNotMatch(await attempt(phone, 'rating-share', { share: 'cancels' }), /Could not/);
  const [{ type, files }] = phone.sent.shares;
  assert.equal(type, 'text/csv');
  assert.match(files[0].path, /^\/private\/.*weir.*\.csv$/i);
  assert.match(files[0].text, /Head.*Flow/);
  assert.match(await attempt(phone, 'rating-share', { share: 'fails' }), /Could not share/);
});
