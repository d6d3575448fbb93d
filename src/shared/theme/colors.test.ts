import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';

function calculateLuminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combine = (foregrounds: ColorName[], backgrounds: ColorName[]) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combine(
    ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ['text', 'selectedSurface'],
  ['onPrimary', 'primary'],
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
];
const GRAPHIC_PAIRS = combine(['tierTop', 'tierHeart', 'tierBase', 'accent'], ['surface']);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of at least 4.5', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)(
    '%s graphics on %s have a contrast of at least 3',
    (fill, background) => {
      expect(calculateContrast(colors[fill], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});
