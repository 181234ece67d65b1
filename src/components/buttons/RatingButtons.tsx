import { View } from 'react-native';

import { RAISED_SHADOW } from '../../constants/colors';
import { RATING_LABELS, VERDICT_APPEARANCES } from '../../constants/labels';
import type { Rating } from '../../domain/entry';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { Touchable } from './Touchable';

// The order matches the swipe directions.
const BUTTONS = [
  { rating: 'dislike', circleClass: 'h-[68px] w-[68px] bg-danger' },
  { rating: 'skip', circleClass: 'h-14 w-14 bg-surface-raised' },
  { rating: 'like', circleClass: 'h-[68px] w-[68px] bg-primary' },
] as const;

interface RatingButtonsProps {
  onRate: (rating: Rating) => void;
  isDisabled: boolean;
}

export function RatingButtons({ onRate, isDisabled }: RatingButtonsProps) {
  return (
    <View className="flex-row items-end justify-center gap-7">
      {BUTTONS.map(({ rating, circleClass }) => (
        <Touchable
          key={rating}
          label={RATING_LABELS[rating]}
          disabled={isDisabled}
          onPress={() => onRate(rating)}
          className="items-center gap-1"
        >
          <View
            style={RAISED_SHADOW}
            className={`items-center justify-center rounded-full ${circleClass}`}
          >
            <Icon
              name={VERDICT_APPEARANCES[rating].icon}
              size={rating === 'skip' ? 22 : 30}
              color={rating === 'skip' ? 'textMuted' : 'onPrimary'}
            />
          </View>
          <AppText isBold isCompact size="caption">
            {RATING_LABELS[rating]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
