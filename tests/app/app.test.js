// The whole app on React Native's own components. Jest runs this file as iOS and as Android.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, View } from 'react-native';
import { App } from '../../src/screens/App';
import { PDF_TIMEOUT_MS } from '../../src/services/report/pdf/createPdf';
import { example, STRUCTURE_TYPES } from '../support/examples';

/** A phone throws on text outside <Text>, which the test renderer lets pass. */
const strayText = ({ type, children }) =>
  (children ?? []).flatMap((child) =>
    typeof child === 'string' ? (type === 'Text' ? [] : [child]) : strayText(child),
  );

async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(strayText({ children: [screen.toJSON()].flat() })).toEqual([]);
}

async function tap(...ids) {
  for (const id of ids) {
    const { onAccessibilityTap } = screen.getByTestId(id).props;
    // The pad finds a finger's key by its bounds, which nothing has here. A screen reader's tap needs none.
    if (onAccessibilityTap) act(() => onAccessibilityTap());
    else fireEvent.press(screen.getByTestId(id));
    if (!/^(key-(\d|point)|field)/.test(id)) await settle();
  }
}

async function solve({ structureType, solveFor, inputs }) {
  await tap(`structure-${structureType}`, `solve-for-${solveFor}`);
  for (const [key, value] of Object.entries(inputs)) {
    await tap(`field-${key}`, ...[...String(value)].map((digit) => `key-${digit === '.' ? 'point' : digit}`));
  }
  await tap('key-calc');
}

const solveHalfFullPipe = () =>
  solve({
    structureType: 'circularPipe',
    solveFor: 'flow',
    inputs: { depth: 1, diameter: 2, slope: 0.01, n: 0.013 },
  });

async function goBack() {
  fireEvent.press(screen.getByLabelText('Go back'));
  await settle();
}

beforeEach(async () => {
  resetDevice();
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  render(<App />);
  await settle();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

test.each(STRUCTURE_TYPES)('%s solves, and its Info and report render', async (structureType) => {
  const calculation = example(structureType, 'flow');
  await solve(calculation);
  expect(Number(screen.getByTestId('value-flow').props.children)).toBeCloseTo(calculation.answer, 2);
  await tap('open-info');
  expect(screen.getByText('Formulas')).toBeOnTheScreen();
  await goBack();
  await tap('open-report');
  expect(screen.getByText('Inputs')).toBeOnTheScreen();
});

test('the focused field, its error and the result are announced', async () => {
  const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.at(-1)[0];
  await solveHalfFullPipe();
  expect(said()).toBe('Flow Q, 11.311 cfs, 5077 gpm, Supercritical flow');
  await tap('field-slope', 'key-next');
  expect(said()).toBe('Manning’s n');
  await tap('key-5');
  expect(said()).toBe('Manning’s n: Must be from 0.008 to 0.2.');
});

test('two thumbs lose no digit, whichever lifts first and wherever their events are sent', async () => {
  await tap('structure-vChannel');
  for (const { props, instance } of screen.UNSAFE_getAllByType(View)) {
    const left = 100 * props.testID?.replace('key-', '');
    instance.getBoundingClientRect = () => ({ left, right: left + 90, top: 0, bottom: 44 });
  }
  const touch = (type, digit) =>
    fireEvent(screen.getByTestId('field-depth'), type, {
      nativeEvent: {
        timestamp: 1,
        changedTouches: [{ identifier: digit % 2, pageX: 100 * digit + 45, pageY: 22 }],
      },
    });
  for (const step of [1, 2, -1, 3, -3, -2, -2]) touch(step > 0 ? 'touchStart' : 'touchEnd', Math.abs(step));
  await settle();
  expect(screen.getByTestId('value-depth')).toHaveTextContent('123');
});

test('the second half of a double tap does not undo Clear', async () => {
  await solveHalfFullPipe();
  async function tapClearAt(timestamp) {
    fireEvent(screen.getByTestId('clear-entries'), 'pressIn', {
      nativeEvent: { pageX: 9, pageY: 9, timestamp },
    });
    fireEvent.press(screen.getByTestId('clear-entries'), { nativeEvent: { timestamp: timestamp + 60 } });
    await settle();
    return screen.queryByTestId('value-flow') !== null;
  }
  expect([await tapClearAt(1000), await tapClearAt(1200), await tapClearAt(2000)]).toEqual([
    false,
    false,
    true,
  ]);
});

test('the back button closes the pad before it leaves the screen', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await tap('structure-vChannel');
  const [, onBack] = listen.mock.calls.at(-1);
  await act(async () => expect(onBack()).toBe(true));
  expect(screen.queryByTestId('key-7')).toBeNull();
  expect(screen.getByTestId('field-depth')).toBeOnTheScreen();
});

test('the picker fills n', async () => {
  await tap('structure-vChannel', 'open-roughness', 'material-concrete-pipe-or-culvert');
  expect(screen.getByTestId('value-n')).toHaveTextContent('0.013');
});

test('a failed save says so and loses nothing, and the record can then be reopened and deleted', async () => {
  await solveHalfFullPipe();
  await tap('open-save');
  fireEvent.changeText(screen.getByTestId('save-name'), 'Outfall A');
  device.failsToWrite = () => true;
  await tap('save-confirm');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  device.failsToWrite = () => false;
  await tap('save-confirm');
  await goBack();
  await tap('open-saved');
  expect(screen.getByText('Outfall A')).toBeOnTheScreen();
  await tap('saved-row');
  expect(screen.getByTestId('value-flow')).toHaveTextContent('11.311');
  await goBack();
  await tap('saved-delete', 'delete-confirm');
  expect(screen.getByText('No saved calculations yet. Run one and tap Save.')).toBeOnTheScreen();
});

describe('the report', () => {
  const PATH = '/cache/Circular-pipe-report.pdf';

  beforeEach(async () => {
    await solveHalfFullPipe();
    await tap('open-report');
  });

  test('E-mail opens the composer with the PDF, and can be used again', async () => {
    await tap('report-email', 'report-email');
    expect(device.mails).toHaveLength(2);
    expect(device.mails[0].attachments).toEqual([
      { path: PATH, type: 'pdf', name: 'Circular-pipe-report.pdf' },
    ]);
    expect([device.shares, screen.queryByText('No mail account set up')]).toEqual([[], null]);
  });

  test('without mail it says so and shares, and cancelling is no error', async () => {
    Object.assign(device, { hasMail: false, shareOutcome: 'cancels' });
    await tap('report-email');
    expect(screen.getByText('No mail account set up')).toBeOnTheScreen();
    expect(device.shares).toEqual([
      expect.objectContaining({ url: `file://${PATH}`, type: 'application/pdf' }),
    ]);
  });

  test('another mail error is named, and is not taken for a missing account', async () => {
    device.mailError = 'failed';
    await tap('report-email');
    expect(screen.getByText('The mail app could not send or save the message.')).toBeOnTheScreen();
    expect(screen.queryByText('No mail account set up')).toBeNull();
  });

  test('a share sheet that fails says so', async () => {
    device.shareOutcome = 'fails';
    await tap('report-share');
    expect(screen.getByText('Could not share the PDF')).toBeOnTheScreen();
  });

  test.each(['fails', 'hangs'])(
    'when rendering %s, an error shows and the preview stays',
    async (pdfOutcome) => {
      device.pdfOutcome = pdfOutcome;
      await tap('report-share');
      await act(() => jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS));
      expect(screen.getByText('Could not create the PDF')).toBeOnTheScreen();
      expect(screen.getByText('Inputs')).toBeOnTheScreen();
    },
  );
});
