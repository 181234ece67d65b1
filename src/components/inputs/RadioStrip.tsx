import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { SCREEN_MARGIN } from '../../constants/layout';

interface RadioStripProps {
  label: string;
  /** Sets the padding and the gap of the options. */
  className: string;
}

/** A radio group that scrolls sideways, out to the edges of the screen. */
export function RadioStrip({ label, className, children }: PropsWithChildren<RadioStripProps>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN }}
    >
      <View role="radiogroup" aria-label={label} className={`flex-row ${className}`}>
        {children}
      </View>
    </ScrollView>
  );
}
