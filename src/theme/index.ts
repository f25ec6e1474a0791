export { tones, type ColorName, type Colors, type Tone } from './colors';
export { durationsMs, floatingShadow, radii, sizes, spacing } from './metrics';
export {
  fontAssets,
  fontFamilies,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
export { createStyles } from './createStyles';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
