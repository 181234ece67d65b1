import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../theme/AppText';

interface SectionProps {
  label: string;
  /** Appears beside the label. */
  note?: ReactNode;
}

export function Section({ label, note, children }: PropsWithChildren<SectionProps>) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3 px-0.5">
        <AppText isBold size="caption" color="textMuted" className="shrink">
          {label}
        </AppText>
        {note}
      </View>
      {children}
    </View>
  );
}
