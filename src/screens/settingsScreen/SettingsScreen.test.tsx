import { screen } from '@testing-library/react-native';

import { FAKE_ACCOUNT_KEY } from '../../../dev/FakePurchaseService';
import {
  createDevice,
  createEntry,
  createItems,
  createTestFriend,
} from '../../../tests/helpers/factories';
import { launchApp, pressButtons, settleApp, typeText } from '../../../tests/helpers/renderApp';
import { createTestServices, readStoredEntries } from '../../../tests/helpers/testDevice';

async function openSettings(device, services) {
  await launchApp(device, services);
  await pressButtons('Settings');
}

it.each([
  [[], '1.2.3'],
  [[], /lives only on this phone.*cloud backup/],
  [['Privacy'], /Private, skipped and unrated entries stay behind/],
  [['Licenses'], /Fluent Emoji © Microsoft/],
])('after %j shows %s', async (buttonNames, expectedText) => {
  await openSettings(createDevice());

  await pressButtons(...buttonNames);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the purchase', () => {
  it('stays unlocked offline', async () => {
    await openSettings(createDevice({ isUnlocked: true, purchaseMode: 'offline' }));

    expect(screen.getByText('Unlocked 9 Jan 2027')).toBeOnTheScreen();
  });

  it('is restored from the store', async () => {
    const device = createDevice();
    await openSettings(device);
    device.secureRecords.set(FAKE_ACCOUNT_KEY, 'earlier-payment');

    await pressButtons('Restore purchase');

    expect(screen.getByText('For life')).toBeOnTheScreen();
  });

  it('has nothing to restore without a payment', async () => {
    await openSettings(createDevice());

    await pressButtons('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('is recovered through pendingCheck when secure storage cannot be read', async () => {
    const device = createDevice();
    device.secureRecords.set(FAKE_ACCOUNT_KEY, 'earlier-payment');
    const services = createTestServices(device);
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('keystore error'));

    await openSettings(device, services);

    expect(screen.getByText('For life')).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  let device;

  beforeEach(async () => {
    device = createDevice({
      entries: [createEntry('Durian', 'like', { photoPath: 'photos/entry-durian.jpg' })],
      friends: [createTestFriend(createItems(1))],
      isUnlocked: true,
    });
    await openSettings(device);
    device.records.set('unknownKey', 'value');
    device.cache.set('file:///cache/Lin.tastecat', Buffer.from('{}'));
    await pressButtons('Clear all data');
  });

  async function confirmWith(text) {
    await typeText('Type DELETE to confirm', text);
    await pressButtons('Delete everything');
    await settleApp();
  }

  it('does nothing without the typed word', async () => {
    await confirmWith('delet');

    expect(screen.getByText('Type DELETE to continue')).toBeOnTheScreen();
    expect(readStoredEntries(device)).toHaveLength(1);
  });

  it('returns to Onboarding with the starter entries, in any letter case', async () => {
    await confirmWith('Delete');

    expect(screen.getByText('1 of 50')).toBeOnTheScreen();
  });

  it('removes every other key, photo and cached file', async () => {
    await confirmWith('DELETE');

    const otherKeys = [...device.records].filter(([, json]) => !json.includes('starter'));
    expect([...otherKeys, ...device.photos, ...device.cache]).toEqual([]);
  });

  it('keeps the purchase', async () => {
    await confirmWith('DELETE');

    await pressButtons('Finish later', 'Settings');

    expect(screen.getByText('For life')).toBeOnTheScreen();
  });
});
