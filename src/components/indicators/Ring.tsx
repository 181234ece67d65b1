import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Palette } from '../../constants/colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 800;

interface RingProps {
  percentage: number;
  size: number;
  colors: Pick<Palette, 'accent' | 'track'>;
  /** Fills from zero on mount. Reanimated skips the animation under Reduce Motion. */
  isAnimated?: boolean;
}

export function Ring({
  percentage,
  size,
  colors,
  isAnimated = false,
  children,
}: PropsWithChildren<RingProps>) {
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const finalOffset = circumference * (1 - percentage / 100);
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const arc = {
    ...circle,
    stroke: colors.accent,
    strokeLinecap: 'round',
    strokeDasharray: circumference,
    transform: `rotate(-90 ${size / 2} ${size / 2})`,
  } as const;

  const offset = useSharedValue(circumference);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  useEffect(() => {
    if (isAnimated) offset.set(withTiming(finalOffset, { duration: FILL_DURATION_MS }));
  }, [finalOffset, isAnimated, offset]);

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.track} />
        {percentage > 0 && isAnimated && <AnimatedCircle {...arc} animatedProps={animatedProps} />}
        {percentage > 0 && !isAnimated && <Circle {...arc} strokeDashoffset={finalOffset} />}
      </Svg>
      {children}
    </View>
  );
}
