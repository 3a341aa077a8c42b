import {
  selectIsForeground,
  selectIsOnline,
  setForeground,
  setNow,
  setOnline,
} from './deviceSlice.js';
import { refreshPosition, refreshPrices } from './syncThunks.js';

const CLOCK_INTERVAL_MS = 60_000;

/**
 * Mirrors the clock, the connection and the foreground state into `store`, and refreshes prices on
 * app open, on reconnect and on return to the foreground. Returns a function that stops it.
 */
export function watchDevice(store, { appState, clock, network }) {
  const { dispatch, getState } = store;
  let hasNetworkState = false;

  const updateClock = () => dispatch(setNow(clock.getNow()));

  function handleNetworkChange(isOnline) {
    const shouldRefresh = !hasNetworkState || (isOnline && !selectIsOnline(getState()));
    hasNetworkState = true;
    dispatch(setOnline(isOnline));
    // The position is never read in the background. Returning to the foreground refreshes.
    if (shouldRefresh && selectIsForeground(getState())) {
      dispatch(isOnline ? refreshPrices() : refreshPosition());
    }
  }

  function handleForegroundChange(isForeground) {
    dispatch(setForeground(isForeground));
    updateClock();
    if (isForeground) {
      // A sync that was running may have lost its connection in the background, so it is replaced.
      dispatch(selectIsOnline(getState()) ? refreshPrices() : refreshPosition());
    }
  }

  updateClock();
  const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
  const unsubscribeNetwork = network.subscribe(handleNetworkChange);
  const unsubscribeAppState = appState.subscribe(handleForegroundChange);

  return () => {
    clearInterval(clockTimer);
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
