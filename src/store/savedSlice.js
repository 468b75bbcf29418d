import { createAsyncThunk, createSelector, createSlice, nanoid } from '@reduxjs/toolkit';
import { recordFrom } from '../services/record';
import { putRecord, readRecords, removeRecord } from '../services/recordStorage';

export const loadSaved = createAsyncThunk('saved/load', readRecords);

/** Overwrites the record that the calculation came from, unless `asNew`. */
export const saveCalculation = createAsyncThunk('saved/save', async ({ calculation, name, notes, asNew }) => {
  const now = Date.now();
  const { id = nanoid(), createdAt = now } = (!asNew && calculation.record) || {};
  const record = recordFrom(calculation, { id, name, notes, createdAt, updatedAt: now });
  return { record, records: await putRecord(record) };
});

export const deleteRecord = createAsyncThunk('saved/delete', async (id) => ({
  records: await removeRecord(id),
}));

const written = (state, { payload: { records } }) => ({ records, isLoaded: true, fault: null });

export const savedReducer = createSlice({
  name: 'saved',
  initialState: { records: [], isLoaded: false, fault: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadSaved.fulfilled, (state, { payload: { content, fault } }) => ({
        records: content,
        isLoaded: true,
        fault,
      }))
      .addCase(saveCalculation.fulfilled, written)
      .addCase(deleteRecord.fulfilled, written),
}).reducer;

export const selectNewestFirst = createSelector([(state) => state.saved.records], (records) =>
  [...records].sort((a, b) => b.updatedAt - a.updatedAt),
);
