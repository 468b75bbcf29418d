import { createSlice } from '@reduxjs/toolkit';
import { planOf, structureOf } from '../../hydraulics';
import { calculationFrom, isEdited, linkTo } from '../../services/records/record';
import { fieldOf, suppliedEntry, withEntry } from '../entry/entries';
import { hintFor } from '../entry/hints';
import { firstUnready, problemsOf } from '../entry/problems';
import { saveCalculation } from '../savedSlice';
import { answersOf, calculated, newCalculation, withValues } from './calculation';
import {
  absorbsNext,
  advance,
  closePad,
  edit,
  fieldsBeyond,
  focus,
  focusFirstUnready,
  nextRequired,
  onScreen,
  update,
} from './focus';
import { pressUnitKey, typeKey } from './typing';

/** A reopened record has a slot of its own, so it never replaces what was typed for its structure. */
export const recordSlot = (id) => `record/${id}`;

const initialState = {
  // By slot: a structure's type, or a `recordSlot`.
  calculations: {},
  slot: null,
  isPadOpen: false,
  focusKey: null,
  // Whether the next digit adds to the focused field, or replaces it.
  isTyping: false,
  // Straight after Next or a unit key: { typedKey, byUnitKey }.
  justLeft: null,
  beforeClear: null,
};

function open(state, slot, calculationFor) {
  closePad(state);
  state.slot = slot;
  state.beforeClear = null;
  state.calculations[slot] = calculationFor(onScreen(state));
  focusFirstUnready(state);
}

/** For a change that may rearrange the rows. */
function betweenFields(state, change) {
  focus(state);
  change(onScreen(state));
  focusFirstUnready(state);
}

function calculate(state, isKept) {
  if (firstUnready(onScreen(state))) return;
  closePad(state);
  update(state, calculated(onScreen(state), isKept));
}

function editAndCalculate(state, change, isKept) {
  betweenFields(state, (calculation) => edit(state, change(calculation)));
  calculate(state, isKept);
}

const slice = createSlice({
  name: 'calculator',
  initialState,
  reducers: {
    structureOpened(state, { payload: { structureType, unitSystem } }) {
      open(state, structureType, (kept) =>
        kept
          ? { ...kept, unitSystem, record: isEdited(kept) ? null : kept.record, isRevisited: true }
          : { ...newCalculation(structureType), unitSystem },
      );
    },

    recordOpened(state, { payload: record }) {
      const saved = calculationFrom(record);
      open(state, recordSlot(record.id), () => ({
        ...newCalculation(record.structureType),
        ...saved,
        answers: answersOf(saved),
      }));
    },

    unknownChosen(state, { payload: solveFor }) {
      if (solveFor !== onScreen(state).solveFor)
        betweenFields(state, () => update(state, { solveFor, result: null }));
    },

    optionChosen(state, { payload: choices }) {
      if (structureOf(onScreen(state).structureType, choices) === planOf(onScreen(state)).structure) return;
      betweenFields(state, (calculation) => edit(state, { ...calculation, choices, answers: {} }));
    },

    unitsChosen(state, { payload: unitSystem }) {
      if (unitSystem === onScreen(state).unitSystem) return;
      focus(state, state.focusKey);
      update(state, { unitSystem });
    },

    fieldFocused(state, { payload: key }) {
      if (planOf(onScreen(state)).inputFields.some((field) => field.key === key)) focus(state, key);
    },

    padClosed: closePad,

    nextPressed(state) {
      if (!absorbsNext(state)) advance(state, { byUnitKey: false });
    },

    // Unlike Next, Tab runs off either end of the fields, so that a keyboard can reach the rest of the screen.
    tabPressed(state, { payload: step }) {
      if (step < 0 || !absorbsNext(state)) focus(state, nextRequired(state, step)?.key);
    },

    arrowPressed: (state, { payload: step }) =>
      focus(state, fieldsBeyond(state, step)[0]?.key ?? state.focusKey),

    keyPressed: (state, { payload: { key, decimals } }) => typeKey(state, key, decimals),

    unitKeyPressed(state, { payload: id }) {
      pressUnitKey(state, (key) => key.id === id);
    },

    hintTaken(state, { payload: key }) {
      const calculation = onScreen(state);
      const hint = hintFor(calculation, fieldOf(calculation, key), problemsOf(calculation));
      if (hint) edit(state, withEntry(calculation, key, hint.entry));
      if (state.focusKey === key) focusFirstUnready(state);
    },

    offerTaken(state, { payload: key }) {
      edit(state, withValues(onScreen(state), { [key]: onScreen(state).answers[key] }));
      if (state.focusKey !== key) return;
      state.isTyping = false;
      focusFirstUnready(state);
    },

    materialPicked(state, { payload: { name, nTypical } }) {
      betweenFields(state, (calculation) => {
        const { key } = planOf(calculation).fields.find(({ variable }) => variable.hasMaterials);
        edit(
          state,
          withEntry(calculation, key, { ...suppliedEntry(calculation, key, nTypical), material: name }),
        );
      });
    },

    calcPressed: (state) => calculate(state),

    sizeChosen: (state, { payload: values }) =>
      editAndCalculate(
        state,
        (calculation) => withValues({ ...calculation, solveFor: 'depth' }, values),
        // A design rule such as 80% full is wanted again for the next pipe.
        (entry) => entry.quantity === 'depthRatio',
      ),

    fixChosen: (state, { payload: values }) =>
      editAndCalculate(state, (calculation) => withValues(calculation, values)),

    sizeForFullChosen: (state) => editAndCalculate(state, (calculation) => withEntry(calculation, 'depth')),

    clearPressed: (state) =>
      betweenFields(state, (calculation) => {
        const { structureType, choices, solveFor } = calculation;
        update(state, { ...newCalculation(structureType), choices, solveFor });
        state.beforeClear = calculation;
      }),

    clearUndone: (state) =>
      betweenFields(state, ({ unitSystem }) => {
        update(state, { ...state.beforeClear, unitSystem });
        state.beforeClear = null;
      }),

    draftRestored: (state, { payload: draft }) =>
      betweenFields(state, (calculation) => edit(state, { ...calculation, ...draft })),

    saveDismissed: (state, { payload: unsentLabel = null }) => update(state, { unsentLabel }),
  },

  extraReducers: (builder) =>
    builder.addCase(saveCalculation.fulfilled, (state, { payload: { record }, meta }) => {
      // If the user moved on while it was being written, the next save must not overwrite this record.
      if (onScreen(state) === meta.arg.calculation)
        update(state, { record: linkTo(record), unsentLabel: null, isRevisited: false });
    }),
});

export const calculatorReducer = slice.reducer;
export const calculatorEvents = slice.actions;
