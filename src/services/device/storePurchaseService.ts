import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import { ignoreFailure } from '../../utils/ignoreFailure';
import type {
  PaymentConfirmation,
  PurchaseFailureReason,
  PurchaseResult,
  PurchaseService,
} from '../types';

export const EXPORT_PRODUCT_ID = 'app.tastecat.export';

const FAILURE_REASON_BY_CODE: Partial<Record<string, PurchaseFailureReason>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.NetworkError]: 'offline',
};

function createFailure(reason: PurchaseFailureReason): PurchaseResult {
  return { unlocked: false, paymentRef: null, reason };
}

function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Billing through the App Store and Google Play. Create it once: its listeners are permanent. */
export function createStorePurchaseService(): PurchaseService {
  let persistUnlock: ((confirmation: PaymentConfirmation) => Promise<void>) | null = null;
  let connection: Promise<unknown> | null = null;
  let activeBuy: Promise<PurchaseResult> | null = null;
  let settleBuy: ((result: Promise<PurchaseResult>) => void) | null = null;

  /** Persists before finishing, so the store redelivers a payment whose unlock was not saved. */
  async function completePurchase(purchase: Purchase): Promise<PurchaseResult> {
    if (purchase.purchaseState === 'pending') return createFailure('pending');
    if (purchase.purchaseState !== 'purchased') return createFailure('refused');
    if (!persistUnlock) throw new Error('setConfirmationHandler must precede a purchase');
    await persistUnlock({ productId: purchase.productId, paymentRef: purchase.id });
    // pendingCheck repeats this at each launch. Android refunds after three days without it.
    await ignoreFailure(finishTransaction({ purchase, isConsumable: false }));
    return { unlocked: true, paymentRef: purchase.id };
  }

  async function completeOwnedPurchase(): Promise<PurchaseResult> {
    const purchases = (await getAvailablePurchases()).filter(
      (purchase) => purchase.productId === EXPORT_PRODUCT_ID,
    );
    const purchase = purchases.find((item) => item.purchaseState === 'purchased') ?? purchases[0];
    return purchase ? completePurchase(purchase) : createFailure('notOwned');
  }

  async function resolvePurchaseError(error: unknown): Promise<PurchaseResult> {
    const code = getErrorCode(error);
    if (code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase) {
      return completeOwnedPurchase();
    }
    return createFailure(FAILURE_REASON_BY_CODE[code] ?? 'refused');
  }

  /** The first outcome settles the call to buy(); an error can arrive as event and rejection. */
  function reportOutcome(outcome: Promise<PurchaseResult>): void {
    if (settleBuy) settleBuy(outcome);
    else void ignoreFailure(outcome);
    settleBuy = null;
  }

  function receivePurchase(purchase: Purchase): void {
    if (purchase.productId === EXPORT_PRODUCT_ID) reportOutcome(completePurchase(purchase));
  }

  function receiveError(error: unknown): void {
    if (settleBuy) reportOutcome(resolvePurchaseError(error));
  }

  async function connectToStore(): Promise<void> {
    try {
      await (connection ??= initConnection());
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function startPurchase(): Promise<PurchaseResult> {
    await connectToStore();
    return new Promise((resolve) => {
      settleBuy = resolve;
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: EXPORT_PRODUCT_ID }, google: { skus: [EXPORT_PRODUCT_ID] } },
      }).then((result) => {
        // On iOS the listener drops a transaction id that it has seen, as on a second attempt.
        if (settleBuy === resolve) [result ?? []].flat().forEach(receivePurchase);
      }, receiveError);
    });
  }

  return {
    setConfirmationHandler(handler) {
      if (!persistUnlock) {
        purchaseUpdatedListener(receivePurchase);
        purchaseErrorListener(receiveError);
      }
      persistUnlock = handler;
    },

    async getProduct() {
      await connectToStore();
      const products = await fetchProducts({ skus: [EXPORT_PRODUCT_ID], type: 'in-app' });
      const product = products?.[0];
      if (!product) throw new Error(`The store does not list productId ${EXPORT_PRODUCT_ID}`);
      return { productId: product.id, priceString: product.displayPrice };
    },

    buy() {
      activeBuy ??= startPurchase().finally(() => {
        activeBuy = null;
      });
      return activeBuy;
    },

    async restore() {
      await connectToStore();
      try {
        await restorePurchases();
      } catch (error) {
        const reason = FAILURE_REASON_BY_CODE[getErrorCode(error)];
        if (reason) return createFailure(reason);
        throw error;
      }
      return completeOwnedPurchase();
    },

    // Never restorePurchases, which asks for the Apple Account password.
    async pendingCheck() {
      await connectToStore();
      return completeOwnedPurchase();
    },
  };
}
