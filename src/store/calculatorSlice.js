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
  setUnknown,
  unitsIn,
  valuesOf,
  variableIn,
} from './calculation';
import { isReadable, justTyped, numberIn, spelledUnit, textAfterKey, withoutPadding } from './numberEntry';
import { saveCalculation } from './savedSlice';

// A reopened record has a place of its own, so it never replaces what was typed for its structure.
const REOPENED = 'reopened';

const initialState = {
  calculations: {},
  place: null,
  focusKey: null,
  // { text, isTyped } for the focused field. `isTyped` is false until a digit or decimal mark is typed.
  entry: null,
  // A spelled unit moves on, and the Tab that follows it by habit must not skip a field.
  hasJustMoved: false,
  beforeClear: null,
};

const onScreen = (state) => state.calculations[state.place];

function focus(state, key) {
  state.focusKey = key;
  state.entry = null;
  state.hasJustMoved = false;
}

function show(state, place, calculation) {
  state.place = place;
  state.calculations[place] = calculation;
  state.beforeClear = null;
  focus(state, firstEmptyKey(calculation));
}

function edit(state, key, typed) {
  state.beforeClear = null;
  state.hasJustMoved = false;
  setInput(onScreen(state), key, typed);
}

const focusedUnits = (state) => unitsIn(onScreen(state), variableIn(onScreen(state), state.focusKey));

function enterText(state, text, unit) {
  const number = numberIn(text);
  edit(
    state,
    state.focusKey,
    number === undefined
      ? { unreadable: !isReadable(text) && text }
      : { value: toSI(number, unit), digits: countDigits(text) },
  );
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
  if (state.focusKey in calculation.unreadable) return calculation.unreadable[state.focusKey];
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
      if (!state.focusKey) return;
      const before = textToEdit(state, key, decimals);
      const text = textAfterKey(before, key);
      if (text === before) return;
      state.entry = { text, isTyped: /^(\d|point|,)$/.test(key) || Boolean(state.entry?.isTyped) };
      const [unit, keyUnit] = focusedUnits(state);
      const spelled = spelledUnit(state.entry, keyUnit);
      if (!spelled?.isComplete) return enterText(state, text, unit);
      enterText(state, spelled.digits, keyUnit);
      focusRequired(state, 1);
      state.hasJustMoved = true;
    },

    unitKeyPressed(state) {
      if (justTyped(state.entry) === undefined) return;
      const [, keyUnit] = focusedUnits(state);
      if (!keyUnit) return;
      enterText(state, state.entry.text, keyUnit);
      focusRequired(state, 1);
    },

    aliasKeyPressed(state) {
      const number = justTyped(state.entry);
      if (number === undefined) return;
      const { alias } = variableIn(onScreen(state), state.focusKey);
      const values = valuesOf(onScreen(state));
      if (!alias || !isAliasOpen(alias, values)) return;
      const aliasValue = toSI(number, unitsIn(onScreen(state), alias)[1]);
      edit(state, state.focusKey, { value: alias.to(aliasValue, values), aliasValue });
      focusRequired(state, 1);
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
