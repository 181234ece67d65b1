import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'onPrimary' },
  secondary: { className: 'border-accent bg-surface-raised', color: 'likeText' },
  danger: { className: 'border-danger bg-danger', color: 'onPrimary' },
  secondaryDanger: { className: 'border-dislike-accent bg-surface-raised', color: 'dislikeText' },
  disabled: { className: 'border-border bg-skip-fill', color: 'textMuted' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  className = '',
}: PillButtonProps) {
  const { colors } = useTheme();
  const { className: variantClass, color } = VARIANTS[isDisabled ? 'disabled' : variant];
  const sizeClass = isSmall ? 'min-h-[46px] px-4' : 'min-h-[54px] px-4';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-sheet border-card py-1 ${sizeClass} ${variantClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={19} color={color} />}
      <AppText isBold color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
