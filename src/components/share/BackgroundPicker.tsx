import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRESET_BACKGROUNDS, type ImageBackground } from '../../constants/imageBackgrounds';
import { Touchable } from '../buttons/Touchable';
import { RadioStrip } from '../inputs/RadioStrip';
import { Icon } from '../theme/Icon';

interface SwatchProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ label, isSelected, onPress, children }: PropsWithChildren<SwatchProps>) {
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`h-[50px] w-[50px] rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full border border-border bg-surface-raised">
        {children}
      </View>
    </Touchable>
  );
}

interface BackgroundPickerProps {
  value: ImageBackground;
  onChange: (background: ImageBackground) => void;
  onChoosePhoto: () => void;
}

export function BackgroundPicker({ value, onChange, onChoosePhoto }: BackgroundPickerProps) {
  return (
    <RadioStrip label="Background" className="px-4">
      <Swatch label="Photo background" isSelected={value.type === 'photo'} onPress={onChoosePhoto}>
        {value.type === 'photo' ? (
          <Image
            accessibilityLabel=""
            source={{ uri: value.uri }}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="image" color="likeText" />
        )}
      </Swatch>
      {PRESET_BACKGROUNDS.map((preset) => (
        <Swatch
          key={preset.name}
          label={`${preset.name} ${preset.type}`}
          isSelected={preset === value}
          onPress={() => onChange(preset)}
        >
          <LinearGradient
            colors={[preset.topColor, preset.bottomColor]}
            style={StyleSheet.absoluteFill}
          />
        </Swatch>
      ))}
    </RadioStrip>
  );
}
