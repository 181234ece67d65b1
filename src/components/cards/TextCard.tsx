import { View } from 'react-native';

import type { IconName } from '../../constants/labels';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { Card } from './Card';

export interface TextCardProps {
  icon: IconName;
  title: string;
  body: string;
}

/** Focusable, so that a hardware keyboard can scroll a page of text. */
export function TextCard({ icon, title, body }: TextCardProps) {
  return (
    <Card tabIndex={0} className="gap-1.5 p-4">
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} color="likeText" />
        <AppText isBold role="heading" size="subheading" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="textMuted">{body}</AppText>
    </Card>
  );
}
