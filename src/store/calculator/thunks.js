// What a tap means where that rests on more than the calculator's own state.
import { changeSettings, selectDecimals, selectSettings } from '../settingsSlice';
import { selectFocusKey, selectIsReady } from './selectors';
import { calculatorEvents as events } from './slice';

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
  tab: events.tabPressed(1),
  backTab: events.tabPressed(-1),
  up: events.arrowPressed(-1),
  down: events.arrowPressed(1),
  calc: events.calcPressed(),
  hide: events.padClosed(),
};

/**
 * Any key but a unit key, by name. Enter is Calc once Calc is on, and Next until then.
 * Gives whether a field has the focus afterwards.
 */
export const pressKey = (name) => (dispatch, getState) => {
  const key = name === 'enter' ? (selectIsReady(getState()) ? 'calc' : 'next') : name;
  dispatch(COMMAND_KEYS[key] ?? events.keyPressed({ key, decimals: selectDecimals(getState()) }));
  return selectFocusKey(getState()) !== null;
};
