// A draft is unsaved work that outlives the screen and the app: a structure's last entries, or edits to a record.
import { createAsyncThunk, createListenerMiddleware, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isEdited } from '../services/records/record';
import { readDrafts, withdrawDraft, writeDraft } from '../services/storage/draftStorage';
import { selectCalculation } from './calculator/selectors';
import { calculatorEvents as events, recordSlot } from './calculator/slice';
import { hasEntries } from './entry/entries';
import { deleteRecord, saveCalculation } from './savedSlice';

export const loadDrafts = createAsyncThunk('drafts/load', readDrafts);

/** With `withdrawn`, the work that was kept has gone, and `draft` is the earlier one, if any, to go back to. */
const keepDraft = createAsyncThunk('drafts/keep', async ({ name, draft, withdrawn }) => {
  await (withdrawn ? withdrawDraft(name, withdrawn, draft) : writeDraft(name, draft));
});

const slice = createSlice({
  name: 'drafts',
  // `onOffer` is the draft that the screen opened with, until it is restored or a save supersedes it.
  initialState: { byName: {}, onOffer: undefined, fault: null },
  reducers: {
    draftOffered(state, { payload: draft }) {
      state.onOffer = draft;
    },
  },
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
      })
      .addMatcher(isAnyOf(events.draftRestored, saveCalculation.fulfilled), (state) => {
        state.onOffer = undefined;
      }),
});

export const draftsReducer = slice.reducer;

/** The `name` that the calculation on screen is kept under, and its `draft` if it has anything to lose. */
function workOnScreen(state) {
  const calculation = selectCalculation(state);
  const { structureType, choices, solveFor, unitSystem, entries, record } = calculation;
  const isRecord = state.calculator.slot !== structureType && record;
  const isUnsaved = isRecord ? isEdited(calculation) : hasEntries(calculation);
  return {
    name: isRecord ? recordSlot(record.id) : state.calculator.slot,
    draft: isUnsaved ? { structureType, choices, solveFor, unitSystem, entries } : undefined,
  };
}

/** The draft to offer, while restoring it would replace nothing. */
export function selectRestorable(state) {
  const { name, draft } = workOnScreen(state);
  return draft ? undefined : state.drafts.byName[name];
}

export const selectHasUnsavedEdits = (state, recordId) => Boolean(state.drafts.byName[recordSlot(recordId)]);

const isOpening = isAnyOf(events.structureOpened, events.recordOpened);

export const draftKeeper = createListenerMiddleware();

draftKeeper.startListening({
  matcher: isOpening,
  effect(action, { dispatch, getState }) {
    dispatch(slice.actions.draftOffered(selectRestorable(getState())));
  },
});

draftKeeper.startListening({
  predicate: (action, now, before) =>
    !isOpening(action) && selectCalculation(now) !== selectCalculation(before),
  effect(action, { dispatch, getState, getOriginalState }) {
    const before = workOnScreen(getOriginalState());
    const now = workOnScreen(getState());
    if (before.draft && !now.draft)
      dispatch(keepDraft({ name: before.name, withdrawn: before.draft, draft: getState().drafts.onOffer }));
    else if (!shallowEqual(before.draft, now.draft)) dispatch(keepDraft(now));
  },
});

draftKeeper.startListening({
  actionCreator: deleteRecord.fulfilled,
  effect({ meta: { arg: record } }, { dispatch, getState }) {
    if (selectHasUnsavedEdits(getState(), record.id)) dispatch(keepDraft({ name: recordSlot(record.id) }));
  },
});
