import { darkColors, lightColors, longImageColors } from './colors';
import { PRESET_BACKGROUNDS } from './imageBackgrounds';

const parseChannels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG 2 relative luminance. A translucent color is composited over white. */
function computeLuminance(hex) {
  const [red, green, blue, alpha = 1] = parseChannels(hex);
  const linearize = (channel) => {
    const value = channel * alpha + 1 - alpha;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
}

function computeContrast(first, second) {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = ['background', 'surface', 'surfaceRaised', 'dialogBackground'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: SURFACES,
  textMuted: [...SURFACES, 'skipFill'],
  likeText: [...SURFACES, 'likeFill'],
  dislikeText: [...SURFACES, 'dislikeFill'],
  unratedText: ['unratedFill'],
  onPrimary: ['primary', 'danger', 'textMuted'],
  tabBarText: ['tabBarBackground', 'toastBackground'],
  tabBarActive: ['tabBarBackground', 'toastBackground'],
  tabBarInactive: ['tabBarBackground'],
  tabBarDanger: ['tabBarBackground'],
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s palette', (_name, colors) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s 4.5:1 on %j',
    (text, backgrounds) => {
      const contrasts = backgrounds.map((name) => computeContrast(colors[text], colors[name]));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it.each(PRESET_BACKGROUNDS)(
  'keeps the title at 4.5:1 on $name',
  ({ topColor, bottomColor, isDark }) => {
    const textColor = isDark ? longImageColors.onPrimary : longImageColors.textPrimary;
    const contrasts = [topColor, bottomColor].map((color) => computeContrast(textColor, color));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

it('keeps the title at 4.5:1 on a white photo', () => {
  const { onPrimary, photoTextPlate } = longImageColors;

  expect(computeContrast(onPrimary, photoTextPlate)).toBeGreaterThanOrEqual(4.5);
});
