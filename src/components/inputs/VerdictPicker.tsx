import { View } from 'react-native';

import { RATING_LABELS, VERDICT_APPEARANCES } from '../../constants/labels';
import { RATINGS, type Rating, type Verdict } from '../../domain/entry';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';

const SELECTED_CLASSES: Record<Rating, string> = {
  like: 'border-primary bg-primary',
  dislike: 'border-danger bg-danger',
  skip: 'border-text-muted bg-text-muted',
};

interface VerdictPickerProps {
  value: Verdict;
  onChange: (rating: Rating) => void;
}

export function VerdictPicker({ value, onChange }: VerdictPickerProps) {
  return (
    <View role="radiogroup" aria-label="Verdict" className="flex-row flex-wrap gap-2">
      {RATINGS.map((rating) => {
        const isSelected = rating === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        const stateClass = isSelected
          ? SELECTED_CLASSES[rating]
          : 'border-border bg-surface-raised';
        return (
          <Touchable
            key={rating}
            label={RATING_LABELS[rating]}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(rating)}
            className={`min-h-[52px] min-w-[29%] grow flex-row items-center justify-center gap-1.5 rounded-full border-card px-2 ${stateClass}`}
          >
            <Icon name={VERDICT_APPEARANCES[rating].icon} size={18} color={color} />
            <AppText isBold color={color}>
              {RATING_LABELS[rating]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
