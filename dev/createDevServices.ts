import type { Services } from '../src/services/types';
import { FakePurchaseService } from './FakePurchaseService';

const DENIED_RESULT = { status: 'denied' } as const;

/** Replaces billing with the fake and adds a switch that denies every permission. */
export function createDevServices(baseServices: Omit<Services, 'purchases'>) {
  const { network, photoLibrary, photoPicker, secureStorage } = baseServices;
  const purchases = new FakePurchaseService(secureStorage);
  const permissions = { isDenied: false };

  const services: Services = {
    ...baseServices,
    purchases,
    network: { isOffline: async () => purchases.mode === 'offline' || network.isOffline() },
    photoPicker: {
      ...photoPicker,
      takePhoto: async () => (permissions.isDenied ? DENIED_RESULT : photoPicker.takePhoto()),
      choosePhoto: async (options) =>
        permissions.isDenied ? DENIED_RESULT : photoPicker.choosePhoto(options),
    },
    photoLibrary: {
      ...photoLibrary,
      requestPermission: async () => !permissions.isDenied && photoLibrary.requestPermission(),
    },
  };
  return { services, purchases, permissions };
}
