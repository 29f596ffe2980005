import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { UnitSystem } from '../domain/units/units';
import type { Services } from '../services';
import type { Commands } from './commands';
import type { Snapshot } from './snapshot';
import type { AppStore } from './store';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore was called outside AppStoreContext');
  return store;
}

/** Re-renders when the selected value changes identity. */
export function useSnapshot<Value>(select: (snapshot: Snapshot) => Value): Value {
  return useStore(useAppStore().snapshots, select);
}

export function useUnits(): UnitSystem {
  return useSnapshot((snapshot) => snapshot.units);
}

export function useCommands(): Commands {
  return useAppStore().commands;
}

export function useServices(): Services {
  return useAppStore().services;
}
