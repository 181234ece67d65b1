import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import { useTheme } from './useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
