import { introspectNativeConfig } from '../../test/nativeConfig';

it('declares only the permissions that the app uses', () => {
  const { manifest } = introspectNativeConfig().android.manifest;

  const permissions = manifest['uses-permission']
    ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissions?.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});
