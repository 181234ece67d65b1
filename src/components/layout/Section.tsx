import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../theme/AppText';

export function Section({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="gap-1.5">
      <AppText isBold size="caption" color="textMuted" className="px-0.5">
        {label}
      </AppText>
      {children}
    </View>
  );
}
