export const TEXT_SIZES = {
  display: { fontSize: 40, lineHeight: 52 },
  title: { fontSize: 30, lineHeight: 40 },
  heading: { fontSize: 22, lineHeight: 30 },
  subheading: { fontSize: 18, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  caption: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 17 },
};

export const FONT_FAMILIES = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  chinese: 'NotoSansSC_500Medium',
};

export const MAX_FONT_SCALE = 2;
/** For text inside a shape of fixed size, such as a tab, a ring or a rating card. */
export const COMPACT_FONT_SCALE = 1.3;
