import { createStore } from 'zustand/vanilla';

import { DEFAULT_QUERY, type CatalogQuery } from '../domain/catalogQuery';

/** The Catalog's filters. The Entry Form takes its default category from them. */
export interface CatalogQueryState {
  query: CatalogQuery;
  updateQuery(fields: Partial<CatalogQuery>): void;
}

export function createCatalogQueryStore() {
  return createStore<CatalogQueryState>()((set) => ({
    query: DEFAULT_QUERY,
    updateQuery: (fields) => set(({ query }) => ({ query: { ...query, ...fields } })),
  }));
}
