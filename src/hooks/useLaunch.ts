import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';

import type { AppContextValue } from '../context/AppContext';
import { openStorage } from '../services/storage/openStorage';
import type { Services } from '../services/types';
import { createStores } from '../store/createStores';
import { createPurchaseStore } from '../store/purchaseStore';
import { dismissNotification, notifyWriteFailure } from '../utils/notifications';

export type LaunchFailure = 'readFailed' | 'newerVersion' | 'recordsLost';

/** Opens storage and builds the stores. The purchase check runs beside it and never delays it. */
export function useLaunch(services: Services) {
  const [purchaseStore] = useState(() => createPurchaseStore(services));
  useEffect(() => void purchaseStore.getState().initializePurchases(), [purchaseStore]);

  const [attempt, setAttempt] = useState({ index: 0, shouldRecoverPhotos: false });
  const startAttempt = useCallback((shouldRecoverPhotos: boolean) => {
    // A pending Undo belongs to the stores that are being discarded.
    dismissNotification();
    setAttempt(({ index }) => ({ index: index + 1, shouldRecoverPhotos }));
  }, []);
  const reloadApp = useCallback(() => startAttempt(false), [startAttempt]);

  const { data, isError } = useQuery({
    queryKey: ['launch', attempt],
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    async queryFn() {
      const result = await openStorage(services, attempt);
      if (result.status !== 'opened') return { failure: result.status };
      return { stores: createStores(services, result.snapshot, notifyWriteFailure) };
    },
  });

  const context = useMemo<AppContextValue | undefined>(
    () => data?.stores && { ...data.stores, services, purchaseStore, reloadApp },
    [data, services, purchaseStore, reloadApp],
  );
  const failure: LaunchFailure | undefined = isError ? 'readFailed' : data?.failure;
  return { context, failure, reloadApp, recoverPhotos: () => startAttempt(true) };
}
