import { View } from 'react-native';

import { FILTER_LABELS, VERDICT_APPEARANCES, type BadgeAppearance } from '../../constants/labels';
import type { Verdict } from '../../domain/entry';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { useTheme } from '../theme/useTheme';

interface BadgeProps extends Partial<BadgeAppearance> {
  label: string;
}

export function Badge({
  label,
  icon,
  textColor = 'textMuted',
  fillColor = 'skipFill',
}: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[fillColor] }}
    >
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <AppText isBold isCompact size="small" color={textColor} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

export function VerdictBadge({ verdict, label }: { verdict: Verdict; label?: string }) {
  return <Badge {...VERDICT_APPEARANCES[verdict]} label={label ?? FILTER_LABELS[verdict]} />;
}
