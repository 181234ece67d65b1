import { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_SIZES } from '../../constants/typography';
import { useTheme } from '../theme/useTheme';

export interface BaseInputProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'style'
> {
  label: string;
  /** Read on mount only. */
  initialValue?: string;
  isChinese?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * Uncontrolled and without `maxLength`: a rewritten value breaks pinyin composition, and
 * `maxLength` counts uncommitted pinyin.
 */
export function BaseInput({ label, initialValue, isChinese, ...props }: BaseInputProps) {
  const { colors } = useTheme();
  // React Native writes a changed defaultValue to the native field.
  const [defaultValue] = useState(initialValue);
  return (
    <TextInput
      {...props}
      aria-label={label}
      defaultValue={defaultValue}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{
        color: colors.textPrimary,
        fontFamily: isChinese ? FONT_FAMILIES.chinese : FONT_FAMILIES.regular,
        // A line height misaligns the text of a single-line field on iOS.
        fontSize: TEXT_SIZES.body.fontSize,
        includeFontPadding: false,
        outlineWidth: 0,
        outlineStyle: 'solid',
      }}
    />
  );
}
