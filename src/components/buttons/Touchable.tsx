import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  /** NativeWind drops a style function. */
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label and a pressed state. */
export function Touchable({ label, role = 'button', className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      className={`active:opacity-70 ${className}`}
    />
  );
}
