import { DEFAULT_RADIUS_KM } from '../../core/limits.js';
import { isInServiceArea } from '../../core/localities/index.js';
import { selectIsOnline } from './deviceSlice.js';
import { selectLocation, setCurrentBranch, setLocation } from './locationSlice.js';
import { refreshPrices, syncPrices } from './syncThunks.js';

function changeLocation(location) {
  return (dispatch) => {
    dispatch(setLocation(location));
    dispatch(syncPrices(location));
  };
}

export function changeRadius(radiusKm) {
  return (dispatch, getState) => {
    dispatch(setLocation({ ...selectLocation(getState()), radiusKm }));
    // This supersedes a sync for a new device position, so the position is read again too.
    dispatch(refreshPrices());
  };
}

/** `match` is `{ label, labelEn, lat, lng }`. */
export function chooseAddress({ label, labelEn, lat, lng }, radiusKm) {
  return changeLocation({
    mode: 'address',
    addressText: label,
    addressTextEn: labelEn ?? label,
    lat,
    lng,
    radiusKm,
  });
}

/**
 * Asks for permission and sets the location to the device's position. Resolves to `{}`, or to
 * `{ errorCode }` with `denied`, `disabled`, `timeout` or `outsideIsrael`, changing nothing.
 * An aborted `signal` discards the position, for a shopper who has moved on meanwhile.
 */
export function locateDevice(signal) {
  return async (dispatch, getState, services) => {
    const permission = await services.permissions.request('location');
    if (permission !== 'granted') {
      return { errorCode: permission === 'unavailable' ? 'disabled' : 'denied' };
    }
    let position;
    try {
      position = await services.location.getPosition();
    } catch (error) {
      return { errorCode: error.code };
    }
    if (!isInServiceArea(position)) {
      return { errorCode: 'outsideIsrael' };
    }
    if (!signal.aborted) {
      const radiusKm = selectLocation(getState())?.radiusKm ?? DEFAULT_RADIUS_KM;
      const names = { addressText: null, addressTextEn: null };
      const { lat, lng } = position;
      dispatch(changeLocation({ mode: 'device', ...names, lat, lng, radiusKm }));
    }
    return {};
  };
}

/**
 * Geocodes `address`. Resolves to `{ match }`, `{ candidates }` when it is ambiguous, or
 * `{ errorCode }` with `notFound`, `outsideIsrael`, `offline`, `busy` or `network`.
 */
export function lookUpAddress(address) {
  return async (dispatch, getState, { functions }) => {
    if (!selectIsOnline(getState())) {
      return { errorCode: 'offline' };
    }
    let answer;
    try {
      answer = await functions.geocodeAddress(address);
    } catch (error) {
      return { errorCode: error.code === 'functions/resource-exhausted' ? 'busy' : 'network' };
    }
    if (answer.notFound) {
      return answer.candidates?.length > 0
        ? { candidates: answer.candidates }
        : { errorCode: 'notFound' };
    }
    return isInServiceArea(answer) ? { match: answer } : { errorCode: 'outsideIsrael' };
  };
}

/** Records "I'm at this branch". A null `branchId` clears it. */
export function markCurrentBranch(branchId) {
  return (dispatch, getState, { clock }) => {
    dispatch(setCurrentBranch(branchId && { branchId, markedAt: clock.getNow() }));
  };
}
