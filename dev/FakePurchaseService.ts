import type {
  PaymentConfirmation,
  PurchaseFailureReason,
  PurchaseResult,
  PurchaseService,
  SecureStorage,
} from '../src/services/types';

export const PURCHASE_MODES = ['success', 'slow', 'offline', 'refuse', 'interrupted'] as const;
export type PurchaseMode = (typeof PURCHASE_MODES)[number];

const PRODUCT = { productId: 'fake.export', priceString: '$2.99' };
const SLOW_DELAY_MS = 3_000;
export const FAKE_ACCOUNT_KEY = 'fakeStoreAccount';

function createFailure(reason: PurchaseFailureReason): PurchaseResult {
  return { unlocked: false, paymentRef: null, reason };
}

/** A store that charges nothing. `accountStorage` keeps a payment across launches. */
export class FakePurchaseService implements PurchaseService {
  mode: PurchaseMode = 'success';
  private confirmationHandler?: (confirmation: PaymentConfirmation) => Promise<void>;

  constructor(private readonly accountStorage: SecureStorage) {}

  setConfirmationHandler(handler: (confirmation: PaymentConfirmation) => Promise<void>): void {
    this.confirmationHandler = handler;
  }

  async getProduct() {
    if (this.mode === 'offline') throw new Error('getProduct failed in mode "offline"');
    return PRODUCT;
  }

  async buy(): Promise<PurchaseResult> {
    const failure = await this.simulateRequest();
    if (failure) return failure;
    await this.accountStorage.setItem(FAKE_ACCOUNT_KEY, `fake-payment-${Date.now()}`);
    return this.mode === 'interrupted' ? createFailure('pending') : this.confirmPayment();
  }

  async restore(): Promise<PurchaseResult> {
    return (await this.simulateRequest()) ?? this.confirmPayment();
  }

  async pendingCheck(): Promise<PurchaseResult> {
    return this.restore();
  }

  private async simulateRequest(): Promise<PurchaseResult | null> {
    if (this.mode === 'offline') return createFailure('offline');
    if (this.mode === 'refuse') return createFailure('refused');
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    return null;
  }

  private async confirmPayment(): Promise<PurchaseResult> {
    const paymentRef = await this.accountStorage.getItem(FAKE_ACCOUNT_KEY);
    if (!paymentRef) return createFailure('notOwned');
    await this.confirmationHandler?.({ productId: PRODUCT.productId, paymentRef });
    return { unlocked: true, paymentRef };
  }
}
