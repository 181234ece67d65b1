import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../utils/format';
import { ProgressBar } from '../indicators/ProgressBar';
import { AppText } from '../theme/AppText';

interface RatingProgressProps {
  remainingCount: number;
  totalCount: number;
}

/** The position in a card flow. The children appear at its left. */
export function RatingProgress({
  remainingCount,
  totalCount,
  children,
}: PropsWithChildren<RatingProgressProps>) {
  const completedCount = totalCount - remainingCount;
  const position = Math.min(completedCount + 1, totalCount);
  return (
    <View className="gap-1.5">
      <View className="min-h-7 flex-row items-center gap-3">
        <View className="flex-1 items-start">{children}</View>
        <AppText isCompact size="caption" color="textMuted">
          {`${formatNumber(position)} of ${formatNumber(totalCount)}`}
        </AppText>
      </View>
      <ProgressBar label="Cards rated" value={completedCount} max={totalCount} />
    </View>
  );
}
