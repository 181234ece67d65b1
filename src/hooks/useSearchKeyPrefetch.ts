import { useEffect } from 'react';

import { useAppContext } from '../context/AppContext';
import { getSearchKeys } from '../domain/searchKeys';

const START_DELAY_MS = 600;
/** About half a frame of pinyin conversion on a phone. */
const CHUNK_SIZE = 150;

/** Converts the catalog's names to search keys after launch, so the first search does not wait. */
export function useSearchKeyPrefetch(): void {
  const { catalogStore } = useAppContext();
  useEffect(() => {
    const { items } = catalogStore.getState().catalog;
    let timer = setTimeout(() => convertChunk(0), START_DELAY_MS);

    function convertChunk(offset: number): void {
      items.slice(offset, offset + CHUNK_SIZE).forEach(getSearchKeys);
      const nextOffset = offset + CHUNK_SIZE;
      if (nextOffset < items.length) timer = setTimeout(() => convertChunk(nextOffset));
    }

    return () => clearTimeout(timer);
  }, [catalogStore]);
}
