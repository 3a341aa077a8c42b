import { coversLocation } from '../../core/grid.js';
import { isInServiceArea } from '../../core/localities/index.js';
import {
  beginSync,
  failSync,
  selectSnapshot,
  setSnapshot,
  setSyncProgress,
} from './catalogSlice.js';
import { selectIsOnline } from './deviceSlice.js';
import { selectLocation, setLocation, setPositionIssue } from './locationSlice.js';

/** Downloads the prices around `location`. Resolves to true when the snapshot was replaced. */
export function syncPrices(location) {
  return async (dispatch, getState, { catalog }) => {
    if (!selectIsOnline(getState())) {
      dispatch(failSync('offline'));
      return false;
    }
    dispatch(beginSync());
    try {
      const onProgress = (progress) => dispatch(setSyncProgress(progress));
      dispatch(setSnapshot(await catalog.sync({ location, onProgress })));
      return true;
    } catch (error) {
      // A cancelled sync leaves the status to the request that replaced it.
      if (error.code !== 'cancelled') {
        dispatch(failSync(error.code));
      }
      return false;
    }
  };
}

/** Moves a device-mode `location` to the phone's position, once prices exist for that position. */
function followDevice(location) {
  return async (dispatch, getState, services) => {
    const isStillCurrent = () => selectLocation(getState()) === location;
    // Without a position, the stored one stays in use.
    const position = await services.location.getPosition().catch(() => null);
    if (position === null || !isStillCurrent()) {
      return;
    }
    if (!isInServiceArea(position)) {
      dispatch(setPositionIssue('outsideIsrael'));
      return;
    }

    const movedLocation = { ...location, ...position };
    const snapshot = selectSnapshot(getState());
    const hasLeftArea =
      snapshot !== null && !coversLocation(snapshot.area, { ...position, radiusKm: 0 });
    if (hasLeftArea) {
      const isSynced = await dispatch(syncPrices(movedLocation));
      if (isStillCurrent()) {
        dispatch(isSynced ? setLocation(movedLocation) : setPositionIssue('leftArea'));
      }
      return;
    }

    dispatch(setLocation(movedLocation));
    if (snapshot === null || !coversLocation(snapshot.area, movedLocation)) {
      await dispatch(syncPrices(movedLocation));
    }
  };
}

/**
 * Syncs the stored location and, in device mode, refreshes the position meanwhile.
 * A position outside the synced area starts its own sync, which supersedes the first.
 */
export function refreshPrices() {
  return async (dispatch, getState) => {
    const location = selectLocation(getState());
    if (location === null) {
      return;
    }
    await Promise.all([
      dispatch(syncPrices(location)),
      location.mode === 'device' && dispatch(followDevice(location)),
    ]);
  };
}

/** After a failed query: the catalog drops a snapshot that is corrupt, so read it again and sync. */
export function recoverCatalog() {
  return async (dispatch, getState, { catalog }) => {
    dispatch(setSnapshot(await catalog.getSnapshot()));
    dispatch(refreshPrices());
  };
}

/** Discards the local catalog and downloads it again. */
export function reloadCatalog() {
  return async (dispatch, getState, { catalog }) => {
    await catalog.erase();
    await dispatch(recoverCatalog());
  };
}
