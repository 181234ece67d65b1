import type { Entry } from './entry';
import { createIndexedList, type IndexedList } from './nameIndex';
import { compareText } from './text';

/** The owner's entries, newest first. Immutable: every change returns a new catalog. */
export type Catalog = IndexedList<Entry>;

function compareNewestFirst(first: Entry, second: Entry): number {
  return compareText(second.createdAt, first.createdAt) || compareText(first.id, second.id);
}

export function createCatalog(entries: readonly Entry[]): Catalog {
  return createIndexedList([...entries].sort(compareNewestFirst));
}

/** Replaces the entries whose ids exist and inserts the others. */
export function upsertEntries(catalog: Catalog, entries: readonly Entry[]): Catalog {
  const indexById = catalog.nameIndex.getIndexById();
  const items = catalog.items.slice();
  let isIndexValid = true;
  for (const entry of entries) {
    const index = indexById.get(entry.id) ?? items.length;
    const previous = items[index];
    isIndexValid &&=
      previous !== undefined &&
      previous.nameEn === entry.nameEn &&
      previous.nameZh === entry.nameZh;
    items[index] = entry;
  }
  return isIndexValid ? { items, nameIndex: catalog.nameIndex } : createCatalog(items);
}

export function removeEntries(catalog: Catalog, entryIds: readonly string[]): Catalog {
  const removedIds = new Set(entryIds);
  return createIndexedList(catalog.items.filter((entry) => !removedIds.has(entry.id)));
}
