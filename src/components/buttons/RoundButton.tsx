import { RAISED_SHADOW } from '../../constants/colors';
import type { IconName } from '../../constants/labels';
import { Icon } from '../theme/Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RoundButton({ label, icon, onPress, isDisabled = false }: RoundButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={RAISED_SHADOW}
      className="h-touch w-touch items-center justify-center rounded-full bg-surface-raised"
    >
      <Icon name={icon} size={22} color={isDisabled ? 'switchTrack' : 'textPrimary'} />
    </Touchable>
  );
}
