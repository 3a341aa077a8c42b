import { createAction } from '@reduxjs/toolkit';
import { loadSnapshot } from './syncThunks.js';
import { showToast } from './toastSlice.js';

/** Returns every slice but `device` to its initial state. */
export const resetState = createAction('resetState');

/** "Delete all my data": stops a running sync, erases the files and returns to first launch. */
export function deleteAllData() {
  return async (dispatch, getState, { catalog, userStorage }) => {
    // The reset comes first, so that nothing in flight finds a location or list to write back.
    dispatch(resetState());
    const results = await Promise.allSettled([catalog.erase(), userStorage.erase()]);
    await dispatch(loadSnapshot());
    if (results.some((result) => result.status === 'rejected')) {
      dispatch(showToast({ messageKey: 'settings.deleteAll.failed' }));
    }
  };
}
