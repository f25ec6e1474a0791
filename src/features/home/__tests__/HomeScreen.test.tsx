import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import {
  buildPosition,
  buildVehicle,
  neverReportedStatus,
} from '../../../../test/factories/vehicles';
import { getMapFeatures, getMapProps, getMapSource } from '../../../../test/fakes/FakeMap';
import { pressPin, renderHome } from '../../../../test/renderHome';
import { mockServerOutage } from '../../../../test/server';
import { sendStatusUpdate } from '../../../../test/socket';
import { UPDATE_INTERVAL_MS } from '../../liveSync/CacheUpdater';

const buildPositionAtLng = (lng: number) => buildPosition({ lat: 0, lng });

const SWEEPER = buildVehicle({ id: 'sweeper', plate: 'SW-4821', position: buildPositionAtLng(1) });
const TANKER = buildVehicle({
  id: 'tanker',
  plate: 'TK-0482',
  state: 'alarm',
  position: buildPositionAtLng(3),
});
const NEVER_REPORTED = buildVehicle({ id: 'compactor', plate: 'CP-1094', ...neverReportedStatus });

const getPinIds = () => getMapFeatures('fleet').map(({ properties }) => properties?.id);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function moveSweeper(lng: number) {
  await sendStatusUpdate({ id: 'sweeper', position: buildPositionAtLng(lng) });
  await advanceTime(UPDATE_INTERVAL_MS);
}

describe('map', () => {
  it('draws a pin in its state for each vehicle that has a position', async () => {
    await renderHome([SWEEPER, TANKER, NEVER_REPORTED]);

    expect(getMapFeatures('fleet').map(({ properties }) => properties)).toMatchObject([
      { plate: 'SW-4821', image: 'moving', alarmCount: 0 },
      { plate: 'TK-0482', image: 'alarm', alarmCount: 1 },
    ]);
  });

  it('keeps text out of the source that draws the pins', async () => {
    await renderHome([SWEEPER, TANKER]);

    expect(getMapSource('fleet').layers.filter(({ style }) => 'textField' in style)).toEqual([]);
  });

  it('moves a pin on a socket update and keeps the camera unchanged', async () => {
    await renderHome([SWEEPER, TANKER]);
    const { camera } = getMapProps();

    await moveSweeper(2);

    expect(getMapFeatures('fleet')[0]?.geometry).toMatchObject({ coordinates: [2, 0] });
    expect(getMapProps().camera).toBe(camera);
  });

  it('sends nothing to the map while another screen covers it', async () => {
    const { navigation } = await renderHome([SWEEPER, TANKER]);
    const { sources } = getMapProps();
    act(() => navigation.navigate('Alarms'));

    await moveSweeper(2);

    expect(getMapProps().sources).toBe(sources);
  });

  it('fits the camera to the fleet', async () => {
    await renderHome([SWEEPER, TANKER]);

    expect(getMapProps().camera?.center).toEqual([2, 0]);
  });

  it('fits the current positions on request after the user has panned', async () => {
    await renderHome([SWEEPER, TANKER]);
    act(() => getMapProps().onGestureStart!());
    await moveSweeper(5);

    pressButton('Fit the map to the vehicles');

    expect(getMapProps().camera?.center).toEqual([4, 0]);
  });

  it('keeps the cached pins under the offline banner', async () => {
    const { services } = await renderHome([SWEEPER, TANKER]);
    mockServerOutage();

    act(() => services.network.setConnected(false));

    expect(await screen.findByText('Offline since 9:41')).toBeOnTheScreen();
    expect(getPinIds()).toEqual(['sweeper', 'tanker']);
  });
});

