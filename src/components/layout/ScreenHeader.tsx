import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { HEADER_HEIGHT } from '../../constants/layout';
import { RoundButton } from '../buttons/RoundButton';
import { AppText, CompactTextContext } from '../theme/AppText';
import { useIsSmallScreen } from '../theme/useIsSmallScreen';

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
  const stackTitleSize = useIsSmallScreen() ? 'subheading' : 'heading';
  return (
    <View
      className="flex-row items-center gap-2.5 px-gutter py-2"
      style={{ minHeight: HEADER_HEIGHT }}
    >
      {onBack && <RoundButton label="Back" icon="chevron-back" onPress={onBack} />}
      {onClose && <RoundButton label="Close" icon="close" onPress={onClose} />}
      {leading}
      <View className="min-w-24 flex-1">
        {title && (
          <AppText
            isBold
            isCompact
            role="heading"
            size={isTabHeader ? 'title' : stackTitleSize}
            numberOfLines={1}
          >
            {title}
          </AppText>
        )}
      </View>
      <View className="shrink flex-row items-center gap-2.5">
        <CompactTextContext value>{children}</CompactTextContext>
      </View>
    </View>
  );
}
