import { FILTER_LABELS } from '../../constants/labels';
import type { EntryFilter } from '../../domain/catalogQuery';
import { Chip } from '../buttons/Chip';
import { RadioStrip } from './RadioStrip';

interface FilterChipsProps {
  filters: readonly EntryFilter[];
  value: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function FilterChips({ filters, value, onChange }: FilterChipsProps) {
  return (
    <RadioStrip label="Filter" className="gap-2 px-gutter py-1">
      {filters.map((filter) => (
        <Chip
          key={filter}
          label={FILTER_LABELS[filter]}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </RadioStrip>
  );
}
