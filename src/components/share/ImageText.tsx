import { longImageColors } from '../../constants/colors';
import { BilingualText, type BilingualTextProps } from '../theme/BilingualText';
import { useImageRenderOptions } from './imageRenderContext';

interface ImageTextProps extends BilingualTextProps {
  sizePx: number;
  lineHeightPx?: number;
  color?: string;
}

/** Text on the long image, independent of the system theme and font scale. */
export function ImageText({
  sizePx,
  lineHeightPx = Math.round(sizePx * 1.36),
  color = longImageColors.textPrimary,
  style,
  ...props
}: ImageTextProps) {
  const { scale } = useImageRenderOptions();
  const metrics = { fontSize: sizePx * scale, lineHeight: lineHeightPx * scale };
  return (
    <BilingualText
      numberOfLines={1}
      {...props}
      allowFontScaling={false}
      style={[{ ...metrics, color, textAlign: 'center', maxWidth: '100%' }, style]}
    />
  );
}
