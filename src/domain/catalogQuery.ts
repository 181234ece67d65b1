import type { Category, Entry, Names, Verdict } from './entry';
import { getNameOrder, listSearchKeys, type IndexedList } from './nameIndex';
import { createSearchPredicate } from './searchKeys';

export type EntryFilter = 'all' | Verdict | 'private';
export type SortOrder = 'newest' | 'name';

export interface CatalogQuery {
  filter: EntryFilter;
  category: Category | null;
  searchText: string;
  sortOrder: SortOrder;
}

export const DEFAULT_QUERY: CatalogQuery = {
  filter: 'all',
  category: null,
  searchText: '',
  sortOrder: 'newest',
};

/** Returns the items that match `searchText`, in list order unless `sortOrder` is "name". */
export function searchList<Item extends Names & { id: string }>(
  list: IndexedList<Item>,
  searchText: string,
  sortOrder: SortOrder = 'newest',
): readonly Item[] {
  const { items } = list;
  const matchesSearch = createSearchPredicate(searchText);
  const searchKeys = matchesSearch ? listSearchKeys(list) : [];
  if (sortOrder === 'newest') {
    return matchesSearch ? items.filter((_, index) => matchesSearch(searchKeys[index]!)) : items;
  }
  const nameOrder = getNameOrder(list);
  const indexes = matchesSearch
    ? nameOrder.filter((index) => matchesSearch(searchKeys[index]!))
    : nameOrder;
  return indexes.map((index) => items[index]!);
}

export function queryCatalog(catalog: IndexedList<Entry>, query: CatalogQuery): readonly Entry[] {
  const { filter, category } = query;
  let entries = searchList(catalog, query.searchText, query.sortOrder);
  if (filter === 'private') entries = entries.filter((entry) => entry.isPrivate);
  else if (filter !== 'all') entries = entries.filter((entry) => entry.verdict === filter);
  if (category !== null) entries = entries.filter((entry) => entry.category === category);
  return entries;
}
