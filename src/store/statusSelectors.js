import { createSelector } from '@reduxjs/toolkit';
import { getStaleDate } from '../../core/freshness.js';
import { isBranchInRange } from '../../core/geo.js';
import { coversLocation } from '../../core/grid.js';
import { selectBranchesInRange, selectSyncedBranches } from './branchSelectors.js';
import { selectIsSyncing, selectSnapshot, selectSyncErrorCode } from './catalogSlice.js';
import { selectNow } from './deviceSlice.js';
import { selectLocation, selectPositionIssue } from './locationSlice.js';

/** The ISO time for the "Prices from" banner, or null while the snapshot is current. */
export const selectStaleDate = createSelector(
  [selectSnapshot, selectNow],
  (snapshot, now) => snapshot && getStaleDate(snapshot, now),
);

const selectIsLocationSynced = createSelector(
  [selectSnapshot, selectLocation],
  (snapshot, location) =>
    snapshot !== null && location !== null && coversLocation(snapshot.area, location),
);

/** Returns `never`, `syncing`, `ok`, `stale` or `failed`. */
export function selectSyncStatus(state) {
  if (selectIsSyncing(state)) {
    return 'syncing';
  }
  if (selectSyncErrorCode(state) !== null) {
    return 'failed';
  }
  if (selectSnapshot(state) === null) {
    return 'never';
  }
  return selectStaleDate(state) === null ? 'ok' : 'stale';
}

export const selectHasPrices = (state) => selectBranchesInRange(state).length > 0;

/** Returns `available`, or why nothing can be priced: `loading`, `noPrices`, `noChains`, `noBranches`. */
export function selectPriceAvailability(state) {
  if (selectHasPrices(state)) {
    return 'available';
  }
  const [nearestBranch] = selectSyncedBranches(state);
  if (nearestBranch && isBranchInRange(nearestBranch, selectLocation(state).radiusKm)) {
    return 'noChains';
  }
  if (selectIsLocationSynced(state)) {
    return 'noBranches';
  }
  return selectIsSyncing(state) ? 'loading' : 'noPrices';
}

/** Returns the most important caveat about the prices on screen, apart from their age, or null. */
export function selectPriceNotice(state) {
  const isLocationSynced = selectIsLocationSynced(state);
  if (selectIsSyncing(state)) {
    return isLocationSynced && selectStaleDate(state) === null ? null : 'downloading';
  }
  if (selectSyncErrorCode(state) === 'updateRequired') {
    return 'updateRequired';
  }
  if (selectSnapshot(state) === null) {
    return 'noPrices';
  }
  return selectPositionIssue(state) ?? (isLocationSynced ? null : 'notDownloaded');
}
