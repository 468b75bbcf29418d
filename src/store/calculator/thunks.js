// What a tap means where that rests on more than the calculator's own state.
import { loadSaved } from '../savedSlice';
import { changeSettings, selectDecimals, selectSettings } from '../settingsSlice';
import { selectCalculation, selectFocusKey, selectIsReady } from './selectors';
import { calculatorEvents as events } from './slice';

export const openStructure = (structureType) => (dispatch, getState) => {
  const { isLoaded, fault, records } = getState().saved;
  const { defaultUnits: unitSystem } = selectSettings(getState());
  const isListKnown = isLoaded && fault !== 'read-failed';
  dispatch(events.structureOpened({ structureType, unitSystem, records: isListKnown ? records : undefined }));
  dispatch(changeSettings({ lastStructure: structureType }));
  // Another browser tab may have changed the record that it was saved as.
  if (selectCalculation(getState()).record) dispatch(loadSaved());
};

export const chooseUnits = (unitSystem) => (dispatch) => {
  dispatch(events.unitsChosen(unitSystem));
  dispatch(changeSettings({ defaultUnits: unitSystem }));
};

const COMMAND_KEYS = {
  next: events.nextPressed(),
  nextAgain: events.nextRepeated(),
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