describe('state filter', () => {
  it('shows only the vehicles in the pressed state', async () => {
    await renderHome([SWEEPER, TANKER]);

    pressButton('Alarm: 1');

    expect(getPinIds()).toEqual(['tanker']);
  });

  it('shows every vehicle after a second press', async () => {
    await renderHome([SWEEPER, TANKER]);
    pressButton('Alarm: 1');

    pressButton('Alarm: 1');

    expect(getPinIds()).toEqual(['sweeper', 'tanker']);
  });

  it('explains a filter that leaves the map empty', async () => {
    await renderHome([SWEEPER, NEVER_REPORTED]);

    pressButton('Offline: 1');

    expect(screen.getByText('Nothing to show for this filter')).toBeOnTheScreen();
  });
});

describe('vehicle card', () => {
  it.each([
    ['Track', 'Tracking'],
    ['Playback', 'Playback'],
    ['Details', 'VehicleFile'],
  ])('leads from %s to the %s screen of the pressed vehicle', async (label, name) => {
    const { navigation } = await renderHome([SWEEPER, TANKER]);
    pressPin('tanker');

    pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { vehicleId: 'tanker' } });
  });

  it('exposes no default accessibility label of the sheet library', async () => {
    await renderHome([SWEEPER], 'driver');

    expect(screen.queryAllByLabelText(/bottom sheet/i)).toHaveLength(0);
  });

  it('follows the selected vehicle', async () => {
    await renderHome([SWEEPER, TANKER]);
    pressPin('sweeper');

    await moveSweeper(1.5);

    expect(getMapProps().marker?.coordinate).toEqual([1.5, 0]);
    expect(getMapProps().camera?.center).toEqual([1.5, 0]);
  });

  it('closes on a press on the map', async () => {
    await renderHome([SWEEPER, TANKER]);
    pressPin('sweeper');

    act(() => getMapProps().onPress!([9, 9]));

    expect(screen.queryByText('SW-4821')).toBeNull();
  });

  it('lets the user choose between vehicles whose pins overlap', async () => {
    await renderHome([SWEEPER, { ...TANKER, position: SWEEPER.position }]);
    pressPin('sweeper');

    fireEvent.press(screen.getByText('TK-0482'));

    expect(await screen.findByRole('heading', { name: 'TK-0482' })).toBeOnTheScreen();
  });

  it.each(['driver', 'family'] as const)(
    'is open at once for a %s with one vehicle',
    async (role) => {
      await renderHome([SWEEPER], role);

      expect(screen.getByRole('heading', { name: 'SW-4821' })).toBeOnTheScreen();
      expect(getMapProps().camera).toMatchObject({ center: [1, 0], zoom: 15 });
    },
  );

  it('reopens from the pin of the only vehicle', async () => {
    await renderHome([SWEEPER], 'driver');
    act(() => getMapProps().onPress!([9, 9]));

    pressPin('sweeper');

    expect(screen.getByRole('heading', { name: 'SW-4821' })).toBeOnTheScreen();
  });

  it('explains the empty map after the card of a vehicle without a position closes', async () => {
    await renderHome([NEVER_REPORTED], 'driver');

    act(() => getMapProps().onPress!([9, 9]));

    expect(screen.getByText(/appear on the map with their first signal/)).toBeOnTheScreen();
  });

  it('moves to the only vehicle when its first position arrives', async () => {
    await renderHome([{ ...SWEEPER, ...neverReportedStatus }]);

    await moveSweeper(2);

    await waitFor(() => expect(getMapProps().camera?.center).toEqual([2, 0]));
  });
});

describe('panel', () => {
  it.each([
    ['admin', 'Add vehicle'],
    ['family', 'Scan share code'],
    ['officer', 'Find a vehicle'],
  ] as const)('offers the %s role "%s" when there are no vehicles', async (role, name) => {
    await renderHome([], role);

    expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens the alarms from the bell with the unread count', async () => {
    const { navigation } = await renderHome([SWEEPER, TANKER]);

    fireEvent.press(await screen.findByRole('button', { name: 'Alarms, 3 unread' }));

    expect(navigation.getCurrentRoute()?.name).toBe('Alarms');
  });
});
