import type { Services } from '../types';
import { createDocumentSource } from './documentSource';
import { haptics } from './haptics';
import { imageProcessor } from './imageProcessor';
import { keyValueStorage } from './keyValueStorage';
import { createNetworkStatus } from './networkStatus';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { createShareSheet } from './shareSheet';
import { createStorePurchaseService } from './storePurchaseService';
import { createSystemServices } from './systemServices';
import { temporaryFiles } from './temporaryFiles';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): Services {
  return {
    storage: keyValueStorage,
    secureStorage,
    photoFiles,
    temporaryFiles,
    imageProcessor,
    photoPicker,
    documents: createDocumentSource(),
    shareSheet: createShareSheet(),
    photoLibrary,
    viewCapture,
    purchases: createStorePurchaseService(),
    network: createNetworkStatus(),
    haptics,
    system: createSystemServices(),
  };
}
