import { View } from 'react-native';

import { RAISED_SHADOW } from '../../constants/colors';
import { joinParts } from '../../utils/format';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../theme/AppText';

interface SegmentedControlProps<Value> {
  /** `detail` appears above the label. */
  segments: readonly { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      style={RAISED_SHADOW}
      className="flex-row rounded-sheet bg-surface-raised p-1"
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            label={joinParts([segment.label, segment.detail], ' ')}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            className={`min-h-touch shrink grow items-center justify-center rounded-summary px-1 py-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
          >
            {segment.detail && (
              <AppText isBold isCompact color={color}>
                {segment.detail}
              </AppText>
            )}
            <AppText
              isBold
              isCompact
              size={segment.detail ? 'small' : 'body'}
              color={color}
              className="text-center"
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
