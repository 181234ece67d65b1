import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';

import { App } from '../App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { PURCHASE_KEY } from '../src/store/purchaseStore';
import { createDevServices } from './createDevServices';
import { FAKE_ACCOUNT_KEY, PURCHASE_MODES } from './FakePurchaseService';
import { replaceWithSeed } from './seeds';

const { services, purchases, permissions } = createDevServices(createDeviceServices());

async function lockExport(): Promise<void> {
  await services.secureStorage.setItem(FAKE_ACCOUNT_KEY, '');
  await services.secureStorage.setItem(PURCHASE_KEY, '');
}

/** The device services with the fake purchase. The options are items of the dev menu. */
export function PhoneRoot() {
  const [launchIndex, setLaunchIndex] = useState(0);

  useEffect(() => {
    const relaunchApp = () => setLaunchIndex((index) => index + 1);
    void registerDevMenuItems([
      ...PURCHASE_MODES.map((mode) => ({
        name: `Purchase mode: ${mode}`,
        callback: () => (purchases.mode = mode),
      })),
      { name: 'Lock export', callback: () => lockExport().then(relaunchApp) },
      { name: 'Deny permissions', callback: () => (permissions.isDenied = true) },
      { name: 'Allow permissions', callback: () => (permissions.isDenied = false) },
      ...['demo', '10000'].map((seed) => ({
        name: `Replace all data with seed: ${seed}`,
        callback: () => replaceWithSeed(services, seed).then(relaunchApp),
      })),
    ]);
  }, []);

  return <App key={launchIndex} services={services} />;
}
