import { createSelector } from '@reduxjs/toolkit';
import { isBranchInRange, measureBranches } from '../../core/geo.js';
import { HOUR_MS } from '../../core/time.js';
import { selectSnapshot } from './catalogSlice.js';
import { selectNow } from './deviceSlice.js';
import { selectLocation } from './locationSlice.js';
import { selectDisabledChainIds } from './settingsSlice.js';

/** "I'm at this branch" lasts for one shopping trip. */
const CURRENT_BRANCH_DURATION_MS = 3 * HOUR_MS;
const NO_CHAINS = [];

export const selectChains = (state) => selectSnapshot(state)?.chains ?? NO_CHAINS;

/** Every synced branch at any distance, nearest first, with its `chain` and `distanceMeters`. */
export const selectSyncedBranches = createSelector(
  [selectSnapshot, selectLocation],
  (snapshot, location) => {
    if (snapshot === null || location === null) {
      return [];
    }
    const chainsById = new Map(snapshot.chains.map((chain) => [chain.id, chain]));
    return measureBranches(snapshot.branches, location).map((branch) => ({
      ...branch,
      chain: chainsById.get(branch.chainId),
    }));
  },
);

/** The branches within the radius whose chain is enabled, nearest first. */
export const selectBranchesInRange = createSelector(
  [selectSyncedBranches, selectLocation, selectDisabledChainIds],
  (branches, location, disabledChainIds) =>
    branches.filter((branch) => isBranchInRange(branch, location.radiusKm, disabledChainIds)),
);

export const selectBranchById = (state, branchId) =>
  selectSyncedBranches(state).find((branch) => branch.id === branchId) ?? null;

/** The in-range branch that the shopper marked with "I'm at this branch", or null. */
export const selectCurrentBranch = createSelector(
  [(state) => state.location.currentBranch, selectBranchesInRange, selectNow],
  (mark, branches, now) =>
    mark !== null && now - mark.markedAt < CURRENT_BRANCH_DURATION_MS
      ? (branches.find((branch) => branch.id === mark.branchId) ?? null)
      : null,
);
