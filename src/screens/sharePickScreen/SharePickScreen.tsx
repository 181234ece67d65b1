import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { CategoryFilter } from '../../components/inputs/CategoryFilter';
import { FilterChips } from '../../components/inputs/FilterChips';
import { SearchField } from '../../components/inputs/SearchField';
import { Notice } from '../../components/layout/Notice';
import { EntryRow } from '../../components/lists/EntryRow';
import { NothingToShare } from '../../components/share/NothingToShare';
import { SharePicker } from '../../components/share/SharePicker';
import { useCatalogSelector } from '../../context/AppContext';
import { DEFAULT_QUERY, queryCatalog, type CatalogQuery } from '../../domain/catalogQuery';
import type { Entry } from '../../domain/entry';
import { countUnshareableEntries, selectShareableEntries } from '../../domain/shareSelection';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useShareSelection } from '../../hooks/useShareSelection';
import type { StackProps } from '../../navigation/routes';
import { formatNumber, joinParts } from '../../utils/format';

const FILTERS = ['all', 'like', 'dislike'] as const;

function describeUnshareableEntries(entries: readonly Entry[]): string | undefined {
  const { privateCount, undecidedCount } = countUnshareableEntries(entries);
  const totalCount = privateCount + undecidedCount;
  if (totalCount === 0) return undefined;
  const groups = [
    privateCount > 0 && `${formatNumber(privateCount)} private`,
    undecidedCount > 0 && `${formatNumber(undecidedCount)} skipped or unrated`,
  ];
  return `${joinParts(groups, ' and ')} ${totalCount === 1 ? 'entry stays' : 'entries stay'} out of shares.`;
}

export function SharePickScreen({ navigation }: StackProps<'SharePick'>) {
  const getPhotoUri = useGetPhotoUri();
  const catalog = useCatalogSelector((state) => state.catalog);
  const shareableEntries = useMemo(() => selectShareableEntries(catalog.items), [catalog]);
  const notice = useMemo(() => describeUnshareableEntries(catalog.items), [catalog]);
  const selection = useShareSelection(shareableEntries);
  const [query, setQuery] = useState(DEFAULT_QUERY);
  const visibleEntries = useMemo(
    () => selectShareableEntries(queryCatalog(catalog, query)),
    [catalog, query],
  );
  const updateQuery = (fields: Partial<CatalogQuery>) => setQuery({ ...query, ...fields });

  if (shareableEntries.length === 0) {
    const message = 'Shares hold the public entries you like or dislike. Rate a few and come back.';
    return <NothingToShare message={message} onClose={navigation.goBack} />;
  }

  return (
    <SharePicker
      {...selection}
      title="Pick entries"
      visibleItems={visibleEntries}
      scrollResetKey={query}
      renderRow={(entry, rowProps) => (
        <EntryRow {...rowProps} entry={entry} photoUri={getPhotoUri(entry)} />
      )}
      onResetFilters={() => setQuery(DEFAULT_QUERY)}
      onContinue={() => navigation.navigate('ShareFormat')}
      onClose={navigation.goBack}
    >
      <SearchField
        searchText={query.searchText}
        onChange={(searchText) => updateQuery({ searchText })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <FilterChips
            filters={FILTERS}
            value={query.filter}
            onChange={(filter) => updateQuery({ filter })}
          />
        </View>
        <CategoryFilter
          entries={shareableEntries}
          value={query.category}
          onChange={(category) => updateQuery({ category })}
        />
      </View>
      {notice && <Notice icon="lock-closed" message={notice} />}
    </SharePicker>
  );
}
