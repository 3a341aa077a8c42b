import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { catalogSlice } from './catalogSlice.js';
import { deviceSlice } from './deviceSlice.js';
import { historySlice } from './historySlice.js';
import { listOffersSlice } from './listOffers.js';
import { listsSlice } from './listsSlice.js';
import { locationSlice } from './locationSlice.js';
import { createStoredState } from './persistence.js';
import { resetState } from './resetThunks.js';
import { settingsSlice } from './settingsSlice.js';
import { toastSlice } from './toastSlice.js';

const combinedReducer = combineSlices(
  catalogSlice,
  deviceSlice,
  historySlice,
  listOffersSlice,
  listsSlice,
  locationSlice,
  settingsSlice,
  toastSlice,
);

function rootReducer(state, action) {
  return combinedReducer(resetState.match(action) ? { device: state.device } : state, action);
}

/** Thunks receive `services`: the adapters, with `catalog`, `userStorage` and `i18n`. */
export function createStore(services) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: createStoredState(services.userStorage.initialTables),
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every branch of the snapshot on each action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
