import { View } from 'react-native';

import type { IconName } from '../../constants/labels';
import { Touchable } from '../buttons/Touchable';
import { CARD_EDGE_CLASS } from '../cards/Card';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** With details the row is a card; without, it is only the label and the switch. */
  details?: { icon: IconName; description: string };
}

/** The whole row is one switch, so it is a single target for touch and for screen readers. */
export function SwitchRow({ label, isOn, onChange, details }: SwitchRowProps) {
  const layoutClass = details
    ? `rounded-card border-border bg-surface px-4 py-2.5 ${CARD_EDGE_CLASS}`
    : 'justify-center';
  return (
    <Touchable
      label={label}
      accessibilityHint={details?.description}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`min-h-touch flex-row items-center gap-3 ${layoutClass}`}
    >
      {details && <Icon name={details.icon} color="likeText" />}
      <View className={details ? 'flex-1' : 'shrink'}>
        <AppText isBold>{label}</AppText>
        {details && (
          <AppText size="caption" color="textMuted">
            {details.description}
          </AppText>
        )}
      </View>
      <View
        className={`w-[50px] rounded-full p-[3px] ${isOn ? 'items-end bg-accent' : 'items-start bg-switch-track'}`}
      >
        <View className="h-6 w-6 rounded-full bg-switch-thumb" />
      </View>
    </Touchable>
  );
}
