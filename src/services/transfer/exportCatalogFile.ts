import { encode } from 'base64-arraybuffer';

import {
  MAX_EXPORT_BYTE_COUNT,
  MAX_FILE_ITEM_COUNT,
  createCatalogFileName,
  measureCatalogFile,
  measurePhotoField,
  serializeCatalogFile,
  type CatalogFileHeader,
  type CatalogFileItem,
} from '../../domain/catalogFile';
import { getPhotoPaths, type Entry } from '../../domain/entry';
import { selectShareableEntries } from '../../domain/shareSelection';
import type { JpegOptions, Services } from '../types';
import type { TaskControl } from './task';

const EXPORTED_PHOTO_OPTIONS: JpegOptions = { maxSizePx: 600, isSquare: true, quality: 0.7 };

export interface ExportRequest {
  header: CatalogFileHeader;
  entries: readonly Entry[];
  selectedEntryIds: ReadonlySet<string>;
  includesPhotos: boolean;
}

export type ExportResult =
  | { status: 'written'; uri: string; missingPhotoCount: number }
  | { status: 'tooLarge' }
  | { status: 'cancelled' };

async function encodePhoto(services: Services, photoPath: string): Promise<string | undefined> {
  const { imageProcessor, photoFiles, temporaryFiles } = services;
  const uri = await imageProcessor.convertToJpeg(
    photoFiles.getUri(photoPath),
    EXPORTED_PHOTO_OPTIONS,
  );
  if (uri === null) return undefined;
  try {
    return encode((await temporaryFiles.readBytes(uri)).buffer);
  } finally {
    await temporaryFiles.remove(uri);
  }
}

export async function exportCatalogFile(
  services: Services,
  { header, entries, selectedEntryIds, includesPhotos }: ExportRequest,
  { signal, reportProgress }: TaskControl,
): Promise<ExportResult> {
  const sharedEntries = selectShareableEntries(entries, selectedEntryIds);
  if (sharedEntries.length === 0 || sharedEntries.length > MAX_FILE_ITEM_COUNT) {
    throw new Error(`itemCount ${sharedEntries.length} is outside 1 to ${MAX_FILE_ITEM_COUNT}`);
  }
  const items: CatalogFileItem[] = [...sharedEntries];
  const photoCount = getPhotoPaths(sharedEntries).length;
  let byteCount = measureCatalogFile({ ...header, items });
  let completedCount = 0;
  let missingPhotoCount = 0;

  for (const [index, entry] of sharedEntries.entries()) {
    if (!includesPhotos || entry.photoPath === undefined) continue;
    reportProgress(completedCount, photoCount);
    const photoBase64 = await encodePhoto(services, entry.photoPath);
    completedCount += 1;
    if (signal.aborted) return { status: 'cancelled' };
    if (photoBase64 === undefined) missingPhotoCount += 1;
    else byteCount += measurePhotoField(photoBase64);
    if (byteCount > MAX_EXPORT_BYTE_COUNT) return { status: 'tooLarge' };
    items[index] = { ...entry, photoBase64 };
  }

  const uri = await services.temporaryFiles.write(
    createCatalogFileName(header.ownerLabel),
    serializeCatalogFile({ ...header, items }),
  );
  return { status: 'written', uri, missingPhotoCount };
}
