import { createSlice, current, original } from '@reduxjs/toolkit';
import { countDigits, createReader, isAliasOpen, solve, toSI } from '../hydraulics';
import { calculationFrom, linkTo } from '../services/record';
import {
  editableKeys,
  firstEmptyKey,
  isReady,
  isRequired,
  newCalculation,
  setInput,
  unitsIn,
  valuesOf,
  variableIn,
} from './calculation';
import { justTyped, numberIn, textAfterKey, withoutPadding } from './numberEntry';
import { saveCalculation } from './savedSlice';

// A reopened record has a place of its own, so it never replaces what was typed for its structure.
const REOPENED = 'reopened';

const initialState = {
  calculations: {},
  place: null,
  focusKey: null,
  // { text, isTyped } for the focused field. `isTyped` is false while backspace has only shortened an old value.
  entry: null,
  beforeClear: null,
};

const onScreen = (state) => state.calculations[state.place];

function focus(state, key) {
  state.focusKey = key;
  state.entry = null;
}

function show(state, place, calculation) {
  state.place = place;
  state.calculations[place] = calculation;
  state.beforeClear = null;
  focus(state, firstEmptyKey(calculation));
}

function edit(state, key, value, digits) {
  state.beforeClear = null;
  setInput(onScreen(state), key, value, digits);
}

/** Moves by `step` through the fields, wrapping round, to the first that is wanted. */
function moveFocus(state, step, isWanted) {
  const keys = editableKeys(onScreen(state));
  if (step < 0) keys.reverse();
  const after = keys.indexOf(state.focusKey) + 1;
  focus(state, [...keys.slice(after), ...keys.slice(0, after)].find(isWanted));
}

const focusRequired = (state, step) => moveFocus(state, step, (key) => isRequired(onScreen(state), key));

function textToEdit(state, key, decimals) {
  if (state.entry) return state.entry.text;
  if (key !== 'backspace' && key !== 'clear') return '';
  const calculation = onScreen(state);
  const reader = createReader({ ...calculation, decimals, values: calculation.inputs });
  const variable = variableIn(calculation, state.focusKey);
  return withoutPadding(reader.read(variable, calculation.inputs[variable.key]).text);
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
      show(state, REOPENED, calculationFrom(record));
    },

    unknownChosen(state, { payload: solveFor }) {
      const calculation = onScreen(state);
      if (calculation.solveFor !== solveFor) Object.assign(calculation, { solveFor, result: null });
      focus(state, firstEmptyKey(calculation));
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

    nextPressed: (state) => focusRequired(state, 1),

    previousPressed: (state) => focusRequired(state, -1),

    arrowPressed: (state, { payload: step }) => moveFocus(state, step, () => true),

    keyPressed(state, { payload: { key, decimals } }) {
      if (!state.focusKey) return;
      const before = textToEdit(state, key, decimals);
      const text = textAfterKey(before, key);
      if (text === before) return;
      state.entry = { text, isTyped: key !== 'backspace' || Boolean(state.entry?.isTyped) };
      const calculation = onScreen(state);
      const [unit] = unitsIn(calculation, variableIn(calculation, state.focusKey));
      const number = numberIn(text);
      edit(state, state.focusKey, number === undefined ? undefined : toSI(number, unit), countDigits(text));
    },

    unitKeyPressed(state) {
      const number = justTyped(state.entry);
      if (number === undefined) return;
      const [, unit] = unitsIn(onScreen(state), variableIn(onScreen(state), state.focusKey));
      if (!unit) return;
      edit(state, state.focusKey, toSI(number, unit), countDigits(state.entry.text));
      focusRequired(state, 1);
    },

    aliasKeyPressed(state) {
      const number = justTyped(state.entry);
      if (number === undefined) return;
      const { alias } = variableIn(onScreen(state), state.focusKey);
      const values = valuesOf(onScreen(state));
      if (!alias || !isAliasOpen(alias, values)) return;
      const [, unit] = unitsIn(onScreen(state), alias);
      edit(state, state.focusKey, alias.to(toSI(number, unit), values));
      focusRequired(state, 1);
    },

    materialPicked(state, { payload: { key, value } }) {
      edit(state, key, value);
      focus(state, firstEmptyKey(onScreen(state)));
    },

    calcPressed(state) {
      const calculation = current(onScreen(state));
      if (!isReady(calculation)) return;
      onScreen(state).result = solve(calculation);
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
