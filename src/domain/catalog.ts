import { findLowerBound } from './arrays';
import type { Entry } from './entry';
import { createIndexedList, insertItem, removeItem, type IndexedList } from './nameIndex';
import { adjustOpinionCounts, countOpinions, type OpinionCounts } from './statistics';

/** Above this many insertions or removals, rebuilding costs less than one copy for each. */
const MAX_INCREMENTAL_CHANGE_COUNT = 20;

/** The owner's entries, newest first. Every change returns a new catalog. */
export interface Catalog extends IndexedList<Entry> {
  counts: OpinionCounts;
  /**
   * Locates an entry for a binary search. `createdAt` never changes, so the versions of a catalog
   * share this map and only add to it; an id in it is not necessarily in `items`.
   */
  createdAtById: Map<string, string>;
}

type SortFields = Pick<Entry, 'id' | 'createdAt'>;

function compareNewestFirst(first: SortFields, second: SortFields): number {
  if (first.createdAt !== second.createdAt) return first.createdAt > second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : Number(first.id > second.id);
}

function findSortedIndex(entries: readonly Entry[], target: SortFields): number {
  return findLowerBound(entries, (entry) => compareNewestFirst(entry, target) < 0);
}

export function createCatalog(entries: readonly Entry[]): Catalog {
  const createdAtById = new Map<string, string>();
  entries.forEach((entry) => createdAtById.set(entry.id, entry.createdAt));
  const items = entries.slice().sort(compareNewestFirst);
  return { ...createIndexedList(items), counts: countOpinions(entries), createdAtById };
}

export function findEntry(catalog: Catalog, id: string): Entry | undefined {
  const createdAt = catalog.createdAtById.get(id);
  if (createdAt === undefined) return undefined;
  const entry = catalog.items[findSortedIndex(catalog.items, { id, createdAt })];
  return entry?.id === id ? entry : undefined;
}

/** `removedEntries` must be in the catalog, and `addedEntries` must not be once those are gone. */
function spliceEntries(
  catalog: Catalog,
  removedEntries: readonly Entry[],
  addedEntries: readonly Entry[],
): Catalog {
  if (removedEntries.length + addedEntries.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    const removedIds = new Set(removedEntries.map(({ id }) => id));
    return createCatalog([
      ...addedEntries,
      ...catalog.items.filter(({ id }) => !removedIds.has(id)),
    ]);
  }
  let list: IndexedList<Entry> = catalog;
  for (const entry of removedEntries) list = removeItem(list, findSortedIndex(list.items, entry));
  for (const entry of addedEntries) {
    catalog.createdAtById.set(entry.id, entry.createdAt);
    list = insertItem(list, findSortedIndex(list.items, entry), entry);
  }
  const counts = adjustOpinionCounts(catalog.counts, removedEntries, addedEntries);
  return { ...catalog, ...list, counts };
}

function findEntries(catalog: Catalog, ids: readonly string[]): Entry[] {
  return ids.map((id) => findEntry(catalog, id)).filter((entry) => entry !== undefined);
}

/** Replaces the entries whose ids exist and inserts the others. The ids must be distinct. */
export function upsertEntries(catalog: Catalog, entries: readonly Entry[]): Catalog {
  const replacedEntries = findEntries(
    catalog,
    entries.map(({ id }) => id),
  );
  const keepsNameIndex =
    replacedEntries.length === entries.length &&
    replacedEntries.every(
      ({ nameEn, nameZh }, index) =>
        nameEn === entries[index]!.nameEn && nameZh === entries[index]!.nameZh,
    );
  if (!keepsNameIndex) return spliceEntries(catalog, replacedEntries, entries);

  const items = catalog.items.slice();
  for (const entry of entries) items[findSortedIndex(items, entry)] = entry;
  return {
    ...catalog,
    items,
    counts: adjustOpinionCounts(catalog.counts, replacedEntries, entries),
  };
}

export function removeEntries(catalog: Catalog, entryIds: readonly string[]): Catalog {
  return spliceEntries(catalog, findEntries(catalog, entryIds), []);
}
