import { selectHasKeptEdits, selectWhyNotKept } from '../../src/store/calculator/selectors';
import { PAUSE_MS, selectHasUnsavedEdits } from '../../src/store/draftsSlice';
import { deleteRecord } from '../../src/store/savedSlice';
import { calculatorOf, halfFullPipe, launch, openCalculator, restart } from '../support/calculator';

const PIPE = 'hydraulic-calculator/v1/draft/circularPipe';

const reopened = async (calculator) =>
  openCalculator(calculator.calculation().structureType, undefined, await restart(calculator));

beforeEach(async () => {
  await launch();
  jest.clearAllTimers();
  resetDevice();
});

test('after a restart a calculator is as it was left, whatever system was used since', async () => {
  const orifice = openCalculator('orificeCircular', 'head')
    .choose({ opening: 'horizontal' })
    .press('900 unit 18 unit calc');
  const rows = orifice.rows();
  openCalculator('vChannel', undefined, orifice.store).units('SI');
  const store = await restart(orifice);
  expect(openCalculator('orificeCircular', undefined, store).rows()).toEqual(rows);
  expect(openCalculator('weirRect', undefined, store).calculation().unitSystem).toBe('SI');
});

test('a restart leaves a number being typed, and going Home finishes it', async () => {
  const pipe = halfFullPipe().at('diameter').press('1');
  expect((await reopened(pipe)).press('8').row('diameter').text).toBe('18');
  const afterHome = await reopened(pipe.press('.').act('calculatorLeft'));
  expect([afterHome.row('diameter').text, afterHome.focusedKey()]).toEqual(['1.000', null]);
});

test('only the draft that changed is written, and only once typing pauses', async () => {
  const store = await restart(openCalculator('vChannel').press('1'));
  const written = [];
  device.failsToWrite = (key) => key.includes('draft') && written.push(key) < 0;
  const pipe = openCalculator('circularPipe', undefined, store);
  for (const digit of '1234') {
    pipe.press(digit);
    await jest.advanceTimersByTimeAsync(PAUSE_MS - 1);
  }
  expect(written).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect([written, device.storage.get(PIPE)]).toEqual([[PIPE], expect.stringContaining('1234')]);
});

test('looking at a structure in another tab does not write over its work', async () => {
  const there = await launch();
  await restart(halfFullPipe());
  await restart(
    openCalculator('circularPipe', undefined, there).at('slope').press('hide').act('calculatorLeft'),
  );
  expect(openCalculator('circularPipe', undefined, await launch()).row('flow').text).toBe('11.311');
});

test('work that cannot be stored stays on screen, is reported, and is stored later', async () => {
  device.failsToWrite = () => true;
  const pipe = halfFullPipe();
  await restart(pipe);
  expect([pipe.row('flow').text, pipe.store.getState().drafts.fault]).toEqual(['11.311', 'write-failed']);
  device.failsToWrite = () => false;
  expect([(await reopened(pipe)).row('flow').text, pipe.store.getState().drafts.fault]).toEqual([
    '11.311',
    null,
  ]);
});

test('drafts that could not be read are not written over', async () => {
  await restart(halfFullPipe());
  device.failsToRead = true;
  const blind = openCalculator('circularPipe', undefined, await launch()).press('7');
  device.failsToRead = false;
  expect((await reopened(blind)).row('flow').text).toBe('11.311');
});

test('a damaged draft is moved to a backup, and hides no other', async () => {
  await restart(openCalculator('vChannel').press('9 unit'));
  device.storage.set(PIPE, '{"cut');
  const store = await launch();
  expect([
    store.getState().drafts.fault,
    ...openCalculator('vChannel', undefined, store).shown('depth'),
  ]).toEqual(['damaged', '9 in']);
  expect([...device.storage].filter(([key]) => key.startsWith(PIPE))).toEqual([
    [expect.stringContaining('/backup/'), '{"cut'],
  ]);
});

describe('a record’s unsaved edits', () => {
  let record;
  const open = async (from) =>
    calculatorOf(await (from ? restart(from) : launch())).act('recordOpened', record);
  const isMarked = ({ store }) => selectHasUnsavedEdits(store.getState(), record.id);
  const isOffered = ({ store }) => selectHasKeptEdits(store.getState());
  const withKeptEdits = async () => open((await open()).fill({ diameter: '3 calc' }));

  beforeEach(async () => ({ record } = await halfFullPipe().save('Outfall')) && undefined);

  test('wait to be restored, with their result, and go when it is saved or deleted', async () => {
    const pipe = await withKeptEdits();
    expect([isMarked(pipe), ...pipe.shown('diameter')]).toEqual([true, '2.000 ft']);
    expect([...pipe.act('editsRestored').shown('diameter'), pipe.calculation().result.status]).toEqual([
      '3.000 ft',
      'solved',
    ]);
    const saved = await pipe.save('Outfall');
    expect(isMarked(pipe)).toBe(false);
    await pipe.fill({ diameter: 4 }).store.dispatch(deleteRecord(saved.record));
    expect(isMarked(await open(pipe))).toBe(false);
  });

  test('can still be restored after a stray key', async () => {
    const pipe = (await withKeptEdits()).fill({ depth: 7 });
    expect([isOffered(pipe), ...pipe.act('editsRestored').shown('depth', 'diameter')]).toEqual([
      true,
      '1.000 ft',
      '3.000 ft',
    ]);
  });

  test('outlast a stray key and a restart, but not new edits that were calculated', async () => {
    const afterKey = await open((await withKeptEdits()).fill({ depth: 7 }));
    expect(afterKey.store.getState().calculator.keptEdits.calculation.entries.diameter.text).toBe('3');
    const afterCalc = afterKey.fill({ depth: '.5 calc' });
    expect([
      isOffered(afterCalc),
      ...(await open(afterCalc)).act('editsRestored').shown('depth', 'diameter'),
    ]).toEqual([false, '0.500 ft', '2.000 ft']);
  });

  test('when restored over newer ones, can be undone', async () => {
    const pipe = (await withKeptEdits()).fill({ diameter: 4 }).act('editsRestored');
    expect([...pipe.shown('diameter'), ...pipe.act('clearUndone').shown('diameter')]).toEqual([
      '3.000 ft',
      '4.000 ft',
    ]);
  });

  test('can be discarded', async () => {
    const pipe = (await withKeptEdits()).act('editsDiscarded');
    expect([isOffered(pipe), isMarked(await open(pipe))]).toEqual([false, false]);
  });

  test('do not include Clear, or what is typed after it', async () => {
    const pipe = (await open()).fill({ diameter: 3 }).act('clearPressed').press('5');
    expect([isMarked(pipe), isMarked(await open(pipe))]).toEqual([false, false]);
  });

  test('leave what is typed after Clear to Home’s calculator, or say that it has no room', async () => {
    const typedAfterClear = async () => (await open()).act('clearPressed').press('5 next');
    expect((await reopened(await typedAfterClear())).shown('depth')).toEqual(['5.000 ft']);
    const second = (await typedAfterClear()).fill({ depth: 7 });
    expect([selectWhyNotKept(second.store.getState()), ...(await reopened(second)).shown('depth')]).toEqual([
      'no-slot',
      '5.000 ft',
    ]);
  });

  test('go with Save as new, and later ones belong to the new record', async () => {
    const pipe = (await open()).fill({ diameter: '3 calc' });
    const copy = await pipe.save('Copy', { asNew: true });
    pipe.fill({ diameter: 4 });
    expect([isMarked(pipe), selectHasUnsavedEdits(pipe.store.getState(), copy.record.id)]).toEqual([
      false,
      true,
    ]);
  });
});
