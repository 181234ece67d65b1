export interface PresetBackground {
  type: 'color' | 'gradient';
  name: string;
  topColor: string;
  bottomColor: string;
  /** Whether text on it must be light. */
  isDark: boolean;
}

export type ImageBackground = PresetBackground | { type: 'photo'; uri: string; isDark: true };

function createGradient(name: string, topColor: string, bottomColor: string, isDark = false) {
  return { type: 'gradient', name, topColor, bottomColor, isDark } satisfies PresetBackground;
}

function createColor(name: string, color: string, isDark = false): PresetBackground {
  return { type: 'color', name, topColor: color, bottomColor: color, isDark };
}

export const DEFAULT_BACKGROUND = createGradient('Peach', '#FFD8B8', '#FFB3C4');

export const PRESET_BACKGROUNDS: readonly PresetBackground[] = [
  DEFAULT_BACKGROUND,
  createGradient('Meadow', '#B5EDD3', '#F4F8C4'),
  createGradient('Lilac', '#BFD9FF', '#E2C9FF'),
  createGradient('Forest', '#17303F', '#226B4D', true),
  createGradient('Lagoon', '#A8E6EF', '#B9C8FF'),
  createGradient('Dusk', '#2B2157', '#93385F', true),
  createColor('Cream', '#F6EFD9'),
  createColor('Ink', '#1C2013', true),
  createColor('Mint', '#BDEBD5'),
  createColor('Butter', '#FFE9A3'),
  createColor('Blush', '#FBD0DC'),
  createColor('Navy', '#1D3557', true),
];
