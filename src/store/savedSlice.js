import { createAsyncThunk, createSelector, createSlice, isFulfilled, nanoid } from '@reduxjs/toolkit';
import { recordFrom } from '../services/records/record';
import { putRecord, readRecords, recoverRecords, removeRecord } from '../services/storage/recordStorage';

export const loadSaved = createAsyncThunk('saved/load', readRecords);

/** A write that fails may have met another tab's change, which the user must now be shown. */
const writing = (type, write) =>
  createAsyncThunk(type, (request, { dispatch }) =>
    write(request).catch(async (error) => {
      await dispatch(loadSaved());
      throw error;
    }),
  );

/** Overwrites the record that the calculation came from, unless `asNew`, and only if it is still as it was `shown`. */
export const saveCalculation = writing('saved/save', async ({ calculation, name, notes, asNew, shown }) => {
  const now = Date.now();
  const { id = nanoid(), createdAt = now } = (!asNew && calculation.record) || {};
  const record = recordFrom(calculation, { id, name, notes, createdAt, updatedAt: now });
  return { record, ...(await putRecord(record, shown)) };
});

export const deleteRecord = writing('saved/delete', removeRecord);

export const recoverSaved = writing('saved/recover', recoverRecords);

export const savedReducer = createSlice({
  name: 'saved',
  initialState: { records: [], recoverableCount: 0, isLoaded: false, fault: null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isFulfilled(loadSaved, saveCalculation, deleteRecord, recoverSaved),
      (state, { payload: { records, recoverableCount, fault } }) => ({
        records: fault === 'read-failed' ? state.records : records,
        recoverableCount,
        isLoaded: true,
        fault,
      }),
    ),
}).reducer;

export const selectNewestFirst = createSelector([(state) => state.saved.records], (records) =>
  [...records].sort((a, b) => b.updatedAt - a.updatedAt),
);

export const selectRecord = (state, id) => state.saved.records.find((record) => record.id === id);
