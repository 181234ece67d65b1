import { createStore } from 'zustand/vanilla';

import { DEFAULT_QUERY, queryCatalog, type CatalogQuery } from '../domain/catalogQuery';
import type { Entry } from '../domain/entry';
import { createIndexedList } from '../domain/nameIndex';

/** The Catalog's filters. Each new `query` object scrolls its list to the top. */
export interface CatalogQueryState {
  query: CatalogQuery;
  updateQuery(fields: Partial<CatalogQuery>): void;
  /** Keeps the sort order. */
  clearFilters(): void;
  /** Clears the filters if they would hide a newly added `entry`. */
  revealEntry(entry: Entry): void;
}

export function createCatalogQueryStore() {
  return createStore<CatalogQueryState>()((set, get) => ({
    query: DEFAULT_QUERY,
    updateQuery: (fields) => set({ query: { ...get().query, ...fields } }),
    clearFilters: () => set({ query: { ...DEFAULT_QUERY, sortOrder: get().query.sortOrder } }),
    revealEntry(entry) {
      const isShown = queryCatalog(createIndexedList([entry]), get().query).length > 0;
      if (isShown) get().updateQuery({});
      else get().clearFilters();
    },
  }));
}
