// Expo transpiles only this file; the hook lets it import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

// Native builds come from the root project, so its plugins and native settings are not needed.
const { name, slug, scheme, version, userInterfaceStyle, ios, android } = baseConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  // The `i` and `a` keys of the Expo CLI open the installed build by its identifier.
  ios: { bundleIdentifier: ios?.bundleIdentifier },
  android: { package: android?.package },
  web: { output: 'single' },
};

export default config;
