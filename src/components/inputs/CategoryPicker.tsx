import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../constants/labels';
import { CATEGORIES, type Category } from '../../domain/entry';
import { Chip } from '../buttons/Chip';

interface CategoryPickerProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  return (
    <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-2">
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
          className="min-w-[31%] grow"
        />
      ))}
    </View>
  );
}
