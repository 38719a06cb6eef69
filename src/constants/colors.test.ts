import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const TEXT_PAIRS = [
  ...combineColors(
    ['text', 'textMuted', 'primary', 'positive', 'negative', 'warning'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combineColors(
    ['onGradient', 'onGradientMuted', 'positiveOnGradient', 'negativeOnGradient', 'logoGold'],
    ['gradientStart', 'gradientEnd'],
  ),
  ...combineColors(['onPrimary'], ['primary', 'negative']),
  ...Object.values(TONES),
];

const GRAPHIC_PAIRS = [
  ...combineColors(['inputBorder'], ['background', 'surface']),
  ...combineColors(
    ['chartLine', 'equity', 'fixedIncome', 'fund', 'alternative', 'cash', 'otherAsset'],
    ['surface'],
  ),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives $foreground text on $background AA contrast', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(GRAPHIC_PAIRS)(
    'gives $foreground shapes on $background AA contrast',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
