import { useState } from 'react';
import { View } from 'react-native';

import logo from '../../assets/logo.png';
import { CATEGORY_ILLUSTRATIONS } from '../../constants/illustrations';
import { CATEGORY_LABELS } from '../../constants/labels';
import type { Category, Entry } from '../../domain/entry';
import { countOpinions, countOpinionsByCategory } from '../../domain/statistics';
import { formatOpinionCounts } from '../../utils/format';
import { TextButton } from '../buttons/TextButton';
import { Touchable } from '../buttons/Touchable';
import { SplitBar } from '../indicators/SplitBar';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../theme/AppText';
import { Illustration } from '../theme/Illustration';

const getCategoryLabel = (category: Category | null) =>
  category === null ? 'All categories' : CATEGORY_LABELS[category];

interface CategoryFilterProps {
  /** The entries that the bars count. */
  entries: readonly Entry[];
  value: Category | null;
  onChange: (category: Category | null) => void;
}

function CategoryOptions({ entries, value, onChange }: CategoryFilterProps) {
  const options = [
    { category: null, ...countOpinions(entries) },
    ...countOpinionsByCategory(entries),
  ];
  return (
    <View role="radiogroup" aria-label="Category" className="-mx-2">
      {options.map(({ category, ...counts }) => {
        const label = getCategoryLabel(category);
        const isSelected = category === value;
        const stateClass = isSelected
          ? 'border-accent bg-surface-raised'
          : 'border-transparent bg-transparent';
        return (
          <Touchable
            key={label}
            label={`${label}, ${formatOpinionCounts(counts)}`}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            className={`flex-row items-center gap-3 rounded-input border-card px-2.5 pb-2.5 pt-2 ${stateClass}`}
          >
            <Illustration source={category ? CATEGORY_ILLUSTRATIONS[category] : logo} size={34} />
            <View className="flex-1 gap-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                <AppText isBold>{label}</AppText>
                <AppText size="small" color="textMuted">
                  {formatOpinionCounts(counts)}
                </AppText>
              </View>
              <SplitBar {...counts} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Shows the active category and opens the sheet that changes it. */
export function CategoryFilter({ entries, value, onChange }: CategoryFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        opensSheet
        size="caption"
        label={getCategoryLabel(value)}
        accessibilityLabel={`Category: ${getCategoryLabel(value)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Categories" onClose={() => setIsOpen(false)}>
          <CategoryOptions
            entries={entries}
            value={value}
            onChange={(category) => {
              setIsOpen(false);
              onChange(category);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
