import { createContext, useContext } from 'react';

export const DirectionContext = createContext('rtl');

/** Returns `rtl` or `ltr`. The app's language decides it, not the phone's. */
export function useDirection() {
  return useContext(DirectionContext);
}
