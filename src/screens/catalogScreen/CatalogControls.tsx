import { View } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { CategoryFilter } from '../../components/inputs/CategoryFilter';
import { FilterChips } from '../../components/inputs/FilterChips';
import { SearchField } from '../../components/inputs/SearchField';
import { AppText } from '../../components/theme/AppText';
import type { CatalogQuery } from '../../domain/catalogQuery';
import type { Entry } from '../../domain/entry';
import { formatEntryCount } from '../../utils/format';

const FILTERS = ['all', 'like', 'dislike', 'unrated', 'skip', 'private'] as const;

interface CatalogControlsProps {
  entries: readonly Entry[];
  visibleCount: number;
  query: CatalogQuery;
  onChange: (fields: Partial<CatalogQuery>) => void;
}

export function CatalogControls({ entries, visibleCount, query, onChange }: CatalogControlsProps) {
  const isSortedByName = query.sortOrder === 'name';
  const sortLabel = isSortedByName ? 'Name' : 'Newest';
  return (
    <View className="gap-1.5 pt-3">
      <SearchField
        searchText={query.searchText}
        onChange={(searchText) => onChange({ searchText })}
      />
      <FilterChips
        filters={FILTERS}
        value={query.filter}
        onChange={(filter) => onChange({ filter })}
      />
      <View className="-mt-1.5 flex-row flex-wrap items-center gap-x-3.5">
        <AppText size="caption" color="textMuted" className="grow">
          {formatEntryCount(visibleCount)}
        </AppText>
        <CategoryFilter
          entries={entries}
          value={query.category}
          onChange={(category) => onChange({ category })}
        />
        <TextButton
          size="caption"
          icon="swap-vertical"
          label={sortLabel}
          accessibilityLabel={`Sort: ${sortLabel}`}
          onPress={() => onChange({ sortOrder: isSortedByName ? 'newest' : 'name' })}
        />
      </View>
    </View>
  );
}
