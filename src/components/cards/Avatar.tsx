import { View } from 'react-native';

import { CATEGORY_TINTS } from '../../constants/colors';
import { truncateText } from '../../domain/text';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/useTheme';

const TINTS = Object.values(CATEGORY_TINTS);

/** Shows the first character of `label`, or all of `text`. */
export function Avatar({ label, text }: { label: string; text?: string }) {
  const { getTint } = useTheme();
  const tint = TINTS[(label.codePointAt(0) ?? 0) % (TINTS.length - 1)]!;
  return (
    <View
      aria-hidden
      className="h-[52px] w-[52px] items-center justify-center rounded-full"
      style={{ backgroundColor: getTint(tint) }}
    >
      <AppText isBold allowFontScaling={false} size={text ? 'body' : 'heading'}>
        {text ?? truncateText(label, 1).toUpperCase()}
      </AppText>
    </View>
  );
}
