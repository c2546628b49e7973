import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, stores }`. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}

export function useSettings() {
  return useStore(useStores().settingsStore, (state) => state.settings);
}

export function useSavedState() {
  return useStore(useStores().savedStore);
}
