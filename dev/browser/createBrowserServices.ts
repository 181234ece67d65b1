import { version } from '../../package.json';
import type { Services } from '../../src/services/types';
import { temporaryFiles } from './blobFiles';
import { imageProcessor, viewCapture } from './browserImages';
import { createKeyValueStorage, createPhotoFiles, secureStorage } from './browserStorage';
import { documents, photoLibrary, photoPicker, shareSheet } from './browserTransfers';

export async function createBrowserServices(): Promise<Omit<Services, 'purchases'>> {
  return {
    storage: await createKeyValueStorage(),
    secureStorage,
    photoFiles: await createPhotoFiles(),
    temporaryFiles,
    imageProcessor,
    photoPicker,
    documents,
    shareSheet,
    photoLibrary,
    viewCapture,
    network: { isOffline: async () => !navigator.onLine },
    haptics: { playSelection() {}, playImpact() {} },
    system: {
      appVersion: version,
      // Not crypto.randomUUID, which is absent when the page is served over plain HTTP on a LAN.
      createUuid: () => crypto.getRandomValues(new Uint32Array(4)).join('-'),
      openSettings: async () => alert('On a phone, this opens the system settings.'),
      hideSplashScreen() {},
    },
  };
}
