import { ignoreFailure } from '../../utils/ignoreFailure';
import type { JpegOptions, Services } from '../types';

const STORED_PHOTO_OPTIONS: JpegOptions = { maxSizePx: 1_080, isSquare: true, quality: 0.85 };

/** The owner is part of the file name, so that entry photos can be recovered without records. */
export type PhotoOwner = 'entry' | 'friend';

export function isEntryPhotoPath(photoPath: string): boolean {
  return /^photos\/entry-[\w-]+\.jpg$/.test(photoPath);
}

/** Rejects when the copy fails, after removing any partial file. */
async function copyToNewPath(services: Services, uri: string, owner: PhotoOwner): Promise<string> {
  const photoPath = `photos/${owner}-${services.system.createUuid()}.jpg`;
  try {
    await services.photoFiles.copyFrom(uri, photoPath);
    return photoPath;
  } catch (error) {
    await discardPhotos(services, [photoPath]);
    throw error;
  }
}

/** Converts a temporary image and deletes the original. Returns null when it is unreadable. */
export async function convertTemporaryImage(
  services: Services,
  uri: string,
  options: JpegOptions,
): Promise<string | null> {
  try {
    return await services.imageProcessor.convertToJpeg(uri, options);
  } finally {
    await services.temporaryFiles.remove(uri);
  }
}

/** Stores a temporary image under a new `photoPath`. Returns null when it is unreadable. */
export async function storePhoto(
  services: Services,
  uri: string,
  owner: PhotoOwner,
): Promise<string | null> {
  const jpegUri = await convertTemporaryImage(services, uri, STORED_PHOTO_OPTIONS);
  if (jpegUri === null) return null;
  try {
    return await copyToNewPath(services, jpegUri, owner);
  } finally {
    await services.temporaryFiles.remove(jpegUri);
  }
}

/** Gives an entry its own copy of a friend's photo. */
export function duplicatePhoto(services: Services, photoPath: string): Promise<string> {
  return copyToNewPath(services, services.photoFiles.getUri(photoPath), 'entry');
}

/** Never rejects: the next launch removes photos that no record references. */
export async function discardPhotos(services: Services, photoPaths: readonly string[]) {
  for (const photoPath of photoPaths) await ignoreFailure(services.photoFiles.remove(photoPath));
}
