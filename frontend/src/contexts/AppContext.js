import { createContext, useContext } from 'react';

/** Holds `{ services, stores }`. The entry point supplies the services. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}
