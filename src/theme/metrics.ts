export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  screen: 20,
  card: 16,
} as const;

export const radii = { control: 10, card: 12, sheet: 20, panel: 24, full: 999 } as const;

export const sizes = { touchTarget: 48, control: 52 } as const;

export const durationsMs = { press: 150, transition: 250 } as const;

/** Only elements above the map or above other content cast a shadow. */
export const floatingShadow = { boxShadow: '0 2px 12px rgba(11, 18, 34, 0.18)' } as const;
