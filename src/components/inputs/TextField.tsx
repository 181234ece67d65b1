import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Section } from '../layout/Section';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { BaseInput, type BaseInputProps } from './BaseInput';

interface TextFieldProps extends BaseInputProps {
  errorMessage?: string;
}

export function TextField({ errorMessage, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-border';

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  // Above the field, where the keyboard cannot cover it.
  const errorNote = errorMessage && (
    <View className="shrink flex-row items-center gap-1">
      <Icon name="alert-circle" size={16} color="dislikeText" />
      <AppText isBold size="caption" color="dislikeText" className="shrink">
        {errorMessage}
      </AppText>
    </View>
  );

  return (
    <Section label={props.label} note={errorNote}>
      <BaseInput
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-h-12 rounded-input border-card bg-surface-raised px-3.5 py-2 ${errorMessage ? 'border-danger' : borderClass}`}
      />
    </Section>
  );
}
