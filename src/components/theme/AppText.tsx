import { createContext, useContext } from 'react';

import type { ColorName } from '../../constants/colors';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, type TEXT_SIZES } from '../../constants/typography';
import { BilingualText, type BilingualTextProps } from './BilingualText';
import { useTheme } from './useTheme';

export type TextSize = keyof typeof TEXT_SIZES;

// Tailwind finds a class only where it is spelled in full.
const SIZE_CLASSES: Record<TextSize, string> = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  subheading: 'text-subheading',
  body: 'text-body',
  caption: 'text-caption',
  small: 'text-small',
};

/** Makes every AppText below it compact. */
export const CompactTextContext = createContext(false);

interface AppTextProps extends BilingualTextProps {
  size?: TextSize;
  color?: ColorName;
  /** Limits the system font scale, for text inside a shape of fixed size. */
  isCompact?: boolean;
}

export function AppText({
  size = 'body',
  color = 'textPrimary',
  isCompact = false,
  className = '',
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const isInCompactArea = useContext(CompactTextContext);
  return (
    <BilingualText
      {...props}
      maxFontSizeMultiplier={isCompact || isInCompactArea ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${className}`}
      style={{ color: colors[color] }}
    />
  );
}
