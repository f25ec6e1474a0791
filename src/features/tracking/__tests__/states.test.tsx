import { act, fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { setAppState } from '../../../../test/appState';
import { advanceTime, buildPastTimestamp, NOW } from '../../../../test/clock';
import { buildTrackResponse } from '../../../../test/factories/tracking';
import {
  buildPosition,
  buildVehicle,
  neverReportedStatus,
} from '../../../../test/factories/vehicles';
import { FakeMap, getMapFeatures, getMapProps } from '../../../../test/fakes/FakeMap';
import {
  mockTrack,
  renderLiveTracking,
  renderTracking,
  TRACK_PATH,
} from '../../../../test/renderTracking';
import { mockRoute, mockRouteError, mockServerOutage } from '../../../../test/server';
import { sendServerMessage, sendStatusUpdate } from '../../../../test/socket';
import { queryKeys } from '../../../lib/queryKeys';
import { POLL_INTERVAL_MS } from '../useTrackPoll';

const STALE_TITLE = 'Position may be stale';

function getMarkerImage() {
  const icon = getMapProps().marker!.layers.find((layer) => layer.type === 'symbol');
  return icon?.style.iconImage;
}

describe('position', () => {
  it('shows the address, speed and heading', async () => {
    mockTrack([buildPosition({ speedKmh: 23.6, heading: 50 })]);

    await renderLiveTracking();

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(screen.getByText('Heading north-east on')).toBeOnTheScreen();
    expect(screen.getByText('N Orleans St')).toBeOnTheScreen();
    expect(screen.getByLabelText('km/h: 24')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading: NE')).toBeOnTheScreen();
  });

  it('shows an unknown speed and heading as unknown, not as zero', async () => {
    mockTrack([buildPosition({ speedKmh: null, heading: null })]);

    await renderLiveTracking();

    expect(screen.getByLabelText('km/h: –')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heading: –')).toBeOnTheScreen();
  });

  it('does not describe a vehicle with an unknown speed as parked', async () => {
    mockTrack([buildPosition({ speedKmh: null })]);

    await renderLiveTracking();

    expect(screen.getByText('Last seen on')).toBeOnTheScreen();
  });

  it('names the district when no road is near', async () => {
    mockTrack([buildPosition({ speedKmh: 0 })], { road: null, district: 'Loop', address: 'Loop' });

    await renderLiveTracking();

    expect(screen.getByText('Parked near')).toBeOnTheScreen();
    expect(screen.getByText(/Loop/)).toBeOnTheScreen();
  });

  it('names an active alarm and keeps the heading arrow', async () => {
    mockTrack([buildPosition()], { state: 'alarm', activeAlarmTypes: ['overspeed'] });

    await renderLiveTracking();

    expect(screen.getByText('Speeding')).toBeOnTheScreen();
    expect(getMarkerImage()).toBe('movingAlarm');
  });

  it('counts the position age up between responses', async () => {
    mockTrack([buildPosition({ ts: buildPastTimestamp(3) })]);
    await renderLiveTracking();

    await advanceTime(4000);

    expect(screen.getByLabelText('Last update: 7 s ago')).toBeOnTheScreen();
  });

  it('shows the depot while it waits for the first position', async () => {
    mockTrack([], neverReportedStatus);

    await renderTracking();

    expect(await screen.findByText('Waiting for first signal')).toBeOnTheScreen();
    expect(getMapFeatures('depot')).toHaveLength(1);
  });

  it('starts tracking when the first position arrives', async () => {
    mockTrack([], neverReportedStatus);
    await renderTracking();
    await screen.findByText('Waiting for first signal');

    await sendStatusUpdate({ position: buildPosition({ lng: 2, lat: 1 }) });

    expect(getMapProps().marker?.coordinate).toEqual([2, 1]);
  });
});

describe('stale position', () => {
  it('shows no banner before the position age exceeds 5 minutes', async () => {
    mockTrack([buildPosition({ ts: buildPastTimestamp(297) })]);

    await renderLiveTracking();

    expect(screen.queryByText(STALE_TITLE)).toBeNull();
  });

  it('shows the banner at 5 minutes without a new response', async () => {
    const requests = mockTrack([buildPosition({ ts: buildPastTimestamp(297) })]);
    await renderLiveTracking();

    await advanceTime(4000);

    expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
    expect(getMarkerImage()).toBe('stale');
    expect(requests).toHaveLength(1);
  });

  it.each([
    { clockErrorHours: 2, ageSeconds: 3, expectedBadge: 'Live' },
    { clockErrorHours: -2, ageSeconds: 420, expectedBadge: 'Stale' },
  ])(
    'reads $expectedBadge at $ageSeconds s with a phone clock $clockErrorHours h off',
    async (testCase) => {
      jest.setSystemTime(Date.parse(NOW) + testCase.clockErrorHours * 3_600_000);
      const body = buildTrackResponse([
        buildPosition({ ts: buildPastTimestamp(testCase.ageSeconds) }),
      ]);
      const headers = { Date: new Date(NOW).toUTCString() };
      mockRoute('get', TRACK_PATH, () =>
        HttpResponse.json({ ...body, serverTime: NOW }, { headers }),
      );

      await renderLiveTracking();

      expect(screen.getByText(testCase.expectedBadge)).toBeOnTheScreen();
    },
  );
});

describe('failures', () => {
  it('shows a skeleton until the first response', async () => {
    mockRoute('get', TRACK_PATH, () => new Promise(() => undefined));

    await renderTracking();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the vehicle on retry after the first request fails', async () => {
    mockRouteError('get', TRACK_PATH, 500, 'internal_error');
    await renderTracking();
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    mockTrack([buildPosition()]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  it('keeps the position and hides the Live badge when a poll fails', async () => {
    mockTrack([buildPosition()]);
    await renderLiveTracking();
    mockRouteError('get', TRACK_PATH, 500, 'internal_error');

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText('Couldn’t refresh the position')).toBeOnTheScreen();
    expect(screen.getByText('N Orleans St')).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  it('keeps the position when the server is unreachable', async () => {
    mockTrack([buildPosition()]);
    await renderLiveTracking();
    mockServerOutage();

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText('Server unreachable since 9:41')).toBeOnTheScreen();
    expect(screen.getByText('Last seen on')).toBeOnTheScreen();
  });

  it('opens on the cached position when the phone is offline', async () => {
    mockTrack([buildPosition()]);
    const { navigation, queryClient, services } = await renderLiveTracking();
    queryClient.setQueryData(queryKeys.vehicles.fleet, [
      buildVehicle({ id: 'vehicle-2', road: 'W Lake St' }),
    ]);
    mockServerOutage();
    act(() => services.network.setConnected(false));

    await act(async () => navigation.navigate('Tracking', { vehicleId: 'vehicle-2' }));

    expect(await screen.findByText('Offline since 9:41')).toBeOnTheScreen();
    expect(screen.getByText('W Lake St')).toBeOnTheScreen();
  });

  it('opens on the newest of several cached positions', async () => {
    mockRoute('get', TRACK_PATH, () => new Promise(() => undefined));
    const { navigation, queryClient } = await renderTracking();
    const oldPosition = buildPosition({ ts: buildPastTimestamp(3_600) });
    queryClient.setQueryData(queryKeys.vehicles.search('482'), [
      buildVehicle({ id: 'vehicle-2', road: 'W Erie St', position: oldPosition }),
    ]);
    queryClient.setQueryData(queryKeys.vehicles.search('4821'), [
      buildVehicle({ id: 'vehicle-2', road: 'W Lake St' }),
    ]);

    await act(async () => navigation.navigate('Tracking', { vehicleId: 'vehicle-2' }));

    expect(screen.getByText('W Lake St')).toBeOnTheScreen();
  });

  it('removes the map as soon as access is revoked', async () => {
    mockTrack([buildPosition()]);
    await renderLiveTracking();
    mockRouteError('get', TRACK_PATH, 404, 'not_found');

    await sendServerMessage({ type: 'accessChanged' });

    expect(await screen.findByText('Vehicle no longer available')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(FakeMap)).toBeNull();
  });

  it('stays unavailable when a refetch starts after access is revoked', async () => {
    mockTrack([buildPosition()]);
    await renderLiveTracking();
    mockRouteError('get', TRACK_PATH, 404, 'not_found');
    await sendServerMessage({ type: 'accessChanged' });
    await screen.findByText('Vehicle no longer available');
    await setAppState('background');
    mockRoute('get', TRACK_PATH, () => new Promise(() => undefined));

    await setAppState('active');
    await advanceTime(1000);

    expect(screen.getByText('Vehicle no longer available')).toBeOnTheScreen();
  });

  it('stops polling a vehicle that the user cannot see', async () => {
    const requests = mockRouteError('get', TRACK_PATH, 404, 'not_found');
    await renderTracking();
    await screen.findByText('Vehicle no longer available');

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(requests).toHaveLength(1);
  });
});
