/** Colours that are identical in both themes: fills, and content on the navy panel. */
const fixedColors = {
  brand: '#2F5FE8',
  success: '#0B8457',
  error: '#D0342F',
  offline: '#6B7689',
  /** Text and icons on `brand`, `success`, `error` and `offline`. */
  onFill: '#FFFFFF',
  inverseText: '#FFFFFF',
  inverseTextSecondary: '#A5B6E4',
  inverseBorder: 'rgba(255, 255, 255, 0.12)',
  inversePrimary: '#7DA0FF',
  inverseSuccess: '#3DD598',
  inverseWarning: '#F7C66B',
  inverseError: '#FF8A84',
  inverseNeutral: '#9CA9C4',
  qrForeground: '#14203A',
  qrBackground: '#FFFFFF',
  scrim: 'rgba(6, 10, 22, 0.6)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceVariant: '#ECF0F6',
  /** Controls above the map, and the selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  border: '#DDE3EE',
  text: '#14203A',
  textSecondary: '#566178',
  primary: '#2F5FE8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAF0FF',
  /** The inactive part of a route or a slider track. */
  primaryMuted: '#A9BDF7',
  inverseSurface: '#14203A',
  inverseSurfaceVariant: '#212F4F',
  successContainer: '#E2F6EC',
  onSuccessContainer: '#09603F',
  warningContainer: '#FDF0D5',
  onWarningContainer: '#7C4A03',
  errorContainer: '#FDE9E8',
  onErrorContainer: '#9B211D',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1222',
  surface: '#161F35',
  surfaceVariant: '#202B45',
  surfaceRaised: '#27365A',
  border: '#2A3654',
  text: '#F1F4FB',
  textSecondary: '#9CA9C4',
  primary: '#7DA0FF',
  onPrimary: '#0B1222',
  primaryContainer: '#1D2B52',
  primaryMuted: '#4C67B0',
  inverseSurface: '#1A2542',
  inverseSurfaceVariant: '#27365A',
  successContainer: '#10352A',
  onSuccessContainer: '#6FE0AE',
  warningContainer: '#3B2C0E',
  onWarningContainer: '#F7C66B',
  errorContainer: '#431B1E',
  onErrorContainer: '#FF9C96',
};

/** Container and content colour pairs for badges, icon tiles and banners. */
export const tones = {
  primary: { container: 'primaryContainer', content: 'primary' },
  success: { container: 'successContainer', content: 'onSuccessContainer' },
  warning: { container: 'warningContainer', content: 'onWarningContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
  neutral: { container: 'surfaceVariant', content: 'textSecondary' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
