import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/typography';

const CHINESE_RUN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uffef]+)/;
const CHINESE_STYLE = { fontFamily: FONT_FAMILIES.chinese };

export interface BilingualTextProps extends Omit<TextProps, 'children'> {
  children: string;
  isBold?: boolean;
}

/** Sets Chinese runs in Noto Sans SC. The system fallback can have Japanese glyph forms. */
export function BilingualText({ children, isBold = false, style, ...props }: BilingualTextProps) {
  const fontFamily = isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular;
  // split() with a capture group puts the Chinese runs at the odd indexes.
  const runs = children.split(CHINESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={CHINESE_STYLE}>
        {run}
      </Text>
    ),
  );
  return (
    <Text {...props} style={[{ fontFamily, includeFontPadding: false }, style]}>
      {runs}
    </Text>
  );
}
