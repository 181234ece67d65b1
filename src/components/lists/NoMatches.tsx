import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PillButton } from '../buttons/PillButton';
import { StateMessage } from '../layout/StateMessage';

/** The children are further actions. */
export function NoMatches({ onReset, children }: PropsWithChildren<{ onReset: () => void }>) {
  return (
    <StateMessage
      isSmall
      illustration="noResults"
      title="No matches"
      message="Try a shorter search, pinyin or another filter."
    >
      <View className="gap-2">
        {children}
        <PillButton isSmall variant="secondary" label="Show everything" onPress={onReset} />
      </View>
    </StateMessage>
  );
}
