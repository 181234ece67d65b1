import { Children, Fragment, type PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '../../constants/labels';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 py-2';

/** A card of rows with a divider between them. */
export function MenuCard({ children }: PropsWithChildren) {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function MenuRow({ icon, label, onPress, isDestructive, isBusy }: MenuRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} aria-busy={isBusy} className={ROW_CLASS}>
      <Icon name={icon} size={22} color={isDestructive ? 'dislikeText' : 'likeText'} />
      <AppText color={isDestructive ? 'dislikeText' : 'textPrimary'} className="flex-1">
        {label}
      </AppText>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isBusy && !isDestructive && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Touchable>
  );
}

export function ValueRow({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible className={`${ROW_CLASS} flex-wrap content-center`}>
      <Icon name={icon} size={22} color="likeText" />
      <AppText className="grow">{label}</AppText>
      <AppText isBold color="textMuted">
        {value}
      </AppText>
    </View>
  );
}
