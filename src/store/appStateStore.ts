import { createStore } from 'zustand/vanilla';

import type { AppState } from '../services/storage/records';
import { createOptimisticCommit } from './optimisticState';
import type { StoreDependencies } from './storeDependencies';

export interface AppStateState {
  appState: AppState;
  /** Resolves to false when the write failed and the change was rolled back. */
  updateAppState(fields: Partial<AppState>): Promise<boolean>;
}

export function createAppStateStore(
  { repository, writeQueue }: StoreDependencies,
  initialAppState: AppState,
) {
  return createStore<AppStateState>()((set) => {
    const commitMutation = createOptimisticCommit(initialAppState, writeQueue, (appState) =>
      set({ appState }),
    );
    return {
      appState: initialAppState,
      updateAppState: (fields) =>
        commitMutation((previous) => {
          const state = { ...previous, ...fields };
          return { state, persist: () => repository.writeAppState(state) };
        }),
    };
  });
}
