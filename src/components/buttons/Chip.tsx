import { AppText } from '../theme/AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
}

/** One option of a radio group. */
export function Chip({ label, isSelected, onPress, className = '' }: ChipProps) {
  const stateClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface-raised';
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={4}
      className={`min-h-9 items-center justify-center rounded-full border px-3.5 ${stateClass} ${className}`}
    >
      <AppText isBold size="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
        {label}
      </AppText>
    </Touchable>
  );
}
