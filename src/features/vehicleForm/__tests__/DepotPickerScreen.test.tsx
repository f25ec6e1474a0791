import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMapFeatures, getMapProps } from '../../../../test/fakes/FakeMap';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { DEPOT, mockAddressRoute } from '../../../../test/renderVehicleForm';
import { mockRouteError } from '../../../../test/server';
import { toCoordinate } from '../../../components/map/coordinates';
import type { Depot } from '../../../lib/routes';
import { DepotPickerScreen } from '../../../screens/DepotPickerScreen';

const PHONE_LOCATION = { lat: 31.23, lng: 121.47 };

function renderPicker(depot?: Depot) {
  mockAddressRoute();
  const services = createFakeServices();
  services.location.coordinates = PHONE_LOCATION;
  return renderScreen('DepotPicker', DepotPickerScreen, { params: { depot }, services });
}

function expectPinAt(depot: Depot) {
  expect(getMapFeatures('depot')).toMatchObject([
    { geometry: { coordinates: toCoordinate(depot) } },
  ]);
}

it('disables confirmation until a point is selected', async () => {
  await renderPicker();

  expect(await screen.findByRole('button', { name: 'Use this depot' })).toBeDisabled();
});

it('opens at the phone location when there is no depot and no fleet', async () => {
  await renderPicker();

  await waitFor(() => expect(getMapProps().camera?.center).toEqual(toCoordinate(PHONE_LOCATION)));
});

it('shows the pin and the address of the initial depot', async () => {
  await renderPicker(DEPOT);

  expect(await screen.findByText('W Lake St, West Loop')).toBeOnTheScreen();
  expectPinAt(DEPOT);
});

it('shows coordinates when the address lookup fails', async () => {
  await renderPicker(DEPOT);
  await screen.findByText('W Lake St, West Loop');
  mockRouteError('get', '/address', 500, 'internal_error');

  act(() => getMapProps().onPress?.([-87.6, 41.9]));

  expect(await screen.findByText('41.90000, -87.60000')).toBeOnTheScreen();
});

it('returns the pressed point to the vehicle form', async () => {
  const { navigation } = await renderPicker();
  act(() => getMapProps().onPress?.(toCoordinate(DEPOT)));

  await pressButton('Use this depot');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'VehicleForm',
    params: { depot: DEPOT },
  });
});

it('selects typed coordinates', async () => {
  await renderPicker();
  await pressButton('Enter coordinates');
  fireEvent.changeText(screen.getByLabelText('Latitude, longitude'), '41.8857, -87.6522');

  await pressButton('Show on map');

  await waitFor(() => expectPinAt(DEPOT));
});

it('shows an error for text that is not coordinates', async () => {
  await renderPicker();
  await pressButton('Enter coordinates');
  fireEvent.changeText(screen.getByLabelText('Latitude, longitude'), 'W Lake St');

  await pressButton('Show on map');

  expect(await screen.findByText(/Enter the latitude, then the longitude/)).toBeOnTheScreen();
});

it('selects the phone location', async () => {
  await renderPicker(DEPOT);

  await pressButton('Go to my location');

  await waitFor(() => expectPinAt(PHONE_LOCATION));
});
