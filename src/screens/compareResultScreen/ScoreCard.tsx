import { View } from 'react-native';

import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { ScoreRing } from '../../components/indicators/ScoreRing';
import { AppText } from '../../components/theme/AppText';
import { CATEGORY_LABELS } from '../../constants/labels';
import {
  computeCategoryAgreements,
  getScoreHeading,
  type CategoryAgreement,
  type Compatibility,
} from '../../domain/compatibility';
import { formatNumber } from '../../utils/format';

function CategoryRow({ category, agreementCount, comparableCount }: CategoryAgreement) {
  const label = CATEGORY_LABELS[category];
  const countText = `${formatNumber(agreementCount)} of ${formatNumber(comparableCount)}`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: you agree on ${countText}`}
      className="flex-row items-center gap-2.5"
    >
      <AppText isBold isCompact size="caption" className="min-w-16">
        {label}
      </AppText>
      <View className="flex-1">
        <ProgressBar label={`${label} agreement`} value={agreementCount} max={comparableCount} />
      </View>
      <AppText isCompact size="caption" color="textMuted" className="min-w-16 text-right">
        {countText}
      </AppText>
    </View>
  );
}

interface ScoreCardProps {
  compatibility: Compatibility;
  score: number;
  friendLabel: string;
}

export function ScoreCard({ compatibility, score, friendLabel }: ScoreCardProps) {
  const { agreementCount, comparableCount } = compatibility;
  return (
    <Card isSummary className="gap-3 p-4">
      <View className="w-full max-w-[290px] flex-row items-center justify-between self-center">
        <Avatar label="You" text="You" />
        <ScoreRing isLarge score={score} />
        <Avatar label={friendLabel} />
      </View>
      <View>
        <AppText isBold role="heading" size="heading" className="text-center">
          {getScoreHeading(score)}
        </AppText>
        <AppText size="caption" color="textMuted" className="text-center">
          {`You agree on ${formatNumber(agreementCount)} of ${formatNumber(comparableCount)} comparable items`}
        </AppText>
      </View>
      <View className="gap-1">
        {computeCategoryAgreements(compatibility).map((agreement) => (
          <CategoryRow key={agreement.category} {...agreement} />
        ))}
      </View>
    </Card>
  );
}
