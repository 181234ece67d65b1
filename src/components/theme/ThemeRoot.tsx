import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from './useTheme';

/** Supplies the palette as the CSS variables that the color classes read. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const variables = useMemo(() => vars(colors), [colors]);
  return (
    <View style={variables} className="flex-1 overflow-hidden bg-background">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
