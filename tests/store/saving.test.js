import { calculatorEvents as events } from '../../src/store/calculator/slice';
import { deleteRecord, selectNewestFirst } from '../../src/store/savedSlice';
import { calculatorOf, halfFullPipe, launch, openCalculator, restart } from '../support/calculator';
import { ALL_CALCULATIONS } from '../support/examples';

const LIST = 'hydraulic-calculator/v1/calculations';

const listed = (store) => selectNewestFirst(store.getState());
const names = (store) => listed(store).map(({ name }) => name);
const storedNames = () => JSON.parse(device.storage.get(LIST)).map(({ name }) => name);

beforeEach(async () => {
  // A read waits for the writes that the last test left in the queue.
  await launch();
  resetDevice();
});

test.each(ALL_CALCULATIONS)(
  '$structureType $solveFor reopens identical',
  async ({ structureType, solveFor, inputs }) => {
    const calculator = openCalculator(structureType, solveFor).fill(inputs);
    await calculator.press('calc').units('SI').save('A', { notes: 'B' });
    const before = calculator.calculation();

    // A space makes the text new, so it is parsed as after a restart.
    device.storage.set(LIST, `${device.storage.get(LIST)} `);
    calculator.store.dispatch(events.recordOpened(listed(await launch())[0]));
    expect(before.result.status).toBe('solved');
    expect(calculator.calculation()).toEqual(before);
  },
);

test.each([
  ['a flow that is too small', () => openCalculator('weirVNotch', 'angle').press('.01 next 1 calc')],
  [
    'limits, a miss and an answer in its own unit',
    () => halfFullPipe().solveFor('depth').press('5 mgd').fill({ depth: 1, maxVelocity: '3 calc' }),
  ],
  [
    'details',
    () =>
      openCalculator('weirRect')
        .choose({ contractions: 'two' })
        .choose({ crest: 'broad' })
        .press('20 next 1')
        .act('detailOpened', 'breadth')
        .press('10')
        .fill({ tailwater: '11 unit calc' }),
  ],
  [
    'a percent full that sized the pipe',
    () =>
      openCalculator('circularPipe', 'diameter')
        .press('12 next .5 unit .013')
        .fill({ depth: '50 as-depthRatio calc' })
        .act('sizeChosen', { diameter: 0.6096 }),
  ],
])('%s reopens reading the same', async (name, start) => {
  const calculator = start();
  const reading = () => {
    const { solved, failure } = calculator.outcome();
    const rows = calculator.rows().map(({ title, text, unit }) => [title, text, unit]);
    return [rows, failure, solved?.verdict, solved?.outputs, calculator.calculation().choices];
  };
  await calculator.save('A');
  const before = reading();
  calculator.act('recordOpened', JSON.parse(device.storage.get(LIST))[0]);
  expect(reading()).toEqual(before);
});

describe('Home’s calculator drops its record', () => {
  const home = (store) => openCalculator('circularPipe', undefined, store);

  test('when that is changed from Saved, and keeps its own numbers', async () => {
    const pipe = halfFullPipe(await launch());
    const { record } = await pipe.save('P-1');
    await pipe.act('recordOpened', record).fill({ diameter: '3 calc' }).save('P-1', { notes: 'Larger' });
    expect([home(pipe.store).calculation().record, ...pipe.shown('diameter')]).toEqual([null, '2.000 ft']);
  });

  test('when that is deleted, here or in another tab', async () => {
    const pipe = halfFullPipe(await launch());
    const { record } = await pipe.save('P-1');
    await (await launch()).dispatch(deleteRecord(record));
    home(pipe.store);
    await launch();
    expect(pipe.calculation().record).toBeNull();
  });

  test('when another unknown is solved after a restart', async () => {
    const pipe = halfFullPipe(await launch());
    await pipe.solveFor('depth').press('5 calc').save('P-1');
    expect(
      home(await restart(pipe))
        .solveFor('diameter')
        .press('calc')
        .calculation().record,
    ).toBeNull();
  });

  test('at the first edit after a restart', async () => {
    const pipe = halfFullPipe(await launch());
    await pipe.save('P-1');
    const later = home(await restart(pipe));
    expect([later.calculation().record.name, later.fill({ depth: 0.5 }).calculation().record]).toEqual([
      'P-1',
      null,
    ]);
  });
});

