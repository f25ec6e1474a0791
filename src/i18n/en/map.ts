export const map = {
  tilesFailed: 'Street map couldn’t load',
  tokenMissing: {
    title: 'Map unavailable',
    message: 'This version of the app has no map key. Ask your administrator for an update.',
  },
} as const;
