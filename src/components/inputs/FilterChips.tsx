import { ScrollView, View } from 'react-native';

import { FILTER_LABELS } from '../../constants/labels';
import { SCREEN_MARGIN } from '../../constants/layout';
import type { EntryFilter } from '../../domain/catalogQuery';
import { Chip } from '../buttons/Chip';

interface FilterChipsProps {
  filters: readonly EntryFilter[];
  value: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function FilterChips({ filters, value, onChange }: FilterChipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN }}
    >
      <View role="radiogroup" aria-label="Filter" className="flex-row gap-2 px-gutter py-1">
        {filters.map((filter) => (
          <Chip
            key={filter}
            label={FILTER_LABELS[filter]}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
