import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { PillButton } from '../../components/buttons/PillButton';
import { RoundButton } from '../../components/buttons/RoundButton';
import { TextButton } from '../../components/buttons/TextButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StateMessage } from '../../components/layout/StateMessage';
import { EntryRow } from '../../components/lists/EntryRow';
import { ItemList } from '../../components/lists/ItemList';
import { NoMatches } from '../../components/lists/NoMatches';
import { useCatalogQuerySelector, useCatalogSelector, useServices } from '../../context/AppContext';
import { DEFAULT_QUERY, queryCatalog } from '../../domain/catalogQuery';
import type { Entry } from '../../domain/entry';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import type { TabProps } from '../../navigation/routes';
import { formatNumber } from '../../utils/format';
import { BatchActionBar } from './BatchActionBar';
import { CatalogControls } from './CatalogControls';
import { CatalogSummary } from './CatalogSummary';
import { useBatchSelection } from './useBatchSelection';

export function CatalogScreen({ navigation }: TabProps<'Catalog'>) {
  const { haptics } = useServices();
  const getPhotoUri = useGetPhotoUri();
  const catalog = useCatalogSelector((state) => state.catalog);
  const { query, updateQuery } = useCatalogQuerySelector((state) => state);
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
    return (
      <Screen hasTabBar header={<ScreenHeader title="Catalog" />}>
        <CatalogSummary {...catalog.counts} />
        <StateMessage
          illustration="empty"
          title="No entries yet"
          message="A dish, a film, a tiny moment. Add the first thing you like or can't stand."
        >
          <PillButton icon="add" label="Add" onPress={() => navigation.navigate('EntryForm')} />
        </StateMessage>
      </Screen>
    );
  }

  const header = selectedIds ? (
    <ScreenHeader
      title={`${formatNumber(selectedIds.size)} selected`}
      onClose={batch.exitBatchMode}
    >
      {selectedIds.size > 0 && selectedIds.size === visibleEntries.length ? (
        <TextButton label="Select none" onPress={batch.selectNone} />
      ) : (
        <TextButton label="Select all" onPress={batch.selectAll} />
      )}
    </ScreenHeader>
  ) : (
    <ScreenHeader title="Catalog">
      <RoundButton
        label="Select entries"
        icon="checkmark-done"
        onPress={() => {
          haptics.playImpact();
          batch.selectNone();
        }}
      />
    </ScreenHeader>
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
          <NoMatches
            onReset={() => updateQuery({ ...DEFAULT_QUERY, sortOrder: query.sortOrder })}
          />
        }
      />
    </Screen>
  );
}
