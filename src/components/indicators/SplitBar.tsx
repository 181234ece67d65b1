import { View } from 'react-native';

import type { OpinionCounts } from '../../domain/statistics';

/** Decorative: the counts always appear as text beside it. */
export function SplitBar({ likeCount, dislikeCount }: OpinionCounts) {
  return (
    <View aria-hidden className="h-2 flex-row gap-[3px]">
      {likeCount > 0 && (
        <View className="min-w-2 rounded-full bg-accent" style={{ flex: likeCount }} />
      )}
      {dislikeCount > 0 && (
        <View className="min-w-2 rounded-full bg-dislike-accent" style={{ flex: dislikeCount }} />
      )}
      {likeCount + dislikeCount === 0 && <View className="flex-1 rounded-full bg-skip-fill" />}
    </View>
  );
}
