// Keeps the calculator's drafts in storage: once typing pauses, and at once when the app leaves the foreground.
import { createAsyncThunk, createListenerMiddleware, createSlice } from '@reduxjs/toolkit';
import { writeDraft } from '../services/storage/draftStorage';
import { loadDrafts, recordSlot } from './calculator/slice';

export const PAUSE_MS = 400;

function unwrittenIn({ calculator: { drafts }, drafts: { written } }) {
  return Object.entries(drafts).filter(([slot, draft]) => draft !== written[slot]);
}

export const writeDrafts = createAsyncThunk(
  'drafts/write',
  async (_, { getState }) => {
    const unwritten = unwrittenIn(getState());
    await Promise.all(unwritten.map(([slot, draft]) => writeDraft(slot, draft)));
    return Object.fromEntries(unwritten);
  },
  // Drafts that could not be read are still there, and must not be written over.
  {
    condition: (_, { getState }) =>
      getState().drafts.fault !== 'read-failed' && unwrittenIn(getState()).length > 0,
  },
);

export const draftsReducer = createSlice({
  name: 'drafts',
  initialState: { written: {}, isLoaded: false, fault: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadDrafts.fulfilled, (state, { payload: { drafts, fault } }) => ({
        written: drafts,
        isLoaded: true,
        fault,
      }))
      .addCase(loadDrafts.rejected, () => ({ written: {}, isLoaded: true, fault: 'read-failed' }))
      .addCase(writeDrafts.fulfilled, (state, { payload }) => {
        Object.assign(state.written, payload);
        state.fault = null;
      })
      .addCase(writeDrafts.rejected, (state) => {
        state.fault = 'write-failed';
      }),
}).reducer;

export const selectHasUnsavedEdits = (state, recordId) =>
  Boolean(state.calculator.drafts[recordSlot(recordId)]);

export const draftKeeper = createListenerMiddleware();

draftKeeper.startListening({
  predicate: (action, now, before) => now.calculator.drafts !== before.calculator.drafts,
  async effect(action, { cancelActiveListeners, delay, dispatch }) {
    cancelActiveListeners();
    await delay(PAUSE_MS);
    dispatch(writeDrafts());
  },
});
