import { configureStore } from '@reduxjs/toolkit';
import { calculatorReducer } from './calculator/slice';
import { draftKeeper, draftsReducer } from './draftsSlice';
import { savedReducer } from './savedSlice';
import { settingsReducer } from './settingsSlice';

export const createStore = () =>
  configureStore({
    reducer: {
      calculator: calculatorReducer,
      drafts: draftsReducer,
      saved: savedReducer,
      settings: settingsReducer,
    },
    // In development these checks would walk every saved record on every key.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(draftKeeper.middleware),
  });
