import { View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { StateMessage } from '../../components/layout/StateMessage';
import { MIN_COMPARABLE_COUNT, getScoreHeading } from '../../domain/compatibility';
import { formatCount } from '../../utils/format';

interface NoScoreCardProps {
  comparableCount: number;
  unratedCount: number;
  itemCount: number;
  friendLabel: string;
  onRate: () => void;
}

function describeNextStep({
  comparableCount,
  unratedCount,
  itemCount,
  friendLabel,
}: NoScoreCardProps) {
  const missingCount = MIN_COMPARABLE_COUNT - comparableCount;
  if (unratedCount >= missingCount) {
    return `Rate ${missingCount} more of ${friendLabel}'s picks to get a score.`;
  }
  const advice =
    itemCount < MIN_COMPARABLE_COUNT
      ? `ask ${friendLabel} for a longer catalog`
      : 'rate some of the items you skipped';
  return `A score needs ${missingCount} more, so ${advice}.`;
}

export function NoScoreCard(props: NoScoreCardProps) {
  const { comparableCount, unratedCount, friendLabel, onRate } = props;
  return (
    <Card isSummary className="px-4">
      <StateMessage
        isSmall
        illustration="empty"
        title={getScoreHeading(null)}
        message={`You have ${formatCount(comparableCount, 'comparable item')}. ${describeNextStep(props)}`}
      >
        <View aria-hidden className="flex-row justify-center gap-1.5 pb-3">
          {Array.from({ length: MIN_COMPARABLE_COUNT }, (_, index) => (
            <View
              key={index}
              className={`h-2 w-9 rounded-full ${index < comparableCount ? 'bg-accent' : 'bg-track'}`}
            />
          ))}
        </View>
        {unratedCount > 0 && <PillButton label={`Rate ${friendLabel}'s picks`} onPress={onRate} />}
      </StateMessage>
    </Card>
  );
}
