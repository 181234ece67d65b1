import nativewindPreset from 'nativewind/preset';

import { lightColors } from './src/constants/colors';
import { TEXT_SIZES } from './src/constants/typography';

const convertToKebabCase = (name: string) =>
  name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.*'] },
  presets: [nativewindPreset],
  // No class uses `dark:`. With the default, "media", NativeWind throws under the dev server.
  darkMode: 'class',
  theme: {
    // ThemeRoot sets these variables to the light or the dark palette.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(lightColors).map((name) => [convertToKebabCase(name), `var(--${name})`]),
      ),
    },
    fontSize: Object.fromEntries(
      Object.entries(TEXT_SIZES).map(([name, { fontSize, lineHeight }]) => [
        name,
        [`${fontSize}px`, `${lineHeight}px`],
      ]),
    ),
    extend: {
      spacing: { gutter: '20px', touch: '44px' },
      maxWidth: { content: '680px', dialog: '380px' },
      borderRadius: { input: '14px', card: '18px', summary: '24px', sheet: '28px' },
      borderWidth: { card: '1.5px', edge: '3.5px', dialog: '3px' },
    },
  },
};
