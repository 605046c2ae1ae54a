import { BUTTON_COLORS } from '../../components/ui/Button';
import { darkColors, lightColors, TONES } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceRaised'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'hotel',
  'car',
  'taxi',
  'success',
  'warning',
  'error',
];

/** Returns the sRGB channels of `color` when it is drawn over white, the worst case for a scrim. */
function parseChannels(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

function calculateLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((textColor) => [textColor, surface])),
  ...[...Object.values(TONES), ...Object.values(BUTTON_COLORS)]
    .filter(({ background }) => background !== 'transparent')
    .map(({ foreground, background }) => [foreground, background]),
  ['textPrimary', 'accentTint'],
  ['textSecondary', 'accentTint'],
  ['textPrimary', 'surfaceSelected'],
  ['onInverse', 'inverse'],
  ['onImage', 'imageScrim'],
  ['onImage', 'welcomeBackground'],
];

test('black on white has the WCAG contrast of 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test('gives all text a contrast of at least 4.5', () => {
    const failingPairs = textPairs.filter(
      ([text, background]) =>
        calculateContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('gives the outline of an unselected control a contrast of at least 3', () => {
    expect(calculateContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
