import { coversLocation, getArea } from '../../core/grid.js';
import { isInServiceArea } from '../../core/localities/index.js';
import {
  beginSync,
  endSync,
  selectSnapshot,
  selectSyncId,
  setSnapshot,
  setSyncProgress,
} from './catalogSlice.js';
import { createId } from './createId.js';
import { selectIsOnline } from './deviceSlice.js';
import { selectLocation, setLocation, setPositionIssue } from './locationSlice.js';

/** Copies the catalog's current snapshot, or its absence, into the store. */
export function loadSnapshot() {
  return async (dispatch, getState, { catalog }) => {
    dispatch(setSnapshot(await catalog.getSnapshot()));
  };
}

/**
 * Downloads the prices around `location`, and resolves to true on success. Only the latest request
 * reports its progress and outcome.
 */
export function syncPrices(location) {
  return async (dispatch, getState, { catalog }) => {
    if (!selectIsOnline(getState())) {
      dispatch(endSync('offline'));
      return false;
    }
    const syncId = createId();
    const isLatest = () => selectSyncId(getState()) === syncId;
    const onProgress = (progress) => isLatest() && dispatch(setSyncProgress(progress));
    dispatch(beginSync(syncId));
    const errorCode = await catalog.sync({ location, onProgress }).then(
      () => null,
      (error) => error.code,
    );
    // A superseded sync may have replaced the snapshot, and a failed one may have dropped it.
    await dispatch(loadSnapshot());
    if (!isLatest()) {
      return false;
    }
    dispatch(endSync(errorCode === 'cancelled' ? null : errorCode));
    return errorCode === null;
  };
}

const containsPosition = (snapshot, { lat, lng }) =>
  snapshot !== null && coversLocation(snapshot.area, { lat, lng, radiusKm: 0 });

/**
 * In device mode, moves the location to the phone's position. A position outside the synced area
 * is adopted only once its prices are downloaded, so that the old prices stay usable meanwhile.
 */
export function refreshPosition() {
  return async (dispatch, getState, services) => {
    const location = selectLocation(getState());
    if (location?.mode !== 'device') {
      return;
    }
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

    const movedLocation = { ...location, lat: position.lat, lng: position.lng };
    const snapshot = selectSnapshot(getState());
    if (containsPosition(snapshot, location) && !containsPosition(snapshot, position)) {
      const isSynced = await dispatch(syncPrices(movedLocation));
      if (isStillCurrent()) {
        dispatch(isSynced ? setLocation(movedLocation) : setPositionIssue('leftArea'));
      }
      return;
    }

    dispatch(setLocation(movedLocation));
    // The snapshot's own area is no guide: a running sync is about to replace it with this one.
    if (!coversLocation(getArea(location), movedLocation)) {
      await dispatch(syncPrices(movedLocation));
    }
  };
}

/**
 * Syncs the stored location and refreshes the position meanwhile. A position that needs other
 * branches starts its own sync, which supersedes the first.
 */
export function refreshPrices() {
  return async (dispatch, getState) => {
    const location = selectLocation(getState());
    if (location !== null) {
      await Promise.all([dispatch(syncPrices(location)), dispatch(refreshPosition())]);
    }
  };
}

/** After a failed query: the catalog drops a snapshot that is corrupt, so read it again and sync. */
export function recoverCatalog() {
  return async (dispatch) => {
    await dispatch(loadSnapshot());
    dispatch(refreshPrices());
  };
}

/** Discards the local catalog and downloads it again. */
export function reloadCatalog() {
  return async (dispatch, getState, { catalog }) => {
    // A file that cannot be deleted now is replaced by the sync.
    await catalog.erase().catch(() => {});
    await dispatch(recoverCatalog());
  };
}
