// Importing a font package's root would bundle every weight.
import { NotoSansSC_500Medium } from '@expo-google-fonts/noto-sans-sc/500Medium';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { FONT_FAMILIES } from '../constants/typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_800ExtraBold,
  [FONT_FAMILIES.chinese]: NotoSansSC_500Medium,
  ...Ionicons.font,
};
