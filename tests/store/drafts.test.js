import { selectHasUnsavedEdits, selectRestorable } from '../../src/store/draftsSlice';
import { deleteRecord } from '../../src/store/savedSlice';
import { calculatorOf, halfFullPipe, launch, openCalculator } from '../support/calculator';

const restorable = ({ store }) => selectRestorable(store.getState());
const restored = (calculator) => calculator.act('draftRestored', restorable(calculator));

beforeEach(async () => {
  await launch();
  resetDevice();
});

test('after a restart a structure opens empty, and its last entries can be restored', async () => {
  openCalculator('orificeCircular', 'head').choose({ opening: 'horizontal' }).press('900 unit 18 unit');
  // Looking round an empty structure must not wipe them.
  openCalculator('orificeCircular', 'diameter', await launch())
    .units('SI')
    .press('next <');
  const orifice = openCalculator('orificeCircular', undefined, await launch());
  expect(orifice.calculation().entries).toEqual({});
  expect(restored(orifice).shown('flow', 'diameter')).toEqual(['900 gpm', '18 in']);
  expect(orifice.calculation()).toMatchObject({ solveFor: 'head', choices: { opening: 'horizontal' } });
  expect(restorable(orifice)).toBeUndefined();
});

test('cleared entries are not offered, unless Clear was undone', async () => {
  const pipe = halfFullPipe().act('clearPressed');
  const isOffered = async () =>
    Boolean(restorable(openCalculator('circularPipe', undefined, await launch())));
  expect(await isOffered()).toBe(false);
  pipe.act('clearUndone');
  expect(await isOffered()).toBe(true);
});

test('a record reopens as saved, and its unsaved edits are kept until it is saved or deleted', async () => {
  const { record } = await halfFullPipe().save('Outfall');
  calculatorOf(await launch())
    .act('recordOpened', record)
    .fill({ diameter: '3 calc' });

  const pipe = calculatorOf(await launch()).act('recordOpened', record);
  const hasEdits = () => selectHasUnsavedEdits(pipe.store.getState(), record.id);
  expect([hasEdits(), ...pipe.shown('diameter'), ...restored(pipe).shown('diameter')]).toEqual([
    true,
    '2.000 ft',
    '3.000 ft',
  ]);
  const saved = await pipe.save('Outfall');
  expect(hasEdits()).toBe(false);
  await pipe.fill({ diameter: 4 }).store.dispatch(deleteRecord(saved.record));
  expect(hasEdits()).toBe(false);
});

test('entries that cannot be stored stay on screen, and the fault is reported', async () => {
  device.failsToWrite = () => true;
  const pipe = halfFullPipe();
  await launch();
  expect([pipe.row('flow').text, pipe.store.getState().drafts.fault]).toEqual(['11.311', 'write-failed']);
});

test('a draft outlasts a stray digit, a cleared record, and Clear in another tab', async () => {
  const here = halfFullPipe();
  const { record } = await here.save('Outfall');
  openCalculator('circularPipe', undefined, await launch()).press('7');
  here.act('clearPressed');
  calculatorOf(await launch())
    .act('recordOpened', record)
    .act('clearPressed')
    .press('5');
  openCalculator('circularPipe', undefined, await launch()).press('5 <');
  expect(restored(openCalculator('circularPipe', undefined, await launch())).shown('depth')).toEqual([
    '7.000 ft',
  ]);
});
