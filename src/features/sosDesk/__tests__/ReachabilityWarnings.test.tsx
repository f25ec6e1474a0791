import { screen, waitFor } from '@testing-library/react-native';

import { buildSosReachability } from '../../../../test/factories/sosCalls';
import { buildUser } from '../../../../test/factories/users';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderComponent, type RenderOptions } from '../../../../test/render';
import { mockRoute } from '../../../../test/server';
import type { Schemas } from '../../../services/api/types';
import { ReachabilityWarnings } from '../ReachabilityWarnings';

function renderWarnings(overrides: Partial<Schemas['SosReachability']>, options?: RenderOptions) {
  mockRoute('get', '/sos-calls/reachability', buildSosReachability(overrides));
  return renderComponent(<ReachabilityWarnings />, options);
}

it('shows nothing to a reachable administrator', async () => {
  const { queryClient } = await renderWarnings({});

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByRole('heading')).toBeNull();
});

it.each([
  ['isPushAvailable', 'No push alerts', /^Not set up on your server/],
  ['hasPushToken', 'No push alerts', /isn’t registered/],
  ['isVoiceAvailable', 'No backup phone call', /^Not set up on your server/],
])('explains %s=false', async (field, expectedTitle, expectedReason) => {
  await renderWarnings({ [field]: false });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('opens the system settings when notifications are blocked', async () => {
  const services = createFakeServices();
  services.pushGateway.permission = 'blocked';
  await renderWarnings({ hasPushToken: false }, { services });

  await pressButton(/Turn on notifications/);

  expect(services.urlOpener.hasOpenedSettings).toBe(true);
});

it('opens the profile of an administrator with no phone number', async () => {
  const { navigation } = await renderWarnings({}, { user: buildUser({ phone: null }) });

  await pressButton(/Add your phone number/);

  expect(navigation.getCurrentRoute()?.name).toBe('Profile');
});
