import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setAppState } from '../../../../test/appState';
import { buildPositionAt } from '../../../../test/factories/tracking';
import { buildPosition } from '../../../../test/factories/vehicles';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { mockTrack, renderLiveTracking } from '../../../../test/renderTracking';
import { sendStatusUpdate } from '../../../../test/socket';
import { buildNavigationUrl } from '../navigationUrl';

beforeEach(() => {
  mockTrack([buildPosition({ lat: 41.8925, lng: -87.6371 })]);
});

describe('hand-off', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=31.230400,0.000000&dirflg=d'],
    ['android', 'geo:31.230400,0.000000?q=31.230400,0.000000(%E6%B2%AAA%261%202)'],
  ] as const)('builds the URL for %s', (platform, expectedUrl) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

    const url = buildNavigationUrl({ lat: 31.2304, lng: 1e-7 }, '沪A&1 (2)');

    replacedPlatform.restore();
    expect(url).toBe(expectedUrl);
  });

  it('opens the map app at the newest position', async () => {
    const { services } = await renderLiveTracking();
    const position = buildPositionAt(2);
    await sendStatusUpdate({ position });

    await pressButton('Navigate to vehicle');

    expect(services.urlOpener.openedUrls).toEqual([buildNavigationUrl(position, 'SW-4821')]);
  });

  it('offers to copy the coordinates when no app opens the URL', async () => {
    const { services } = await renderLiveTracking();
    services.urlOpener.canOpenUrls = false;

    await pressButton('Navigate to vehicle');
    await pressButton('Copy coordinates');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('41.892500,-87.637100');
  });
});

describe('distance', () => {
  it('shows the distance when location is allowed', async () => {
    await renderLiveTracking();

    expect(await screen.findByText('River North · 1.1 km from you')).toBeOnTheScreen();
  });

  it('explains the permission before the system prompt', async () => {
    const services = createFakeServices();
    services.location.permission = 'undetermined';
    await renderLiveTracking(services);

    await pressButton('Show my distance');

    expect(screen.getByText(/It stays on this phone/)).toBeOnTheScreen();
    expect(services.location.permission).toBe('undetermined');
  });

  it('shows the distance once the permission is granted', async () => {
    const services = createFakeServices();
    services.location.permission = 'undetermined';
    await renderLiveTracking(services);

    await pressButton('Show my distance');
    await pressButton('Use my location');

    expect(await screen.findByText(/1.1 km from you/)).toBeOnTheScreen();
  });

  it('opens Settings when the permission is blocked', async () => {
    const services = createFakeServices();
    services.location.permission = 'blocked';
    await renderLiveTracking(services);

    await pressButton('Show my distance');
    await pressButton('Open Settings');

    expect(services.urlOpener.hasOpenedSettings).toBe(true);
  });
});

describe('keep-awake', () => {
  it('holds the lock while tracking', async () => {
    const { services } = await renderLiveTracking();

    expect(services.keepAwake.lockCount).toBe(1);
  });

  it('releases the lock when the vehicle file opens', async () => {
    const { services } = await renderLiveTracking();

    await pressButton('Open the vehicle file for SW-4821');

    expect(services.keepAwake.lockCount).toBe(0);
  });

  it('releases the lock in the background', async () => {
    const { services } = await renderLiveTracking();

    await setAppState('background');

    expect(services.keepAwake.lockCount).toBe(0);
  });
});
