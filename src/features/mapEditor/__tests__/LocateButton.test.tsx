import { screen, waitFor } from '@testing-library/react-native';

import type { FakeLocationProvider } from '../../../../dev/fakes/FakeLocationProvider';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderComponent } from '../../../../test/render';
import { LocateButton } from '../LocateButton';

async function pressLocateButton(locationState: Partial<FakeLocationProvider>) {
  const services = createFakeServices();
  const location = Object.assign(services.location, locationState);
  const onLocate = jest.fn();
  await renderComponent(<LocateButton onLocate={onLocate} />, { services });
  await pressButton('Go to my location');
  return { location, onLocate };
}

it('shows an explanation before the system prompt', async () => {
  const { location } = await pressLocateButton({ permission: 'undetermined' });

  expect(await screen.findByText('Use your location?')).toBeOnTheScreen();
  expect(location.permission).toBe('undetermined');
});

it('reports the location once the permission is granted', async () => {
  const coordinates = { lat: 31.23, lng: 121.47 };
  const { onLocate } = await pressLocateButton({ permission: 'undetermined', coordinates });

  await pressButton('Continue');

  await waitFor(() => expect(onLocate).toHaveBeenCalledWith([121.47, 31.23]));
});

it('offers the system settings when the permission is blocked', async () => {
  await pressLocateButton({ permission: 'blocked' });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('states that no location was found', async () => {
  await pressLocateButton({ coordinates: null });

  expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
});
