import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from '../services/storage/settingsStorage';

export const loadSettings = createAsyncThunk('settings/load', readSettings);

export const changeSettings = createAsyncThunk('settings/change', (change) => writeSettings(change));

export const settingsReducer = createSlice({
  name: 'settings',
  initialState: { values: DEFAULT_SETTINGS, isLoaded: false, fault: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(loadSettings.fulfilled, (state, { payload: { content, fault } }) => ({
        values: content,
        isLoaded: true,
        fault,
      }))
      // A change holds for this run even if it cannot be stored.
      .addCase(changeSettings.pending, (state, { meta }) => {
        Object.assign(state.values, meta.arg);
      })
      .addCase(changeSettings.fulfilled, (state) => {
        state.fault = null;
      })
      .addCase(changeSettings.rejected, (state) => {
        state.fault = 'write-failed';
      }),
}).reducer;

export const selectSettings = (state) => state.settings.values;
export const selectDecimals = (state) => state.settings.values.decimals;
