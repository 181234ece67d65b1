import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Services } from '../services/types';
import type { Stores } from '../store/createStores';
import type { PurchaseStore } from '../store/purchaseStore';

export interface AppContextValue extends Stores {
  services: Services;
  purchaseStore: PurchaseStore;
  /** Discards the stores and opens storage again. */
  reloadApp(): void;
}

export const AppContext = createContext<AppContextValue | null>(null);

/** For actions and one-time reads. The selector hooks below subscribe to state. */
export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext requires an AppContext ancestor');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

function createSelectorHook<Store extends StoreApi<object>>(
  getStore: (context: AppContextValue) => Store,
) {
  return function useSelector<Slice>(selector: (state: ExtractState<Store>) => Slice): Slice {
    return useStore(getStore(useAppContext()), selector);
  };
}

export const useAppStateSelector = createSelectorHook((context) => context.appStateStore);
export const useCatalogSelector = createSelectorHook((context) => context.catalogStore);
export const useCatalogQuerySelector = createSelectorHook((context) => context.catalogQueryStore);
export const useDialogSelector = createSelectorHook((context) => context.dialogStore);
export const useFriendsSelector = createSelectorHook((context) => context.friendsStore);
export const usePurchaseSelector = createSelectorHook((context) => context.purchaseStore);
export const useShareDraftSelector = createSelectorHook((context) => context.shareDraftStore);
