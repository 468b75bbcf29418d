import { createStore } from '../../src/store';
import {
  selectCalculation,
  selectExtras,
  selectFocusKey,
  selectOutcome,
  selectPad,
  selectRows,
  selectStatus,
} from '../../src/store/calculator/selectors';
import { calculatorEvents as events, loadDrafts } from '../../src/store/calculator/slice';
import { chooseUnits, openStructure, pressKey } from '../../src/store/calculator/thunks';
import { writeDrafts } from '../../src/store/draftsSlice';
import { loadSaved, saveCalculation, selectRecord } from '../../src/store/savedSlice';
import { loadSettings } from '../../src/store/settingsSlice';
import { keyNames } from './keys';

const UNIT_KEY = /^(unit|base-unit|mgd|one-in|full|as-[\w-]+)$/;

/** Works the store as the Calculator does. Each action gives the calculator back, so that they chain. */
export function calculatorOf(store) {
  const select = (selector) => () => selector(store.getState());
  function send(...actions) {
    actions.forEach((action) => store.dispatch(action));
    return calculator;
  }

  const calculator = {
    store,
    /** Digits and named keys: "11.3 next 2 unit". */
    press: (keys) =>
      send(...keyNames(keys).map((name) => (UNIT_KEY.test(name) ? events.unitKeyPressed : pressKey)(name))),
    /** Characters from a keyboard. */
    type: (text) => send(...[...text].map((character) => pressKey(character === '.' ? 'point' : character))),
    fill: (values) =>
      Object.entries(values).reduce((self, [key, value]) => self.at(key).press(String(value)), calculator),
    act: (event, payload) => send(events[event](payload)),
    solveFor: (key) => send(events.unknownChosen(key)),
    choose: (choices) => send(events.optionChosen(choices)),
    at: (key) => send(events.fieldFocused(key)),
    units: (system) => send(chooseUnits(system)),
    save(name, more) {
      const calculation = calculator.calculation();
      const shown = selectRecord(store.getState(), calculation.record?.id);
      return store.dispatch(saveCalculation({ calculation, name, notes: '', shown, ...more })).unwrap();
    },
    calculation: select(selectCalculation),
    rows: select(selectRows),
    row: (key) => calculator.rows().find((row) => row.key === key),
    /** Rows as they read: "6 in". */
    shown: (...keys) => keys.map(calculator.row).map(({ text, unit }) => `${text} ${unit}`.trim()),
    focusedKey: select(selectFocusKey),
    extras: select(selectExtras),
    pad: select(selectPad),
    status: select(selectStatus),
    outcome: select(selectOutcome),
  };
  return calculator;
}

export function openCalculator(structureType, solveFor, store = createStore()) {
  store.dispatch(openStructure(structureType));
  return solveFor ? calculatorOf(store).solveFor(solveFor) : calculatorOf(store);
}

/** A store as after a restart. */
export async function launch() {
  // The last run's writes get into the queue first.
  await new Promise(setImmediate);
  const store = createStore();
  await Promise.all([loadSettings, loadDrafts, loadSaved].map((load) => store.dispatch(load())));
  return store;
}

/** The app leaves the foreground and is ended. Gives a new store. */
export async function restart({ store }) {
  await store.dispatch(writeDrafts());
  return launch();
}

/** Acceptance check 1: a 2 ft pipe, half full. */
export const halfFullPipe = (store) =>
  openCalculator('circularPipe', 'flow', store).at('depth').press('1 next 2 next 1 unit .013 calc');
