import { shallowEqual } from 'react-redux';
import { historySlice } from './historySlice.js';
import { listsSlice } from './listsSlice.js';
import { locationSlice } from './locationSlice.js';
import { settingsSlice } from './settingsSlice.js';
import { showToast } from './toastSlice.js';

const RETRY_DELAY_MS = 5000;

/** A field of these slices that is named after a table of the user storage mirrors that table. */
const STORED_SLICES = [historySlice, listsSlice, locationSlice, settingsSlice];

/** Returns the initial state of the stored slices, filled from `recordsByTable`. */
export function createStoredState(recordsByTable) {
  return Object.fromEntries(
    STORED_SLICES.map((slice) => {
      const fields = Object.entries(slice.getInitialState());
      return [
        slice.name,
        Object.fromEntries(fields.map(([name, value]) => [name, recordsByTable[name] ?? value])),
      ];
    }),
  );
}

/**
 * Saves every change as soon as it is made. After a failure the change stays in memory, the
 * shopper is told, and the save is repeated until it succeeds. Returns a function that stops it
 * after a last save.
 */
export function startPersistence(store, userStorage) {
  const tableNames = Object.keys(userStorage.initialTables);
  let latestTables = userStorage.initialTables;
  let retryTimer;
  let isStopped = false;

  async function save({ isRetry }) {
    try {
      await userStorage.save(latestTables);
    } catch {
      if (!isRetry) {
        store.dispatch(showToast({ messageKey: 'common.saveFailed' }));
      }
      clearTimeout(retryTimer);
      retryTimer = isStopped ? null : setTimeout(() => save({ isRetry: true }), RETRY_DELAY_MS);
    }
  }

  const unsubscribe = store.subscribe(() => {
    const fields = Object.assign({}, ...STORED_SLICES.map((slice) => store.getState()[slice.name]));
    const tables = Object.fromEntries(tableNames.map((name) => [name, fields[name]]));
    if (!shallowEqual(tables, latestTables)) {
      latestTables = tables;
      // The actions of one edit are dispatched in one tick, so the first save writes them all.
      Promise.resolve().then(() => save({ isRetry: false }));
    }
  });

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(retryTimer);
    return save({ isRetry: true });
  };
}
