import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../constants/labels';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';

interface NoticeProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
}

/** An inline note. The children are its actions. */
export function Notice({ icon, message, isWarning, children }: PropsWithChildren<NoticeProps>) {
  const color = isWarning ? 'unratedText' : 'likeText';
  const toneClass = isWarning ? 'border-transparent bg-unrated-fill' : 'border-border bg-like-fill';
  return (
    <View
      role={isWarning ? 'alert' : undefined}
      className={`flex-row items-center gap-3 rounded-input border px-3.5 py-2.5 ${toneClass}`}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText size="caption" color={color} className="flex-1">
        {message}
      </AppText>
      {children && <View className="-my-2.5 max-w-[40%]">{children}</View>}
    </View>
  );
}
