import { screen } from '@testing-library/react-native';

import type { Position } from '../src/features/tracking/trail';
import type { VehicleDetail } from '../src/features/vehicles/types';
import { TrackingScreen } from '../src/screens/TrackingScreen';
import { buildTrackResponse } from './factories/tracking';
import { buildUser } from './factories/users';
import type { FakeServices } from './fakes/services';
import { renderScreen } from './render';
import { mockRoute } from './server';

export const TRACK_PATH = '/vehicles/:id/track';

export function mockTrack(positions: Position[], overrides?: Partial<VehicleDetail>) {
  return mockRoute('get', TRACK_PATH, () => buildTrackResponse(positions, overrides));
}

export function renderTracking(services?: FakeServices) {
  const user = buildUser({ role: 'officer' });
  return renderScreen('Tracking', TrackingScreen, {
    user,
    services,
    params: { vehicleId: 'vehicle-1' },
  });
}

/** Also waits until the first position is on screen. */
export async function renderLiveTracking(services?: FakeServices) {
  const result = await renderTracking(services);
  await screen.findByRole('button', { name: 'Navigate to vehicle' });
  return result;
}
