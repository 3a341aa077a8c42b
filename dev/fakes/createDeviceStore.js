/** Creates the observable state that the fake adapters and their controls share. */
export function createDeviceStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    subscribe,
    getState: () => state,

    setState(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener(state));
    },

    /** Adds `entry` to the array at `key`. */
    appendEntry(key, entry) {
      this.setState({ [key]: [...state[key], entry] });
    },

    /** Calls `listener` with the value at `key` each time that it changes. */
    subscribeToKey(key, listener) {
      let previousValue = state[key];
      return subscribe(() => {
        if (state[key] !== previousValue) {
          previousValue = state[key];
          listener(previousValue);
        }
      });
    },
  };
}
