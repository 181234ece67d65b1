import type { MergeItem } from '../../domain/catalogMerge';
import { getPhotoPaths, type Entry } from '../../domain/entry';
import { discardPhotos, duplicatePhoto } from '../storage/photos';
import type { Services } from '../types';
import type { TaskControl } from './task';

/**
 * Returns `items` with their own copy of each photo that the catalog lacks, and no other photo.
 * Leaves no copy behind when it is cancelled, which returns null, or when it rejects.
 */
export async function copyMergePhotos(
  services: Services,
  items: readonly MergeItem[],
  existingEntries: readonly (Entry | undefined)[],
  task?: TaskControl,
): Promise<MergeItem[] | null> {
  const hasPhotos = getPhotoPaths(items).length > 0;
  const storedPaths = new Set(hasPhotos ? await services.photoFiles.listPaths() : []);
  const copiedItems: MergeItem[] = [];
  let isComplete = false;
  try {
    for (const [index, { photoPath, ...fields }] of items.entries()) {
      const copiedItem: MergeItem = fields;
      copiedItems.push(copiedItem);
      if (!photoPath || !storedPaths.has(photoPath) || existingEntries[index]?.photoPath) continue;
      task?.reportProgress(index, items.length);
      copiedItem.photoPath = await duplicatePhoto(services, photoPath);
      if (task?.signal.aborted) return null;
    }
    isComplete = true;
    return copiedItems;
  } finally {
    if (!isComplete) await discardPhotos(services, getPhotoPaths(copiedItems));
  }
}
