import { createStore } from 'zustand/vanilla';

import {
  parseRecord,
  purchaseRecordSchema,
  type PurchaseRecord,
} from '../services/storage/records';
import type { PaymentConfirmation, Services } from '../services/types';
import { ignoreFailure } from '../utils/ignoreFailure';

export const PURCHASE_KEY = 'purchase';

export interface PurchaseState {
  /** The record in secure storage. Export is unlocked exactly when it exists. */
  purchase: PurchaseRecord | null;
  /** Reads the stored record, then completes any interrupted payment. Never rejects. */
  initializePurchases(): Promise<void>;
}

export type PurchaseStore = ReturnType<typeof createPurchaseStore>;

export function createPurchaseStore({ purchases, secureStorage }: Services) {
  return createStore<PurchaseState>()((set, get) => {
    async function loadPurchase(): Promise<void> {
      const json = await secureStorage.getItem(PURCHASE_KEY);
      set({ purchase: parseRecord(purchaseRecordSchema, json) ?? null });
    }

    async function persistUnlock({ productId, paymentRef }: PaymentConfirmation): Promise<void> {
      if (get().purchase) return;
      const unlockedAt = new Date().toISOString();
      const purchase: PurchaseRecord = { productId, unlocked: true, paymentRef, unlockedAt };
      await secureStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      set({ purchase });
    }

    return {
      purchase: null,

      async initializePurchases() {
        // A read can throw on Android. Export stays locked and pendingCheck restores the record.
        const loading = ignoreFailure(loadPurchase());
        // Confirmations run in order, so a duplicate event finds the record of the first.
        let lastOperation = loading;
        purchases.setConfirmationHandler((confirmation) => {
          const write = lastOperation.then(() => persistUnlock(confirmation));
          lastOperation = ignoreFailure(write);
          return write;
        });
        await Promise.all([loading, ignoreFailure(purchases.pendingCheck())]);
      },
    };
  });
}
