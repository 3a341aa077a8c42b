import { createSlice } from '@reduxjs/toolkit';

export const catalogSlice = createSlice({
  name: 'catalog',
  // `progress` is set while a sync runs, and `errorCode` from a failed sync until the next one.
  initialState: { snapshot: null, progress: null, errorCode: null },
  reducers: {
    beginSync(state) {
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
    setSnapshot: (state, { payload }) => ({ snapshot: payload, progress: null, errorCode: null }),
    failSync(state, { payload }) {
      state.progress = null;
      state.errorCode = payload;
    },
  },
});

export const { beginSync, setSyncProgress, setSnapshot, failSync } = catalogSlice.actions;

export const selectSnapshot = (state) => state.catalog.snapshot;
export const selectSyncProgress = (state) => state.catalog.progress;
export const selectIsSyncing = (state) => state.catalog.progress !== null;
export const selectSyncErrorCode = (state) => state.catalog.errorCode;
