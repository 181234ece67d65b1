import type { Category } from '../domain/entry';

export const lightColors = {
  background: '#F6FBE8',
  surface: '#F7FBF5',
  surfaceRaised: '#FFFFFF',
  dialogBackground: '#FBFFF0',
  dialogBorder: '#71DFB1',
  scrim: '#0B100AA6',
  textPrimary: '#1C2013',
  textMuted: '#566257',
  /** Card edges, bars and rings. Never behind text. */
  accent: '#44A27B',
  dislikeAccent: '#E5575C',
  border: '#44A27B54',
  track: '#44A27B33',
  primary: '#277A57',
  onPrimary: '#FFFFFF',
  danger: '#C93A3F',
  likeText: '#1F6B4B',
  likeFill: '#DDF3E6',
  dislikeText: '#B3262C',
  dislikeFill: '#FCE4E1',
  skipFill: '#E9ECE4',
  unratedText: '#7A5600',
  unratedFill: '#FBF0CF',
  switchTrack: '#8A968A',
  switchThumb: '#FFFFFF',
  tabBarBackground: '#1C2013',
  tabBarActive: '#71DFB1',
  tabBarInactive: '#9CA3AF',
  tabBarText: '#FBFFF0',
  tabBarDanger: '#FF9C96',
  toastBackground: '#1C2013',
  centerButtonFill: '#2E8862',
  centerButtonRing: '#95D7BB',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  ...lightColors,
  background: '#10160F',
  surface: '#1B241C',
  surfaceRaised: '#253026',
  dialogBackground: '#1B241C',
  scrim: '#000000B8',
  textPrimary: '#EEF4EA',
  textMuted: '#A9B6A9',
  border: '#44A27B45',
  primary: '#71DFB1',
  onPrimary: '#10160F',
  danger: '#FF9C96',
  likeText: '#71DFB1',
  likeFill: '#1D3B2C',
  dislikeText: '#FF9C96',
  dislikeFill: '#43211F',
  skipFill: '#2B342B',
  unratedText: '#F2CE72',
  unratedFill: '#3A3115',
  switchTrack: '#6A776A',
  tabBarBackground: '#070A06',
  toastBackground: '#313F32',
};

export const CATEGORY_TINTS: Record<Category, string> = {
  food: '#FFE8CC',
  film: '#E6E0FA',
  game: '#D9E8FD',
  music: '#FBDDEB',
  brand: '#FFF2BF',
  object: '#DDF0F0',
  place: '#DCF2D9',
  moment: '#FDE0D8',
  other: '#E9ECE4',
};

/** The hexadecimal alpha suffix of a tint in dark mode: 18%. */
export const DARK_TINT_ALPHA = '2E';

export const RAISED_SHADOW = { boxShadow: '0 3px 10px #1C20131A' };

/** The long image ignores the system theme. */
export const longImageColors = {
  ...lightColors,
  panel: '#FFFFFFF0',
  photoScrim: '#0B100A33',
  /** Keeps white text above 4.5:1 on a white photo. */
  photoTextPlate: '#0B100A99',
};
