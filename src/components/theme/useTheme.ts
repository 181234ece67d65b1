import { useColorScheme } from 'react-native';

import { DARK_TINT_ALPHA, darkColors, lightColors } from '../../constants/colors';

const LIGHT = { isDark: false, colors: lightColors, getTint: (tint: string) => tint };
const DARK = {
  isDark: true,
  colors: darkColors,
  getTint: (tint: string) => tint + DARK_TINT_ALPHA,
};

/** For colors that a class cannot set. Follows the system setting. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
