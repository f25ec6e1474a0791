// Keeps Node's `fetch`, which MSW intercepts. `expo/fetch` needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@rnmapbox',
  '@shopify',
  'standard-navigation',
  'toastify-react-native',
  // Dependencies of MSW that ship only ES modules.
  '@open-draft',
  'rettime',
  'until-async',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}|.*/node_modules/))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves an image's scale suffix; Jest does not.
    moduleNameMapper: { '/assets/map/(\\w+)\\.png$': '<rootDir>/assets/map/$1@3x.png' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['@rnmapbox/maps/setup-jest', '<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // The first test of a file also transforms the React Native modules that it loads lazily.
  testTimeout: 60_000,
};
