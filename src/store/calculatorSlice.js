import { createSlice, current, original } from '@reduxjs/toolkit';
import { solve } from '../hydraulics';
import { calculationFrom, linkTo } from '../services/record';
import { editableKeys, firstEmptyKey, isReady, newCalculation, setUnknown } from './calculation';
import {
  edit,
  focus,
  focusRequired,
  moveFocus,
  onScreen,
  readAsAlias,
  readAsUnit,
  typeKey,
} from './fieldEditing';
import { saveCalculation } from './savedSlice';

// A reopened record has a place of its own, so it never replaces what was typed for its structure.
const REOPENED = 'reopened';

const initialState = {
  calculations: {},
  place: null,
  focusKey: null,
  // { text, isTyped } for the focused field. `isTyped` is false until a digit or decimal mark is typed.
  entry: null,
  // A unit typed on a keyboard moves on. A Tab or full stop that follows by habit must leave the next field alone.
  hasJustMoved: false,
  beforeClear: null,
};

function show(state, place, calculation) {
  state.place = place;
  state.calculations[place] = calculation;
  state.beforeClear = null;
  focus(state, firstEmptyKey(calculation));
}

const slice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    structureOpened(state, { payload: { structureType, unitSystem } }) {
      const kept = state.calculations[structureType] ?? newCalculation(structureType);
      show(state, structureType, { ...kept, unitSystem, record: null });
    },

    recordOpened(state, { payload: record }) {
      show(state, REOPENED, { ...newCalculation(record.structureType), ...calculationFrom(record) });
    },

    unknownChosen(state, { payload: solveFor }) {
      const calculation = onScreen(state);
      setUnknown(calculation, solveFor);
      const passedOver = editableKeys(calculation).find((key) => key === calculation.passedOver?.key);
      focus(state, firstEmptyKey(calculation) ?? passedOver ?? null);
    },

    unitsChosen(state, { payload: unitSystem }) {
      if (onScreen(state).unitSystem === unitSystem) return;
      onScreen(state).unitSystem = unitSystem;
      state.entry = null;
    },

    fieldFocused(state, { payload: key }) {
      if (editableKeys(onScreen(state)).includes(key)) focus(state, key);
    },

    padClosed: (state) => focus(state, null),

    nextPressed: (state) => (state.hasJustMoved ? focus(state, state.focusKey) : focusRequired(state, 1)),

    previousPressed: (state) => focusRequired(state, -1),

    arrowPressed: (state, { payload: step }) => moveFocus(state, step, () => true),

    keyPressed(state, { payload: { key, decimals } }) {
      if (state.focusKey) typeKey(state, key, decimals);
    },

    unitKeyPressed(state) {
      readAsUnit(state);
    },

    aliasKeyPressed(state) {
      readAsAlias(state);
    },

    materialPicked(state, { payload: { key, value } }) {
      edit(state, key, { value });
      focus(state, firstEmptyKey(onScreen(state)));
    },

    calcPressed(state) {
      const calculation = current(onScreen(state));
      if (!isReady(calculation)) return;
      Object.assign(onScreen(state), { result: solve(calculation), passedOver: null });
      focus(state, null);
    },

    clearPressed(state) {
      const calculation = current(onScreen(state));
      const { structureType, solveFor, unitSystem } = calculation;
      show(state, state.place, { ...newCalculation(structureType), solveFor, unitSystem });
      state.beforeClear = calculation;
    },

    clearUndone(state) {
      if (!state.beforeClear) return;
      show(state, state.place, { ...state.beforeClear, unitSystem: onScreen(state).unitSystem });
    },
  },

  extraReducers: (builder) =>
    builder.addCase(saveCalculation.fulfilled, (state, { payload: { record }, meta }) => {
      // If the user moved on while it was being written, the next save must not overwrite this record.
      if (original(onScreen(state)) === meta.arg.calculation) onScreen(state).record = linkTo(record);
    }),
});

export const calculatorReducer = slice.reducer;
export const calculatorEvents = slice.actions;
