import type { ExpoConfig } from 'expo/config';
import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

import packageJson from './package.json';

const APPLICATION_ID = 'com.sweepline.app';
const BRAND_COLOR = '#2F5FE8';
const SPLASH_BACKGROUND_COLOR = '#14203A';

const permissionPrompts = {
  en: {
    NSCameraUsageDescription: 'Sweepline uses the camera to scan codes and photograph vehicles.',
    NSLocationWhenInUseUsageDescription:
      'Sweepline uses your location to send it with an SOS, show how far away a vehicle is, and find you on the map.',
    // Never shown. The App Store requires it, because expo-location links Core Motion.
    NSMotionUsageDescription: 'Sweepline does not read your motion or fitness activity.',
    NSPhotoLibraryUsageDescription: 'Sweepline adds the photo you choose to a vehicle’s file.',
  },
  zh: {
    NSCameraUsageDescription: 'Sweepline 使用相机扫描二维码和拍摄车辆照片。',
    NSLocationWhenInUseUsageDescription:
      'Sweepline 使用你的位置来随求救一起发送、显示你与车辆的距离，以及在地图上定位。',
    NSMotionUsageDescription: 'Sweepline 不会读取你的运动与健身数据。',
    NSPhotoLibraryUsageDescription: 'Sweepline 会把你选择的照片添加到车辆档案。',
  },
};

const releaseSettingsSchema = z.object({
  // Both platforms block cleartext traffic in a release build.
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }),
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.', 'Expected a public token (pk.)'),
  EXPO_PUBLIC_EMERGENCY_NUMBER: z.string().regex(/^\+?\d+$/, 'Expected digits, such as 112'),
  EXPO_PUBLIC_DEFAULT_COUNTRY: z
    .string()
    .refine(isSupportedCountry, 'Expected an ISO 3166-1 alpha-2 code, such as CN'),
});

export const baseConfig: ExpoConfig = {
  name: 'Sweepline',
  slug: 'sweepline',
  scheme: 'sweepline',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionPrompts.en }, 'zh-Hans': { ios: permissionPrompts.zh } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['tel'],
      ...permissionPrompts.en,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Optional: without it the app receives no pushes, only socket messages.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Cached vehicle positions must not leave the phone in a backup.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE remains: expo-image-picker needs it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Listed first, so that it runs after expo-notifications has added the entitlement.
    ...(process.env.IOS_PERSONAL_TEAM === '1' ? ['./scripts/withoutPushEntitlement'] : []),
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    // Android drops the resources of other locales, and libraries keep Chinese under zh-CN.
    [
      'expo-localization',
      { supportedLocales: { ios: ['en', 'zh-Hans'], android: ['en', 'zh-CN'] } },
    ],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: SPLASH_BACKGROUND_COLOR,
      },
    ],
  ],
};

export function checkReleaseSettings(environment: Record<string, string | undefined>): void {
  const { error } = releaseSettingsSchema.safeParse(environment);
  if (error) throw new Error(`Invalid settings for a release build:\n${z.prettifyError(error)}`);
}

export default function buildConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') checkReleaseSettings(process.env);
  return baseConfig;
}
