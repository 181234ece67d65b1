import { screen } from '@testing-library/react-native';

import { createDevice, createEntries } from '../../../tests/helpers/factories';
import {
  advanceTime,
  getControl,
  launchApp,
  pressButtons,
  pressControl,
  pressTwice,
  restartApp,
} from '../../../tests/helpers/renderApp';

async function openPurchase(purchaseMode) {
  const device = createDevice({ entries: createEntries(3), purchaseMode });
  const services = await launchApp(device);
  await pressButtons('Share');
  await pressControl(/^Item 3/, 'checkbox');
  await pressButtons('Continue with 2');
  await pressControl('Catalog file', 'tab');
  return { device, purchases: services.purchases, services };
}

const isUnlocked = (device) => device.secureRecords.has('purchase');

describe('success', () => {
  it('returns to the file step with the draft intact', async () => {
    await openPurchase('success');

    await pressButtons('Buy for $2.99');

    expect(screen.getByText('2 entries · 2 likes · 0 dislikes')).toBeOnTheScreen();
  });

  it('writes the purchase record to secure storage', async () => {
    const { device } = await openPurchase('success');

    await pressButtons('Buy for $2.99');

    expect(JSON.parse(device.secureRecords.get('purchase'))).toEqual({
      productId: 'fake.export',
      unlocked: true,
      paymentRef: expect.stringMatching(/^fake-payment/),
      unlockedAt: expect.any(String),
    });
  });

  it('buys once on a double tap', async () => {
    const buy = jest.spyOn((await openPurchase('success')).purchases, 'buy');

    await pressTwice('Buy for $2.99');

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it('stays locked, with a message, when the record cannot be written', async () => {
    const { services } = await openPurchase('success');
    const { setItem } = services.secureStorage;
    services.secureStorage.setItem = (key, value) =>
      key === 'purchase' ? Promise.reject(new Error('keystore error')) : setItem(key, value);

    await pressButtons('Buy for $2.99');

    expect(screen.getByText(/If you were charged, tap Restore/)).toBeOnTheScreen();
  });
});

it('returns to the image step when it is closed', async () => {
  await openPurchase('success');

  await pressButtons('Close');

  expect(getControl('Long image', 'tab')).toBeSelected();
});

describe('slow', () => {
  it('shows a spinner and stays locked until the confirmation', async () => {
    const { device } = await openPurchase('slow');

    await pressButtons('Buy for $2.99');

    expect(getControl('Waiting for the store')).toBeBusy();
    expect(isUnlocked(device)).toBe(false);
  });

  it('unlocks on a confirmation that arrives after Cancel', async () => {
    await openPurchase('slow');
    await pressButtons('Buy for $2.99', 'Cancel');
    expect(getControl('Buy for $2.99')).toBeEnabled();

    await advanceTime(3_000);

    expect(getControl('Export file')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it.each([
    ['Buy', 'buy'],
    ['Restore', 'restore'],
  ])('shows the offline message for %s and makes no call', async (label, methodName) => {
    const method = jest.spyOn((await openPurchase('offline')).purchases, methodName);

    await pressButtons(label);

    expect(screen.getByText('Connect to the internet to purchase')).toBeOnTheScreen();
    expect(method).not.toHaveBeenCalled();
  });

  it('loads the price on Retry', async () => {
    const { purchases } = await openPurchase('offline');
    expect(screen.getByText("The price couldn't be loaded.")).toBeOnTheScreen();
    purchases.mode = 'success';

    await pressButtons('Retry');

    expect(getControl('Buy for $2.99')).toBeOnTheScreen();
  });
});

describe('refuse', () => {
  it.each([
    ['Buy for $2.99', /The store declined the payment/],
    ['Restore', 'Nothing to restore'],
  ])('stays locked after %s and shows %s', async (label, expectedText) => {
    const { device } = await openPurchase('refuse');

    await pressButtons(label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(isUnlocked(device)).toBe(false);
  });
});

describe('interrupted', () => {
  it('unlocks at the next launch and not before', async () => {
    const { device } = await openPurchase('interrupted');
    await pressButtons('Buy for $2.99');
    expect(isUnlocked(device)).toBe(false);

    await restartApp(device);

    expect(isUnlocked(device)).toBe(true);
  });
});
