import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-track"
    >
      <View
        className="h-2 rounded-full bg-accent"
        style={{ width: `${max === 0 ? 0 : (value * 100) / max}%` }}
      />
    </View>
  );
}
