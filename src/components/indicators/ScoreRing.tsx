import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/useTheme';
import { Ring } from './Ring';

export function ScoreRing({ score, isLarge = false }: { score: number; isLarge?: boolean }) {
  const { colors } = useTheme();
  const largeTextSize = score === 100 ? 'title' : 'display';
  return (
    <Ring percentage={score} size={isLarge ? 144 : 58} colors={colors} isAnimated={isLarge}>
      <AppText isBold allowFontScaling={false} size={isLarge ? largeTextSize : 'caption'}>
        {`${score}%`}
      </AppText>
    </Ring>
  );
}
