import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { createTestDevice, createTestServices } from '../../../tests/helpers/testDevice';
import { createPurchaseStore } from '../../store/purchaseStore';
import { createStorePurchaseService, EXPORT_PRODUCT_ID } from './storePurchaseService';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('../../../node_modules/expo-iap/build/types').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PURCHASE = { id: 'transaction-1', productId: EXPORT_PRODUCT_ID, purchaseState: 'purchased' };
const UNLOCKED = { unlocked: true, paymentRef: 'transaction-1' };

const flushPromises = () => new Promise(setImmediate);
const emitPurchase = (fields) =>
  purchaseUpdatedListener.mock.lastCall[0]({ ...PURCHASE, ...fields });
const emitError = (code) => purchaseErrorListener.mock.lastCall[0]({ code });

let purchases;
let store;
let writeRecord;

/** Starts buy(), lets `respond` play the store, and resolves to the result. */
async function buyWithResponse(respond) {
  const result = purchases.buy();
  await flushPromises();
  respond();
  return result;
}

beforeEach(async () => {
  initConnection.mockReset().mockResolvedValue(true);
  finishTransaction.mockReset().mockResolvedValue(undefined);
  getAvailablePurchases.mockReset().mockResolvedValue([]);
  requestPurchase.mockReset().mockResolvedValue(null);
  restorePurchases.mockReset().mockResolvedValue(undefined);
  purchases = createStorePurchaseService();
  const services = { ...createTestServices(createTestDevice()), purchases };
  writeRecord = jest.spyOn(services.secureStorage, 'setItem');
  store = createPurchaseStore(services);
  await store.getState().initializePurchases();
});

describe('buy', () => {
  it('unlocks on a purchased event', async () => {
    expect(await buyWithResponse(() => emitPurchase())).toEqual(UNLOCKED);
  });

  it('finishes the transaction as a non-consumable', async () => {
    await buyWithResponse(() => emitPurchase());

    expect(finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
  });

  it('leaves the transaction open when the record cannot be written', async () => {
    writeRecord.mockRejectedValue(new Error('keystore error'));

    await expect(buyWithResponse(() => emitPurchase())).rejects.toThrow('keystore error');

    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it('stays unlocked when finishing fails', async () => {
    finishTransaction.mockRejectedValue(new Error('service disconnected'));

    expect(await buyWithResponse(() => emitPurchase())).toEqual(UNLOCKED);
  });

  it('stays locked on a pending purchase', async () => {
    const { reason } = await buyWithResponse(() => emitPurchase({ purchaseState: 'pending' }));

    expect([reason, store.getState().purchase]).toEqual(['pending', null]);
  });

  it.each([
    ['deferred-payment', 'pending'],
    ['user-cancelled', 'cancelled'],
    ['network-error', 'offline'],
    ['billing-unavailable', 'refused'],
  ])('reports the error event %s as %s', async (code, reason) => {
    expect(await buyWithResponse(() => emitError(code))).toEqual({
      unlocked: false,
      paymentRef: null,
      reason,
    });
  });

  it('settles once when an error is both an event and a rejection', async () => {
    requestPurchase.mockImplementation(async () => {
      emitError('user-cancelled');
      throw { code: 'unknown' };
    });

    expect((await purchases.buy()).reason).toBe('cancelled');
  });

  it('settles on a rejection without an event', async () => {
    requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect((await purchases.buy()).reason).toBe('cancelled');
  });

  it('unlocks from the return value when the listener drops a known transaction', async () => {
    requestPurchase.mockResolvedValue(PURCHASE);

    expect(await purchases.buy()).toEqual(UNLOCKED);
  });

  it('unlocks when the product is already owned', async () => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await buyWithResponse(() => emitError('already-owned'))).toEqual(UNLOCKED);
  });

  it('joins the request in progress when Buy follows Cancel', async () => {
    const dismissedResult = purchases.buy();

    await Promise.all([dismissedResult, buyWithResponse(() => emitPurchase())]);

    expect(requestPurchase).toHaveBeenCalledTimes(1);
  });
});

describe('events without a call in progress', () => {
  it.each(['user-cancelled', 'deferred-payment'])(
    'unlock on a confirmation after %s',
    async (code) => {
      await buyWithResponse(() => emitError(code));

      emitPurchase();
      await flushPromises();

      expect(store.getState().purchase).toMatchObject(UNLOCKED);
    },
  );

  it('write one record for a duplicate event', async () => {
    emitPurchase();
    emitPurchase();
    await flushPromises();

    expect(writeRecord).toHaveBeenCalledTimes(1);
  });

  it.each([{ productId: 'other' }, { purchaseState: 'unknown' }])(
    'stay locked on %j',
    async (fields) => {
      emitPurchase(fields);
      await flushPromises();

      expect(store.getState().purchase).toBeNull();
    },
  );
});

describe('restore and pendingCheck', () => {
  it.each(['restore', 'pendingCheck'])('%s unlocks an owned product', async (methodName) => {
    getAvailablePurchases.mockResolvedValue([PURCHASE]);

    expect(await purchases[methodName]()).toEqual(UNLOCKED);
  });

  it('restore reports an account without the product', async () => {
    expect((await purchases.restore()).reason).toBe('notOwned');
  });

  it('restore reports a cancelled sign-in', async () => {
    restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect((await purchases.restore()).reason).toBe('cancelled');
  });

  it('pendingCheck never asks for a sign-in', async () => {
    await purchases.pendingCheck();

    expect(restorePurchases).not.toHaveBeenCalled();
  });
});

describe('getProduct', () => {
  const STORE_PRODUCT = { id: EXPORT_PRODUCT_ID, displayPrice: '¥18.00' };

  it('rejects when the store lists no product', async () => {
    fetchProducts.mockResolvedValue([]);

    await expect(purchases.getProduct()).rejects.toThrow(EXPORT_PRODUCT_ID);
  });

  it("returns the store's price, reconnecting after a failed connection", async () => {
    fetchProducts.mockResolvedValue([STORE_PRODUCT]);
    initConnection.mockRejectedValueOnce(new Error('billing unavailable'));
    const service = createStorePurchaseService();
    await expect(service.getProduct()).rejects.toThrow('billing unavailable');

    expect(await service.getProduct()).toEqual({
      productId: EXPORT_PRODUCT_ID,
      priceString: '¥18.00',
    });
  });
});
