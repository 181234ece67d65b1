import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import { TAB_BAR_HEIGHT } from '../../constants/layout';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';

/** The bottom bar of the tabs and of Batch mode. */
export function DarkBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="rounded-t-summary bg-tab-bar-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-content flex-row flex-wrap self-center px-2">{children}</View>
    </View>
  );
}

interface DarkBarButtonProps extends TouchableProps {
  icon: IconName;
  color: ColorName;
}

export function DarkBarButton({ icon, color, className = '', ...props }: DarkBarButtonProps) {
  return (
    <Touchable
      {...props}
      style={{ height: TAB_BAR_HEIGHT }}
      className={`items-center justify-center gap-0.5 ${className}`}
    >
      <Icon name={icon} size={23} color={color} />
      <AppText isBold isCompact size="small" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {props.label}
      </AppText>
    </Touchable>
  );
}
