// What a tap means where that rests on more than the calculator's own state.
import { selectIsReady } from './calculatorSelectors';
import { calculatorEvents as events } from './calculatorSlice';
import { changeSettings, selectDecimals, selectSettings } from './settingsSlice';

export const openStructure = (structureType) => (dispatch, getState) => {
  dispatch(events.structureOpened({ structureType, unitSystem: selectSettings(getState()).defaultUnits }));
  dispatch(changeSettings({ lastStructure: structureType }));
};

export const chooseUnits = (unitSystem) => (dispatch) => {
  dispatch(events.unitsChosen(unitSystem));
  dispatch(changeSettings({ defaultUnits: unitSystem }));
};

const COMMAND_KEYS = {
  next: events.nextPressed(),
  previous: events.previousPressed(),
  up: events.arrowPressed(-1),
  down: events.arrowPressed(1),
  unit: events.unitKeyPressed(),
  alias: events.aliasKeyPressed(),
  calc: events.calcPressed(),
  hide: events.padClosed(),
};

/** Any key of the pad or a keyboard, by name. Enter is Calc once Calc is on, and Next until then. */
export const pressKey = (name) => (dispatch, getState) => {
  const key = name === 'enter' ? (selectIsReady(getState()) ? 'calc' : 'next') : name;
  dispatch(COMMAND_KEYS[key] ?? events.keyPressed({ key, decimals: selectDecimals(getState()) }));
};
