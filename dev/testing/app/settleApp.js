import { act } from '@testing-library/react-native';

// Timers are fake, so a slow machine cannot expire a toast or a timeout. Only calls that wait for
// the disk or the emulators take real time, and settleApp waits for those that are tracked.

const STEP_MS = 50;
const newCalls = [];

/** Returns `asyncFunction` wrapped so that settleApp waits for each of its calls. */
export function trackCalls(asyncFunction) {
  return (...args) => {
    const call = asyncFunction(...args);
    newCalls.push(call);
    return call;
  };
}

/** Runs the app until it has nothing left to do but wait for a later timer. */
export async function settleApp() {
  do {
    await act(async () => {
      await Promise.allSettled(newCalls.splice(0));
      await jest.advanceTimersByTimeAsync(STEP_MS);
    });
  } while (newCalls.length > 0);
}

/** Runs `action` as one event, and then lets the app settle. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
  });
  await settleApp();
}

export function advanceTime(durationMs) {
  return runAndSettle(() => jest.advanceTimersByTime(durationMs));
}
