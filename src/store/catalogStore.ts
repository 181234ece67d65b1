import { createStore } from 'zustand/vanilla';

import { createCatalog, findEntry, type Catalog } from '../domain/catalog';
import { applyCatalogChange, type CatalogChange } from '../domain/catalogChange';
import { assignExistingEntries, createMergeChange, type MergeItem } from '../domain/catalogMerge';
import type { Entry, EntryFields } from '../domain/entry';
import { discardPhotos } from '../services/storage/photos';
import { copyMergePhotos } from '../services/transfer/copyMergePhotos';
import type { TaskControl } from '../services/transfer/task';
import { createOptimisticCommit } from './optimisticState';
import type { StoreDependencies } from './storeDependencies';

export interface SavedChange {
  undo(): Promise<SavedChange | null>;
}

/** Each action resolves to null when its write failed and the change was rolled back. */
export interface CatalogState {
  catalog: Catalog;
  /** Creates the entry, or updates it when `entryId` exists. */
  saveEntry(entryId: string, fields: EntryFields): Promise<SavedChange | null>;
  updateEntries(ids: readonly string[], fields: Partial<EntryFields>): Promise<SavedChange | null>;
  deleteEntries(ids: readonly string[]): Promise<SavedChange | null>;
  /** Copies a friend's items into the catalog. Also resolves to null when cancelled. */
  mergeItems(items: readonly MergeItem[], task?: TaskControl): Promise<SavedChange | null>;
}

export function createCatalogStore(
  { services, repository, writeQueue }: StoreDependencies,
  entries: readonly Entry[],
) {
  return createStore<CatalogState>()((set, get) => {
    const initialCatalog = createCatalog(entries);
    const commitMutation = createOptimisticCommit(initialCatalog, writeQueue, (catalog) =>
      set({ catalog }),
    );

    async function commitChange(change: CatalogChange): Promise<SavedChange | null> {
      let inverse: CatalogChange = {};
      const isSaved = await commitMutation((catalog) => {
        const applied = applyCatalogChange(catalog, change);
        return {
          state: applied.catalog,
          async persist() {
            const { writtenEntries, removedIds } = applied;
            if (writtenEntries.length > 0) await repository.writeEntries(writtenEntries);
            if (removedIds.length > 0) await repository.removeEntries(removedIds);
            await discardPhotos(services, applied.releasedPhotoPaths);
            inverse = applied.inverse;
          },
        };
      });
      return isSaved ? { undo: () => commitChange(inverse) } : null;
    }

    return {
      catalog: initialCatalog,

      saveEntry(id, fields) {
        if (findEntry(get().catalog, id)) return get().updateEntries([id], fields);
        const createdAt = new Date().toISOString();
        return commitChange({
          additions: [{ ...fields, id, source: 'user', createdAt, updatedAt: createdAt }],
        });
      },

      updateEntries(ids, fields) {
        const updatedAt = new Date().toISOString();
        return commitChange({ patches: ids.map((id) => ({ id, fields, updatedAt })) });
      },

      deleteEntries: (removedIds) => commitChange({ removedIds }),

      async mergeItems(items, task) {
        const existingEntries = assignExistingEntries(get().catalog, items);
        // In the queue, the copies precede a deletion of the friend that follows at once.
        const copiedItems = await writeQueue.enqueueTask(() =>
          copyMergePhotos(services, items, existingEntries, task),
        );
        if (copiedItems === null) return null;
        const timestamp = new Date().toISOString();
        return commitChange(
          createMergeChange(copiedItems, existingEntries, timestamp, services.system.createUuid),
        );
      },
    };
  });
}
