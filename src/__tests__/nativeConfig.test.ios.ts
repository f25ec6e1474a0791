import { introspectNativeConfig } from '../../test/nativeConfig';

describe('by default', () => {
  const { infoPlist, entitlements } = introspectNativeConfig().ios;

  it('has a purpose string for each linked API and no other', () => {
    const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has the push entitlement', () => {
    expect(entitlements).toHaveProperty('aps-environment');
  });
});

it('omits the push entitlement with IOS_PERSONAL_TEAM=1', () => {
  const { entitlements } = introspectNativeConfig({ IOS_PERSONAL_TEAM: '1' }).ios;

  expect(entitlements).not.toHaveProperty('aps-environment');
});
