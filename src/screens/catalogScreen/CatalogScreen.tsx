import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { PillButton } from '../../components/buttons/PillButton';
import { Screen } from '../../components/layout/Screen';
import { EntryRow } from '../../components/lists/EntryRow';
import { ItemList } from '../../components/lists/ItemList';
import { NoMatches } from '../../components/lists/NoMatches';
import { useCatalogQuerySelector, useCatalogSelector, useServices } from '../../context/AppContext';
import { queryCatalog } from '../../domain/catalogQuery';
import type { Entry } from '../../domain/entry';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import type { TabProps } from '../../navigation/routes';
import { BatchActionBar } from './BatchActionBar';
import { CatalogControls } from './CatalogControls';
import { CatalogHeader } from './CatalogHeader';
import { CatalogSummary } from './CatalogSummary';
import { EmptyCatalog } from './EmptyCatalog';
import { useBatchSelection } from './useBatchSelection';

export function CatalogScreen({ navigation }: TabProps<'Catalog'>) {
  const { haptics } = useServices();
  const getPhotoUri = useGetPhotoUri();
  const catalog = useCatalogSelector((state) => state.catalog);
  const { query, updateQuery, clearFilters } = useCatalogQuerySelector((state) => state);
  const visibleEntries = useMemo(() => queryCatalog(catalog, query), [catalog, query]);
  const { selectedIds, toggleEntry, ...batch } = useBatchSelection(visibleEntries);
  const isBatchMode = selectedIds !== null;
  const listRef = useRef<FlashListRef<Entry>>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isBatchMode ? 'none' : 'flex' } });
  }, [isBatchMode, navigation]);

  const openEntry = useCallback(
    (entryId: string) => navigation.navigate('EntryDetail', { entryId }),
    [navigation],
  );
  const startBatchWithEntry = useCallback(
    (entryId: string) => {
      haptics.playImpact();
      toggleEntry(entryId);
    },
    [haptics, toggleEntry],
  );
  const renderEntry = useCallback(
    ({ item }: { item: Entry }) => (
      <EntryRow
        entry={item}
        photoUri={getPhotoUri(item)}
        isSelected={selectedIds?.has(item.id)}
        onPress={selectedIds ? toggleEntry : openEntry}
        onLongPress={startBatchWithEntry}
      />
    ),
    [getPhotoUri, openEntry, selectedIds, startBatchWithEntry, toggleEntry],
  );

  if (catalog.items.length === 0 && !isBatchMode) {
    return <EmptyCatalog onAdd={() => navigation.navigate('EntryForm')} />;
  }

  const header = (
    <CatalogHeader
      selectedCount={selectedIds?.size}
      visibleCount={visibleEntries.length}
      batch={batch}
    />
  );

  return (
    <Screen
      hasTabBar
      hasList
      header={header}
      bottomBar={
        selectedIds && <BatchActionBar selectedIds={selectedIds} onExit={batch.exitBatchMode} />
      }
    >
      <ItemList
        ref={listRef}
        data={visibleEntries}
        renderItem={renderEntry}
        scrollResetKey={query}
        ListHeaderComponent={
          <>
            <CatalogSummary {...catalog.counts} />
            <CatalogControls
              entries={catalog.items}
              visibleCount={visibleEntries.length}
              query={query}
              onChange={updateQuery}
            />
          </>
        }
        ListEmptyComponent={
          <NoMatches onReset={clearFilters}>
            {query.searchText.trim() !== '' && !isBatchMode && (
              <PillButton
                isSmall
                icon="add"
                label="Add it"
                onPress={() => navigation.navigate('EntryForm', { name: query.searchText })}
              />
            )}
          </NoMatches>
        }
      />
    </Screen>
  );
}
