import { randomUUID } from 'node:crypto';

import { createDevServices } from '../../dev/createDevServices';
import { createInMemoryFiles } from './inMemoryFiles';
import { createInMemoryStorage } from './inMemoryStorage';

/** The state of a phone. It outlives the app, so a test restarts by creating new services. */
export function createTestDevice() {
  return {
    records: new Map(),
    secureRecords: new Map(),
    photos: new Map(),
    cache: new Map(),
    documentsUri: 'file:///container-1/Documents/',
    purchaseMode: 'success',
    arePermissionsDenied: false,
    // What the next picker returns. Undefined cancels it.
    pickedPhoto: undefined,
    pickedDocument: undefined,
    pendingPhoto: undefined,
    launchDocument: undefined,
    // What the app did.
    conversions: [],
    sharedFiles: [],
    savedImages: [],
    playedHaptics: [],
    settingsOpenCount: 0,
    // Replaced while the app runs.
    openDocument: undefined,
    describeCapture: () => '',
  };
}

export function createTestServices(device) {
  const { readFile, writeCacheFile, ...fileServices } = createInMemoryFiles(device);
  const cacheContent = (content) => (content ? writeCacheFile(randomUUID(), content) : null);
  const pickPhoto = async () =>
    device.pickedPhoto
      ? { status: 'picked', uri: cacheContent(device.pickedPhoto) }
      : { status: 'cancelled' };

  const { services, purchases, permissions } = createDevServices({
    ...fileServices,
    storage: createInMemoryStorage(device.records),
    secureStorage: {
      getItem: async (key) => device.secureRecords.get(key) ?? null,
      setItem: async (key, value) => void device.secureRecords.set(key, value),
    },
    photoPicker: {
      takePhoto: pickPhoto,
      choosePhoto: pickPhoto,
      getPendingPhotoUri: async () => cacheContent(device.pendingPhoto),
    },
    documents: {
      pickDocument: async () => cacheContent(device.pickedDocument),
      subscribeToIncoming(listener) {
        device.openDocument = (content) => listener(cacheContent(content));
        if (device.launchDocument) device.openDocument(device.launchDocument);
        device.launchDocument = undefined;
        return () => (device.openDocument = undefined);
      },
    },
    shareSheet: {
      async shareFile(uri, fileKind) {
        const fileName = uri.split('/').at(-1);
        device.sharedFiles.push({ fileName, fileKind, text: readFile(uri).toString() });
      },
    },
    photoLibrary: {
      requestPermission: async () => true,
      saveImage: async (uri) => void device.savedImages.push(readFile(uri).toString()),
    },
    viewCapture: { captureView: async () => cacheContent(device.describeCapture()) },
    network: { isOffline: async () => false },
    haptics: {
      playSelection: () => device.playedHaptics.push('selection'),
      playImpact: () => device.playedHaptics.push('impact'),
    },
    system: {
      appVersion: '1.2.3',
      createUuid: () => randomUUID(),
      openSettings: async () => void (device.settingsOpenCount += 1),
      hideSplashScreen() {},
    },
  });
  purchases.mode = device.purchaseMode;
  permissions.isDenied = device.arePermissionsDenied;
  return services;
}

export function readStoredRecords(device, keyPrefix) {
  return [...device.records]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, json]) => JSON.parse(json));
}

export function readStoredEntries(device) {
  return readStoredRecords(device, 'entry:');
}

export function findStoredEntry(device, nameEn) {
  return readStoredEntries(device).find((entry) => entry.nameEn === nameEn);
}
