import { createSlice } from '@reduxjs/toolkit';

export const catalogSlice = createSlice({
  name: 'catalog',
  // `syncId` and `progress` are set while a sync runs, and `errorCode` from a failure to the next sync.
  initialState: { snapshot: null, syncId: null, progress: null, errorCode: null },
  reducers: {
    beginSync(state, { payload: syncId }) {
      state.syncId = syncId;
      state.progress = {
        fraction: 0,
        completedBranchCount: 0,
        branchCount: 0,
        chains: [],
        completedChainIds: [],
      };
      state.errorCode = null;
    },
    setSyncProgress(state, { payload }) {
      state.progress = payload;
    },
    /** The payload is the error code, or null. */
    endSync(state, { payload: errorCode }) {
      state.syncId = null;
      state.progress = null;
      state.errorCode = errorCode;
    },
    setSnapshot(state, { payload }) {
      state.snapshot = payload;
    },
  },
});

export const { beginSync, setSyncProgress, endSync, setSnapshot } = catalogSlice.actions;

export const selectSyncId = (state) => state.catalog.syncId;
export const selectSnapshot = (state) => state.catalog.snapshot;
export const selectSyncProgress = (state) => state.catalog.progress;
export const selectIsSyncing = (state) => state.catalog.progress !== null;
export const selectSyncErrorCode = (state) => state.catalog.errorCode;