test('saving again overwrites, and Save as new copies', async () => {
  const pipe = halfFullPipe();
  await pipe.save('First');
  await pipe.save('Renamed');
  await pipe.save('Copy', { asNew: true });
  await pipe.save('Copy renamed');
  expect(storedNames()).toEqual(['Copy renamed', 'Renamed']);
});

test('a calculation opened from Home never overwrites the record that was open', async () => {
  const pipe = halfFullPipe();
  const { record } = await pipe.save('First');
  await halfFullPipe(pipe.store).save('Second');
  pipe.store.dispatch(events.recordOpened(record));
  await halfFullPipe(pipe.store).save('Third');
  expect(storedNames()).toEqual(['Third', 'Second', 'First']);
});

test('a name and notes last through a visit Home, until the first edit after it', async () => {
  const pipe = halfFullPipe();
  await pipe.save('Outfall', { notes: 'North' });
  openCalculator('circularPipe', undefined, pipe.store).units('SI').at('depth').press('next calc');
  expect(pipe.calculation().record).toMatchObject({ name: 'Outfall', notes: 'North' });
  expect(pipe.fill({ diameter: 3 }).calculation().record).toBeNull();
});

test('a name that was typed and dismissed does not outlive Clear', () => {
  const pipe = halfFullPipe().act('saveDismissed', { name: 'Outfall', notes: '' });
  expect(pipe.fill({ diameter: 3 }).calculation().unsentLabel.name).toBe('Outfall');
  expect(pipe.act('clearPressed').calculation().unsentLabel).toBeNull();
});

test('Save and Delete act only on the record that was shown', async () => {
  const here = halfFullPipe();
  const { record } = await here.save('Outfall');
  await calculatorOf(await launch())
    .act('recordOpened', record)
    .save('Changed there');

  await expect(here.save('Changed here')).rejects.toMatchObject({ code: 'changed' });
  await expect(here.store.dispatch(deleteRecord(record)).unwrap()).rejects.toMatchObject({ code: 'changed' });
  expect([storedNames(), names(here.store)]).toEqual([['Changed there'], ['Changed there']]);
  await here.save('Changed here');
  expect(storedNames()).toEqual(['Changed here']);
});

test('a save that ends after the user has moved on is not tied to the new calculation', async () => {
  const pipe = halfFullPipe();
  const saving = pipe.save('Pipe');
  const ditch = openCalculator('vChannel', 'flow', pipe.store).press('1');
  await saving;
  await ditch.save('Ditch');
  expect(storedNames()).toEqual(['Ditch', 'Pipe']);
});

test('reopening a record leaves the structure’s own entries alone', async () => {
  const pipe = halfFullPipe();
  const { record } = await pipe.save('First');
  pipe.at('diameter').press('3').act('calculatorLeft');
  pipe.store.dispatch(events.recordOpened(record));
  expect(openCalculator('circularPipe', undefined, pipe.store).row('diameter').text).toBe('3.000');
});

test('quick taps and a second tab lose nothing', async () => {
  const [here, there] = [halfFullPipe(await launch()), halfFullPipe(await launch())];
  const { record } = await here.save('Doomed');
  await Promise.all([
    here.save('A', { asNew: true }),
    there.save('B', { asNew: true }),
    there.store.dispatch(deleteRecord(record)),
    here.save('C', { asNew: true }),
  ]);
  expect(storedNames().sort()).toEqual(['A', 'B', 'C']);
});
