import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Lays out buttons side by side, and stacks them when large text needs the width. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
