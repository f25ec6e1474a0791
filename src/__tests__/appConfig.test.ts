import { baseConfig, checkReleaseSettings } from '../../app.config';

const validSettings = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.example',
  EXPO_PUBLIC_EMERGENCY_NUMBER: '110',
  EXPO_PUBLIC_DEFAULT_COUNTRY: 'CN',
};

it('accepts complete release settings', () => {
  expect(() => checkReleaseSettings(validSettings)).not.toThrow();
});

it.each(Object.keys(validSettings))('names the missing setting %s', (name) => {
  expect(() => checkReleaseSettings({ ...validSettings, [name]: undefined })).toThrow(name);
});

it.each([
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN', 'sk.secret'],
  ['EXPO_PUBLIC_EMERGENCY_NUMBER', 'police'],
  ['EXPO_PUBLIC_DEFAULT_COUNTRY', 'UK'],
])('rejects %s=%s', (name, value) => {
  expect(() => checkReleaseSettings({ ...validSettings, [name]: value })).toThrow(name);
});

it('keeps the zh-CN resources of Android libraries', () => {
  expect(baseConfig.plugins).toContainEqual([
    'expo-localization',
    { supportedLocales: expect.objectContaining({ android: ['en', 'zh-CN'] }) },
  ]);
});
