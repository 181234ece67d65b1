import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { View } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { FriendItemList } from '../../components/lists/FriendItemList';
import { AppText } from '../../components/theme/AppText';
import { useFriendsSelector } from '../../context/AppContext';
import { PAIR_GROUPS, computeCompatibility, type PairGroup } from '../../domain/compatibility';
import { useFriend } from '../../hooks/useFriend';
import { useGetPhotoUri } from '../../hooks/useGetPhotoUri';
import { useRateItem } from '../../hooks/useRateItem';
import type { StackProps } from '../../navigation/routes';
import { formatNumber } from '../../utils/format';
import { NoScoreCard } from './NoScoreCard';
import { ScoreCard } from './ScoreCard';

const GROUP_TEXTS: Record<PairGroup, { label: string; emptyMessage: string }> = {
  sharedLikes: { label: 'Shared likes', emptyMessage: 'Nothing you both like so far.' },
  sharedDislikes: { label: 'Shared dislikes', emptyMessage: 'Nothing you both dislike so far.' },
  disagreements: { label: 'Disagree', emptyMessage: 'Nothing to argue about so far.' },
};

export function CompareResultScreen({ navigation, route }: StackProps<'CompareResult'>) {
  const { friendId } = route.params;
  const { record, items } = useFriend(friendId);
  const getPhotoUri = useGetPhotoUri();
  const recordComparison = useFriendsSelector((state) => state.recordComparison);
  const rateItem = useRateItem(friendId);
  const compatibility = useMemo(() => computeCompatibility(items), [items]);
  const { score, comparableCount } = compatibility;
  const [group, setGroup] = useState<PairGroup>('sharedLikes');

  const storeScore = useEffectEvent(() => {
    const isStored =
      record.lastComparableCount === comparableCount && (record.lastScore ?? null) === score;
    if (!isStored) void recordComparison(friendId, compatibility);
  });
  useEffect(() => storeScore(), [score, comparableCount]);

  const summary =
    score === null ? (
      <NoScoreCard
        comparableCount={comparableCount}
        unratedCount={items.filter((item) => item.effectiveVerdict === 'unrated').length}
        itemCount={items.length}
        friendLabel={record.label}
        onRate={() => navigation.navigate('RateFriendItems', { friendId })}
      />
    ) : (
      <ScoreCard compatibility={compatibility} score={score} friendLabel={record.label} />
    );
  const segments = PAIR_GROUPS.map((value) => ({
    value,
    label: GROUP_TEXTS[value].label,
    detail: formatNumber(compatibility[value].length),
  }));

  return (
    <Screen
      hasList
      header={<ScreenHeader title={`You and ${record.label}`} onBack={navigation.goBack} />}
      footer={
        score !== null && (
          <PillButton
            icon="image"
            label="Share as image"
            onPress={() => navigation.navigate('ComparisonPick', { friendId })}
          />
        )
      }
    >
      <FriendItemList
        items={compatibility[group]}
        friendLabel={record.label}
        getPhotoUri={getPhotoUri}
        onOpenEntry={(entryId) => navigation.navigate('EntryDetail', { entryId })}
        onRate={rateItem}
        header={
          <View className="gap-3 pb-3">
            {summary}
            <SegmentedControl segments={segments} value={group} onChange={setGroup} />
          </View>
        }
        emptyState={
          <AppText color="textMuted" className="py-6 text-center">
            {GROUP_TEXTS[group].emptyMessage}
          </AppText>
        }
      />
    </Screen>
  );
}
