import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters that were passed to App, and the local `catalog`. */
export function useServices() {
  return useContext(ServicesContext);
}
