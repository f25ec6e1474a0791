import { darkColors, lightColors, tones, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildPairs(textColors: ColorName[], backgrounds: ColorName[]) {
  return textColors.flatMap((content) => backgrounds.map((container) => ({ content, container })));
}

const pairs = [
  ...Object.values(tones),
  ...buildPairs(
    ['text', 'textSecondary', 'primary', 'onErrorContainer'],
    ['background', 'surface', 'surfaceVariant', 'surfaceRaised'],
  ),
  ...buildPairs(
    ['inverseText', 'inverseTextSecondary', 'inverseWarning', 'inverseError'],
    ['inverseSurface', 'inverseSurfaceVariant'],
  ),
  ...buildPairs(['onFill'], ['brand', 'success', 'error', 'offline']),
  ...buildPairs(['onPrimary'], ['primary']),
];

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a text contrast of 4.5 in the %s theme', (_name, colors) => {
  const failingPairs = pairs.filter(
    ({ content, container }) =>
      computeContrast(colors[content], colors[container]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
