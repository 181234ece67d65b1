import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/AppContext';
import type { PurchaseFailureReason } from '../services/types';
import { useExclusiveMutation } from './useExclusiveMutation';

export type PurchaseAction = 'buy' | 'restore';

export interface PurchaseOutcome {
  isUnlocked: boolean;
  message: string;
}

const FAILURE_MESSAGES: Record<PurchaseFailureReason, string> = {
  offline: 'Connect to the internet to purchase',
  cancelled: "The purchase was cancelled. You haven't been charged.",
  refused: "The store declined the payment. You haven't been charged.",
  pending: 'Your payment is still being processed. Export unlocks once the store confirms it.',
  notOwned: 'Nothing to restore',
};
export const UNLOCKED_MESSAGE = 'File export is unlocked';
const STORE_ERROR_MESSAGE =
  "That didn't go through. Try again in a moment. If you were charged, tap Restore.";

export function useProduct() {
  const { network, purchases } = useServices();
  return useQuery({
    queryKey: ['product'],
    async queryFn() {
      if (await network.isOffline()) throw new Error('getProduct requires a network connection');
      return purchases.getProduct();
    },
  });
}

/** Runs Buy or Restore. The unlock itself arrives through the purchase store. */
export function usePurchase(onOutcome?: (outcome: PurchaseOutcome) => void) {
  const { network, purchases } = useServices();

  async function requestOutcome(action: PurchaseAction): Promise<PurchaseOutcome> {
    if (await network.isOffline()) return { isUnlocked: false, message: FAILURE_MESSAGES.offline };
    const result = await purchases[action]();
    if (result.unlocked) return { isUnlocked: true, message: UNLOCKED_MESSAGE };
    const isRefusedRestore = action === 'restore' && result.reason === 'refused';
    const message = FAILURE_MESSAGES[isRefusedRestore ? 'notOwned' : result.reason];
    return { isUnlocked: false, message };
  }

  return useExclusiveMutation(async (action: PurchaseAction) => {
    const outcome = await requestOutcome(action).catch(() => ({
      isUnlocked: false,
      message: STORE_ERROR_MESSAGE,
    }));
    onOutcome?.(outcome);
    return outcome;
  });
}
