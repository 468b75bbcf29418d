// A draft is unsaved work that outlives the screen and the app: a structure's last entries, or edits to a record.
import { createAsyncThunk, createListenerMiddleware, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isEdited } from '../services/records/record';
import { readDrafts, writeDraft } from '../services/storage/draftStorage';
import { selectCalculation } from './calculator/selectors';
import { calculatorEvents as events, REOPENED } from './calculator/slice';
import { hasEntries } from './entry/entries';
import { deleteRecord } from './savedSlice';

export const loadDrafts = createAsyncThunk('drafts/load', readDrafts);

/** With no draft, it removes the one of that name. */
const keepDraft = createAsyncThunk('drafts/keep', async ({ name, draft }) => {
  await writeDraft(name, draft);
});

export const draftsReducer = createSlice({
  name: 'drafts',
  initialState: { byName: {}, fault: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadDrafts.fulfilled, (state, { payload: { content, fault } }) => ({
        byName: { ...content, ...state.byName },
        fault,
      }))
      .addCase(keepDraft.pending, (state, { meta: { arg } }) => {
        state.byName[arg.name] = arg.draft;
      })
      .addCase(keepDraft.fulfilled, (state) => {
        state.fault = null;
      })
      .addCase(keepDraft.rejected, (state) => {
        state.fault = 'write-failed';
      }),
}).reducer;

const editsName = (recordId) => `record/${recordId}`;

/** The `name` that the calculation on screen is kept under, and its `draft` if it has anything to lose. */
function workOnScreen(state) {
  const calculation = selectCalculation(state);
  const { structureType, choices, solveFor, unitSystem, entries, record } = calculation;
  const isRecord = state.calculator.slot === REOPENED && record;
  const isUnsaved = isRecord ? isEdited(calculation) : hasEntries(calculation);
  return {
    name: isRecord ? editsName(record.id) : structureType,
    draft: isUnsaved ? { structureType, choices, solveFor, unitSystem, entries } : undefined,
  };
}

/** The draft to offer, while restoring it would replace nothing. */
export function selectRestorable(state) {
  const { name, draft } = workOnScreen(state);
  return draft ? undefined : state.drafts.byName[name];
}

export const selectHasUnsavedEdits = (state, recordId) => Boolean(state.drafts.byName[editsName(recordId)]);

const isOpening = isAnyOf(events.structureOpened, events.recordOpened);

export const draftKeeper = createListenerMiddleware();

draftKeeper.startListening({
  predicate: (action, now, before) =>
    !isOpening(action) && selectCalculation(now) !== selectCalculation(before),
  effect(action, { dispatch, getState, getOriginalState }) {
    const before = workOnScreen(getOriginalState());
    const now = workOnScreen(getState());
    if (before.draft && !now.draft) dispatch(keepDraft({ name: before.name }));
    else if (!shallowEqual(before.draft, now.draft)) dispatch(keepDraft(now));
  },
});

draftKeeper.startListening({
  actionCreator: deleteRecord.fulfilled,
  effect({ meta: { arg: record } }, { dispatch, getState }) {
    if (selectHasUnsavedEdits(getState(), record.id)) dispatch(keepDraft({ name: editsName(record.id) }));
  },
});
