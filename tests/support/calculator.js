import { createStore } from '../../src/store';
import { selectCalculation, selectFields, selectPad } from '../../src/store/calculatorSelectors';
import { calculatorEvents as events } from '../../src/store/calculatorSlice';
import { chooseUnits, openStructure, pressKey } from '../../src/store/calculatorThunks';
import { saveCalculation } from '../../src/store/savedSlice';

const KEYS = { '.': 'point', '<': 'backspace' };

/** Works the store as the Calculator does. In `press`, "11.3 next 2 unit" is digits and named keys. */
export function openCalculator(structureType, solveFor, store = createStore()) {
  const { dispatch, getState } = store;
  dispatch(openStructure(structureType));
  if (solveFor) dispatch(events.unknownChosen(solveFor));

  const calculator = {
    store,
    press(keys) {
      const names = keys.split(' ').flatMap((word) => (/^[a-z]/.test(word) ? [word] : [...word]));
      names.forEach((name) => dispatch(pressKey(KEYS[name] ?? name)));
      return calculator;
    },
    /** Characters from a keyboard. */
    type(text) {
      [...text].forEach((character) => dispatch(pressKey(character === '.' ? 'point' : character)));
      return calculator;
    },
    solveFor(key) {
      dispatch(events.unknownChosen(key));
      return calculator;
    },
    at(key) {
      dispatch(events.fieldFocused(key));
      return calculator;
    },
    units(system) {
      dispatch(chooseUnits(system));
      return calculator;
    },
    save: (name, more) =>
      dispatch(saveCalculation({ calculation: calculator.calculation(), name, notes: '', ...more })).unwrap(),
    calculation: () => selectCalculation(getState()),
    fields: () => selectFields(getState()),
    field: (key) => calculator.fields().find((field) => field.key === key),
    focusedKey: () => getState().calculator.focusKey,
    pad: () => selectPad(getState()),
  };
  return calculator;
}

/** Acceptance check 1: a 2 ft pipe, half full. */
export const halfFullPipe = (store) =>
  openCalculator('circularPipe', 'flow', store).at('depth').press('1 next 2 next 1 unit .013 calc');
