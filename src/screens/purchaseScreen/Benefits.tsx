import { View } from 'react-native';

import { Card } from '../../components/cards/Card';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { MAX_FILE_ITEM_COUNT } from '../../domain/catalogFile';
import { formatNumber } from '../../utils/format';

const BENEFITS = [
  {
    icon: 'document',
    title: 'Send your catalog as a file',
    detail: `Up to ${formatNumber(MAX_FILE_ITEM_COUNT)} entries, with photos`,
  },
  { icon: 'people', title: 'Let friends compare', detail: 'They import and rate for free' },
  { icon: 'infinite', title: 'No subscription', detail: 'No account and no tracking' },
] as const;

export function Benefits() {
  return (
    <Card isSummary className="gap-4 p-4">
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} accessible className="flex-row items-center gap-3.5">
          <View className="h-touch w-touch items-center justify-center rounded-full bg-like-fill">
            <Icon name={icon} color="likeText" />
          </View>
          <View className="flex-1">
            <AppText isBold>{title}</AppText>
            <AppText size="caption" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
