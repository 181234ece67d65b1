import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '../buttons/RoundButton';
import { AppText } from '../theme/AppText';

interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
}

/** A tab shows a large title. The children are the actions at the right. */
export function ScreenHeader({
  title,
  onBack,
  onClose,
  leading,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const isTabHeader = !onBack && !onClose && !leading;
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 px-gutter py-2">
      {onBack && <RoundButton label="Back" icon="chevron-back" onPress={onBack} />}
      {onClose && <RoundButton label="Close" icon="close" onPress={onClose} />}
      {leading}
      <View className="min-w-24 flex-1">
        {title && (
          <AppText
            isBold
            isCompact
            role="heading"
            size={isTabHeader ? 'title' : 'heading'}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="shrink flex-row items-center gap-2.5">{children}</View>
    </View>
  );
}
