import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Touchable } from '../../components/buttons/Touchable';
import { Avatar } from '../../components/cards/Avatar';
import { CARD_EDGE_CLASS } from '../../components/cards/Card';
import { ScoreRing } from '../../components/indicators/ScoreRing';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import type { Catalog } from '../../domain/catalog';
import { computeCompatibility } from '../../domain/compatibility';
import { resolveFriendItems } from '../../domain/effectiveVerdict';
import type { Friend } from '../../domain/friend';
import { formatCount, formatNumber, joinParts } from '../../utils/format';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface FriendRowProps {
  friend: Friend;
  catalog: Catalog;
  onPress: () => void;
  onDelete: () => void;
}

export function FriendRow({ friend, catalog, onPress, onDelete }: FriendRowProps) {
  const { label, itemCount, lastComparableCount } = friend.record;
  const hasCompared = lastComparableCount !== undefined;
  const compatibility = useMemo(
    () => (hasCompared ? computeCompatibility(resolveFriendItems(friend, catalog)) : undefined),
    [catalog, friend, hasCompared],
  );
  const score = compatibility?.score ?? null;
  const comparableText =
    compatibility && `${formatNumber(compatibility.comparableCount)} comparable`;
  const itemCountText = formatCount(itemCount, 'item');
  const summary = joinParts([itemCountText, comparableText], ' · ');

  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);

  const renderDeleteAction = () => (
    <Touchable
      label={`Delete ${label}`}
      onPress={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      className="ml-2 w-[88px] items-center justify-center gap-1 rounded-card bg-danger"
    >
      <Icon name="trash" size={22} color="onPrimary" />
      <AppText isBold isCompact size="caption" color="onPrimary">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <View className="pb-2">
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
      >
        <View className="rounded-card bg-surface">
          <Touchable
            label={joinParts([label, summary, score !== null && `${score}% match`], ', ')}
            // The end of a swipe is not a tap.
            onPress={() => !isSwipedRef.current && onPress()}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onDelete}
            className={`min-h-[84px] flex-row items-center gap-3 rounded-card border-border px-3.5 py-2.5 ${CARD_EDGE_CLASS}`}
          >
            <Avatar label={label} />
            <View className="flex-1">
              <AppText isBold size="subheading" numberOfLines={1}>
                {label}
              </AppText>
              {/* Two texts, so that a narrow row wraps between the counts. */}
              <View className="flex-row flex-wrap gap-x-1">
                <AppText size="caption" color="textMuted">
                  {comparableText ? `${itemCountText} ·` : itemCountText}
                </AppText>
                {comparableText && (
                  <AppText size="caption" color="textMuted" className="shrink">
                    {comparableText}
                  </AppText>
                )}
              </View>
            </View>
            {score === null ? (
              <Icon name="chevron-forward" size={18} color="textMuted" />
            ) : (
              <ScoreRing score={score} />
            )}
          </Touchable>
        </View>
      </ReanimatedSwipeable>
    </View>
  );
}
