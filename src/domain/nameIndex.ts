import { findLowerBound, insertAt, removeAt } from './arrays';
import type { Names } from './entry';
import { createMatchKey } from './matchKey';
import { getSearchKeys, type SearchKeys } from './searchKeys';
import { compareText } from './text';

type NamedItem = Names & { id: string };

/**
 * Lookup tables for a list, addressed by list index and each built on first use. They depend only
 * on ids, names and order, so one index serves every version of a list that differs in other fields.
 */
export interface NameIndex {
  matchKeys?: readonly string[];
  searchKeys?: readonly SearchKeys[];
  nameOrder?: readonly number[];
}

export interface IndexedList<Item extends NamedItem = NamedItem> {
  items: readonly Item[];
  nameIndex: NameIndex;
}

export function createIndexedList<Item extends NamedItem>(
  items: readonly Item[],
): IndexedList<Item> {
  return { items, nameIndex: {} };
}

export function listMatchKeys({ items, nameIndex }: IndexedList): readonly string[] {
  return (nameIndex.matchKeys ??= items.map(createMatchKey));
}

export function listSearchKeys({ items, nameIndex }: IndexedList): readonly SearchKeys[] {
  return (nameIndex.searchKeys ??= items.map(getSearchKeys));
}

/** NUL sorts before every character of a name, so the id only breaks ties. */
function createOrderKey(item: NamedItem): string {
  return `${getSearchKeys(item).sortKey}\0${item.id}`;
}

/** List indexes sorted by the first displayed name, then by id. */
export function getNameOrder({ items, nameIndex }: IndexedList): readonly number[] {
  return (nameIndex.nameOrder ??= items
    .map((item, index) => ({ key: createOrderKey(item), index }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ index }) => index));
}

/** For each of `matchKeys`, the items that have it, in list order. One pass over the list. */
export function findItemsByMatchKeys<Item extends NamedItem>(
  list: IndexedList<Item>,
  matchKeys: readonly string[],
): (readonly Item[])[] {
  const itemsByMatchKey = new Map<string, Item[]>();
  matchKeys.forEach((matchKey) => itemsByMatchKey.set(matchKey, []));
  listMatchKeys(list).forEach((matchKey, index) =>
    itemsByMatchKey.get(matchKey)?.push(list.items[index]!),
  );
  return matchKeys.map((matchKey) => itemsByMatchKey.get(matchKey)!);
}

/** Inserts `item` at `index` and carries the tables over, which is far cheaper than a rebuild. */
export function insertItem<Item extends NamedItem>(
  list: IndexedList<Item>,
  index: number,
  item: Item,
): IndexedList<Item> {
  const { matchKeys, searchKeys, nameOrder } = list.nameIndex;
  const nameIndex: NameIndex = {
    matchKeys: matchKeys && insertAt(matchKeys, index, createMatchKey(item)),
    searchKeys: searchKeys && insertAt(searchKeys, index, getSearchKeys(item)),
  };
  if (nameOrder) {
    const orderKey = createOrderKey(item);
    const rank = findLowerBound(
      nameOrder,
      (other) => createOrderKey(list.items[other]!) < orderKey,
    );
    const shiftedOrder = nameOrder.map((other) => (other < index ? other : other + 1));
    nameIndex.nameOrder = insertAt(shiftedOrder, rank, index);
  }
  return { items: insertAt(list.items, index, item), nameIndex };
}

/** The counterpart of `insertItem`. */
export function removeItem<Item extends NamedItem>(
  list: IndexedList<Item>,
  index: number,
): IndexedList<Item> {
  const { matchKeys, searchKeys, nameOrder } = list.nameIndex;
  const remainingOrder = nameOrder && removeAt(nameOrder, nameOrder.indexOf(index));
  return {
    items: removeAt(list.items, index),
    nameIndex: {
      matchKeys: matchKeys && removeAt(matchKeys, index),
      searchKeys: searchKeys && removeAt(searchKeys, index),
      nameOrder: remainingOrder?.map((other) => (other < index ? other : other - 1)),
    },
  };
}
