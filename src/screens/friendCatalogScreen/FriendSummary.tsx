import { View } from 'react-native';

import { ButtonRow } from '../../components/buttons/ButtonRow';
import { PillButton } from '../../components/buttons/PillButton';
import { Avatar } from '../../components/cards/Avatar';
import { Card } from '../../components/cards/Card';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { AppText } from '../../components/theme/AppText';
import type { FriendRecord } from '../../domain/friend';
import { formatDate, formatNumber } from '../../utils/format';

interface FriendSummaryProps {
  record: FriendRecord;
  ratedCount: number;
  onRate: () => void;
  onCompare: () => void;
}

export function FriendSummary({ record, ratedCount, onRate, onCompare }: FriendSummaryProps) {
  const isFullyRated = ratedCount === record.itemCount;
  return (
    <Card isSummary className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar label={record.label} />
        <View className="flex-1 gap-2">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText isBold>
              {`${formatNumber(ratedCount)} of ${formatNumber(record.itemCount)} rated`}
            </AppText>
            <AppText size="caption" color="textMuted">
              {formatDate(record.importedAt)}
            </AppText>
          </View>
          <ProgressBar label="Items rated" value={ratedCount} max={record.itemCount} />
        </View>
      </View>
      <ButtonRow>
        <PillButton
          isSmall
          variant={isFullyRated ? 'secondary' : 'primary'}
          label="Rate"
          onPress={onRate}
          className="min-w-[45%] grow"
        />
        <PillButton
          isSmall
          variant={isFullyRated ? 'primary' : 'secondary'}
          label="Compare"
          onPress={onCompare}
          className="min-w-[45%] grow"
        />
      </ButtonRow>
    </Card>
  );
}
