// The desk on screen, and the drafts that outlive it. A slot names a draft: a structure's type, or a `recordSlot`.
import { createAsyncThunk, createSlice, isFulfilled, original } from '@reduxjs/toolkit';
import { newCalculation } from '../../services/records/calculation';
import { calculationFrom, isEdited, isStillSaved, linkTo } from '../../services/records/record';
import { readDrafts } from '../../services/storage/draftStorage';
import { hasEntries } from '../entry/entries';
import { deleteRecord, loadSaved, recoverSaved, saveCalculation } from '../savedSlice';
import { hasRowsInUse, withoutName } from './calculation';
import { deskFor, finishTyping, typingKeyOf } from './desk';
import { DESK_EVENTS } from './deskEvents';

/** A reopened record has a slot of its own, so it never replaces what was typed for its structure. */
export const recordSlot = (id) => `record/${id}`;

export const loadDrafts = createAsyncThunk('calculator/loadDrafts', readDrafts);

const initialState = {
  desk: null,
  slot: null,
  // By slot: a structure's calculator as it was left, or a record's unsaved edits.
  drafts: {},
  // The edits that the open record had when it was opened, until they are restored, discarded or saved over.
  keptEdits: undefined,
};

export const isRecordOpen = ({ slot, desk }) => slot !== desk.calculation.structureType;

function withDraft(state, slot, draft) {
  const kept = state.drafts[slot];
  const isSame = kept?.calculation === draft?.calculation && kept?.typingKey === draft?.typingKey;
  return isSame ? state : { ...state, drafts: { ...state.drafts, [slot]: draft } };
}

/** What is typed after Clear on a record is no edit to it. Home's calculator takes it, unless that would lose its own. */
function handedHome(state, calculation) {
  const { structureType: slot, record } = calculation;
  const home = state.drafts[slot]?.calculation;
  const isFree = !home || !hasEntries(home) || (home.record && !isEdited(home));
  const isNewWork = state.slot !== slot && !record && hasRowsInUse(calculation);
  return isNewWork && isFree ? { ...state, slot, keptEdits: undefined } : state;
}

/** Every change to the desk comes through here, so that its draft follows. */
function withDesk(before, desk) {
  const { calculation } = desk;
  const state = { ...handedHome(before, calculation), desk };
  const draft = { calculation, typingKey: typingKeyOf(desk) };
  if (!isRecordOpen(state)) return withDraft(state, state.slot, draft);
  // A stray key must not cost the edits that are on offer. New ones replace them once they are calculated.
  const replacesKept = isEdited(calculation) && (!state.keptEdits || calculation.result);
  return replacesKept
    ? withDraft({ ...state, keptEdits: undefined }, state.slot, draft)
    : withDraft(state, state.slot, state.keptEdits);
}

/** Home's calculator must not show or report a name whose record now holds other numbers. */
const withTrueName = (calculation, records) =>
  calculation.record && (isEdited(calculation) || !isStillSaved(calculation, records))
    ? withoutName(calculation)
    : calculation;

const EVENTS = {
  structureOpened(state, { structureType, unitSystem, records }) {
    const { calculation = newCalculation({ structureType }), typingKey } = state.drafts[structureType] ?? {};
    const kept = hasRowsInUse(calculation) ? calculation : { ...calculation, unitSystem };
    const desk = deskFor({ calculation: records ? withTrueName(kept, records) : kept, typingKey });
    return { ...state, slot: structureType, desk: { ...desk, isRevisited: true }, keptEdits: undefined };
  },

  recordOpened(state, record) {
    const slot = recordSlot(record.id);
    return {
      ...state,
      slot,
      desk: deskFor({ calculation: calculationFrom(record) }),
      keptEdits: state.drafts[slot],
    };
  },

  editsRestored(state) {
    const { calculation, typingKey } = state.keptEdits;
    const replaced = finishTyping(state.desk).calculation;
    const desk = deskFor({ calculation: { ...calculation, record: replaced.record }, typingKey });
    // Edits made since it was opened are one Undo away.
    const beforeClear = isEdited(replaced) ? { calculation: replaced } : null;
    return withDesk({ ...state, keptEdits: undefined }, { ...desk, beforeClear });
  },

  editsDiscarded: (state) => withDesk({ ...state, keptEdits: undefined }, state.desk),

  ...Object.fromEntries(
    Object.entries(DESK_EVENTS).map(([name, change]) => [
      name,
      (state, payload) => {
        const desk = change(state.desk, payload);
        const isSameWork =
          desk.calculation === state.desk.calculation && typingKeyOf(desk) === typingKeyOf(state.desk);
        return isSameWork ? { ...state, desk } : withDesk(state, desk);
      },
    ]),
  ),
};

function saved(state, { record }, { calculation, asNew }) {
  // If the user moved on while it was being written, the next save must not overwrite this record.
  if (state.desk.calculation !== calculation) return state;
  const linked = { ...calculation, record: linkTo(record), unsentLabel: null };
  const desk = { ...state.desk, calculation: linked, isRevisited: false, beforeClear: null };
  if (!isRecordOpen(state)) return withDesk(state, desk);
  const isSameRecord = !asNew && calculation.record;
  const left = withDraft(state, state.slot, isSameRecord ? undefined : state.keptEdits);
  return { ...left, desk, slot: recordSlot(record.id), keptEdits: undefined };
}

function listChanged(state, { records, fault }) {
  const { desk } = state;
  if (!desk?.isRevisited || fault === 'read-failed') return state;
  const calculation = withTrueName(desk.calculation, records);
  return calculation === desk.calculation ? state : withDesk(state, { ...desk, calculation });
}

/** These functions give new state and never change it in place, so they take it plain and not as Immer's draft. */
const plainly = (reduce) => (draft, action) =>
  reduce(original(draft) ?? draft, action.payload, action.meta?.arg);

const slice = createSlice({
  name: 'calculator',
  initialState,
  reducers: Object.fromEntries(Object.entries(EVENTS).map(([name, reduce]) => [name, plainly(reduce)])),
  extraReducers: (builder) =>
    builder
      .addCase(
        loadDrafts.fulfilled,
        plainly((state, { drafts }) => ({ ...state, drafts })),
      )
      .addCase(saveCalculation.fulfilled, plainly(saved))
      .addCase(
        deleteRecord.fulfilled,
        plainly((state, payload, { id }) => withDraft(state, recordSlot(id), undefined)),
      )
      .addMatcher(isFulfilled(loadSaved, deleteRecord, recoverSaved), plainly(listChanged)),
});

export const calculatorReducer = slice.reducer;
export const calculatorEvents = slice.actions;
