import { createStore, del, delMany, entries, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, PhotoFiles, SecureStorage } from '../../src/services/types';
import { createBlobUri, getBlob, revokeBlobUri } from './blobFiles';

export async function createKeyValueStorage(): Promise<KeyValueStorage> {
  const database = createStore('tastecat-records', 'records');
  const values = new Map(await entries<string, string>(database));
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      await setMany(
        pairs.map(([key, value]) => [key, value]),
        database,
      );
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      await delMany([...keys], database);
      for (const key of keys) values.delete(key);
    },
  };
}

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

const MISSING_PHOTO_URI = 'data:image/jpeg;base64,';

export async function createPhotoFiles(): Promise<PhotoFiles> {
  const database = createStore('tastecat-photos', 'photos');
  const storedPhotos = await entries<string, Blob>(database);
  const uriByPath = new Map(storedPhotos.map(([path, blob]) => [path, createBlobUri(blob)]));
  return {
    getUri: (photoPath) => uriByPath.get(photoPath) ?? MISSING_PHOTO_URI,
    listPaths: async () => [...uriByPath.keys()],
    async copyFrom(sourceUri, photoPath) {
      const blob = getBlob(sourceUri);
      await set(photoPath, blob, database);
      uriByPath.set(photoPath, createBlobUri(blob));
    },
    async remove(photoPath) {
      await del(photoPath, database);
      revokeBlobUri(uriByPath.get(photoPath) ?? '');
      uriByPath.delete(photoPath);
    },
  };
}
