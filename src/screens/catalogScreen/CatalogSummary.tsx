import { View } from 'react-native';

import { Card } from '../../components/cards/Card';
import { SplitBar } from '../../components/indicators/SplitBar';
import { AppText } from '../../components/theme/AppText';
import type { ColorName } from '../../constants/colors';
import type { OpinionCounts } from '../../domain/statistics';
import { formatNumber } from '../../utils/format';

function Statistic({ count, label, color }: { count: number; label: string; color: ColorName }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(count)}`}
      className="flex-row items-baseline gap-1.5"
    >
      <AppText isBold size="heading" color={color}>
        {formatNumber(count)}
      </AppText>
      <AppText size="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function CatalogSummary({ likeCount, dislikeCount }: OpinionCounts) {
  return (
    <Card isSummary className="gap-2 px-4 pb-3.5 pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Statistic count={likeCount} label="Likes" color="likeText" />
        <Statistic count={dislikeCount} label="Dislikes" color="dislikeText" />
        <Statistic count={likeCount + dislikeCount} label="Rated" color="textPrimary" />
      </View>
      <SplitBar likeCount={likeCount} dislikeCount={dislikeCount} />
    </Card>
  );
}
