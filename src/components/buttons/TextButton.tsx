import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import { AppText, type TextSize } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Adds a chevron for a button that opens a sheet. */
  opensSheet?: boolean;
  size?: TextSize;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  opensSheet = false,
  size = 'body',
  color = 'likeText',
  isDisabled = false,
}: TextButtonProps) {
  const textColor = isDisabled ? 'switchTrack' : color;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      className="min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1"
    >
      {icon && <Icon name={icon} size={17} color={textColor} />}
      <AppText isBold size={size} color={textColor} className="shrink text-center">
        {label}
      </AppText>
      {opensSheet && <Icon name="chevron-down" size={15} color={textColor} />}
    </Touchable>
  );
}
