import type { Names } from './entry';
import { createMatchKey } from './matchKey';
import { getSearchKeys, type SearchKeys } from './searchKeys';
import { compareText } from './text';

/**
 * Lookup tables for a list, addressed by list index and built on first use. They depend only on
 * ids, names and order, so one index serves every version of a list that differs in other fields.
 */
export interface NameIndex {
  getIndexById(): ReadonlyMap<string, number>;
  getMatchKeys(): readonly string[];
  getIndexesByMatchKey(): ReadonlyMap<string, readonly number[]>;
  getSearchKeys(): readonly SearchKeys[];
  /** List indexes sorted by the first displayed name, then by id. */
  getNameOrder(): readonly number[];
}

export interface IndexedList<Item> {
  items: readonly Item[];
  nameIndex: NameIndex;
}

type NamedItem = Names & { id: string };

function memoizeResult<Result>(computeResult: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= computeResult());
}

function groupIndexes(keys: readonly string[]): Map<string, number[]> {
  const indexesByKey = new Map<string, number[]>();
  keys.forEach((key, index) => {
    const indexes = indexesByKey.get(key);
    if (indexes) indexes.push(index);
    else indexesByKey.set(key, [index]);
  });
  return indexesByKey;
}

export function createIndexedList<Item extends NamedItem>(
  items: readonly Item[],
): IndexedList<Item> {
  const nameIndex: NameIndex = {
    getIndexById: memoizeResult(() => {
      const indexById = new Map<string, number>();
      items.forEach((item, index) => indexById.set(item.id, index));
      return indexById;
    }),
    getMatchKeys: memoizeResult(() => items.map(createMatchKey)),
    getIndexesByMatchKey: memoizeResult(() => groupIndexes(nameIndex.getMatchKeys())),
    getSearchKeys: memoizeResult(() => items.map(getSearchKeys)),
    getNameOrder: memoizeResult(() =>
      nameIndex
        .getSearchKeys()
        // NUL sorts before every character of a name, so the id only breaks ties.
        .map(({ sortKey }, index) => ({ key: `${sortKey}\0${items[index]!.id}`, index }))
        .sort((first, second) => compareText(first.key, second.key))
        .map(({ index }) => index),
    ),
  };
  return { items, nameIndex };
}

export function findItemById<Item>(list: IndexedList<Item>, id: string): Item | undefined {
  const index = list.nameIndex.getIndexById().get(id);
  return index === undefined ? undefined : list.items[index];
}

export function findItemsByMatchKey<Item>(list: IndexedList<Item>, matchKey: string): Item[] {
  const indexes = list.nameIndex.getIndexesByMatchKey().get(matchKey) ?? [];
  return indexes.map((index) => list.items[index]!);
}
