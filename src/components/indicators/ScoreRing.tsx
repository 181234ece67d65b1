import { AppText } from '../theme/AppText';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';
import { useTheme } from '../theme/useTheme';
import { Ring } from './Ring';

export function ScoreRing({ score, isLarge = false }: { score: number; isLarge?: boolean }) {
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();
  const largeRingSize = isSmallScreen ? 120 : 144;
  const largeTextSize = score === 100 || isSmallScreen ? 'title' : 'display';
  return (
    <Ring
      percentage={score}
      size={isLarge ? largeRingSize : 58}
      colors={colors}
      isAnimated={isLarge}
    >
      <AppText isBold allowFontScaling={false} size={isLarge ? largeTextSize : 'caption'}>
        {`${score}%`}
      </AppText>
    </Ring>
  );
}
