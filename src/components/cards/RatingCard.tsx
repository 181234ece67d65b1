import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getPrimaryName, type Opinion, type Rating, type Subject } from '../../domain/entry';
import { AppText } from '../theme/AppText';
import { RatingCardFace } from './RatingCardFace';

export const CARD_EXIT_DURATION_MS = 260;
const SWIPE_DISTANCE = 100;
const STAMP_FADE_DISTANCE = 70;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const WAITING_TILT_DEGREES = -3;

function Stamp({ opinion, offsetX }: { opinion: Opinion; offsetX: SharedValue<number> }) {
  const isLike = opinion === 'like';
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, Math.min(1, ((isLike ? 1 : -1) * offsetX.get()) / STAMP_FADE_DISTANCE)),
    transform: [{ rotate: isLike ? '-12deg' : '12deg' }],
  }));
  const position = { position: 'absolute', top: 32, [isLike ? 'left' : 'right']: 28 } as const;
  const borderClass = isLike ? 'border-like-text' : 'border-dislike-text';
  return (
    <Animated.View aria-hidden style={[position, style]}>
      <View className={`rounded-input border-dialog bg-surface-raised px-3 py-1 ${borderClass}`}>
        <AppText isBold isCompact size="heading" color={isLike ? 'likeText' : 'dislikeText'}>
          {opinion.toUpperCase()}
        </AppText>
      </View>
    </Animated.View>
  );
}

interface RatingCardProps {
  subject: Subject;
  photoUri: string | undefined;
  /** A rating makes the card leave in that rating's direction. */
  phase: 'waiting' | 'active' | Rating;
  isSwipeEnabled: boolean;
  onSwipe: (opinion: Opinion) => void;
}

export function RatingCard({ subject, photoUri, phase, isSwipeEnabled, onSwipe }: RatingCardProps) {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const skipProgress = useSharedValue(0);
  const restingTilt = useSharedValue(phase === 'waiting' ? WAITING_TILT_DEGREES : 0);

  useEffect(() => {
    const timing = { duration: CARD_EXIT_DURATION_MS };
    const direction = Number(phase === 'like') - Number(phase === 'dislike');
    offsetX.set(withTiming(direction * width * 1.3, timing));
    skipProgress.set(withTiming(phase === 'skip' ? 1 : 0, timing));
    restingTilt.set(withTiming(phase === 'waiting' ? WAITING_TILT_DEGREES : 0, timing));
  }, [phase, width, offsetX, skipProgress, restingTilt]);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${getPrimaryName(subject)}`)
    .enabled(isSwipeEnabled)
    .activeOffsetX([-10, 10])
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * FLICK_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance > 0 ? 'like' : 'dislike');
      } else {
        offsetX.set(withTiming(0));
      }
    });

  const motionStyle = useAnimatedStyle(() => ({
    opacity: 1 - skipProgress.get(),
    transform: [
      { translateX: offsetX.get() },
      { translateY: skipProgress.get() * -120 },
      { rotate: `${restingTilt.get() + offsetX.get() / 22}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        aria-hidden={phase !== 'active'}
        style={[StyleSheet.absoluteFill, motionStyle]}
      >
        <RatingCardFace subject={subject} photoUri={photoUri} />
        <Stamp opinion="like" offsetX={offsetX} />
        <Stamp opinion="dislike" offsetX={offsetX} />
      </Animated.View>
    </GestureDetector>
  );
}
