import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../theme/AppText';

/** Takes the screen reader's focus when its dialog or sheet opens. */
export function ModalTitle({ title, className }: { title: string; className?: string }) {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }, [title]);
  return (
    <View ref={viewRef} accessible role="heading" className="shrink">
      <AppText isBold size="heading" className={className}>
        {title}
      </AppText>
    </View>
  );
}
