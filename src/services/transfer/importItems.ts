import { decode } from 'base64-arraybuffer';

import { MAX_IMPORT_BYTE_COUNT, type CatalogFileItem } from '../../domain/catalogFile';
import { getPhotoPaths } from '../../domain/entry';
import type { ImportedItem } from '../../domain/friend';
import { parseCatalogFile, type ParseResult } from '../../domain/parseCatalogFile';
import { discardPhotos, storePhoto } from '../storage/photos';
import type { Services } from '../types';
import type { TaskControl } from './task';

export async function readCatalogFile(services: Services, uri: string): Promise<ParseResult> {
  const result = await services.temporaryFiles.consumeDocument(uri, MAX_IMPORT_BYTE_COUNT);
  if (result.status !== 'read') return { isAccepted: false, cause: result.status };
  return parseCatalogFile(result.text);
}

async function importPhoto(services: Services, photoBase64: string): Promise<string | null> {
  const bytes = new Uint8Array(decode(photoBase64));
  const uri = await services.temporaryFiles.write(`${services.system.createUuid()}.jpg`, bytes);
  return storePhoto(services, uri, 'friend');
}

/**
 * Stores the photos of `fileItems`, one at a time, and returns the items that reference them.
 * Leaves no photo behind when it is cancelled, which returns null, or when it rejects.
 */
export async function importItems(
  services: Services,
  fileItems: readonly CatalogFileItem[],
  { signal, reportProgress }: TaskControl,
): Promise<{ items: ImportedItem[]; unreadablePhotoCount: number } | null> {
  const photoCount = fileItems.filter((item) => item.photoBase64 !== undefined).length;
  const items: ImportedItem[] = [];
  let completedCount = 0;
  let isComplete = false;
  try {
    for (const { nameZh, nameEn, category, verdict, photoBase64 } of fileItems) {
      const item: ImportedItem = { nameZh, nameEn, category, friendVerdict: verdict };
      items.push(item);
      if (photoBase64 === undefined) continue;
      reportProgress(completedCount, photoCount);
      item.photoPath = (await importPhoto(services, photoBase64)) ?? undefined;
      completedCount += 1;
      if (signal.aborted) return null;
    }
    isComplete = true;
    return { items, unreadablePhotoCount: photoCount - getPhotoPaths(items).length };
  } finally {
    if (!isComplete) await discardPhotos(services, getPhotoPaths(items));
  }
}
