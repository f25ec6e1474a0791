import type { StackParamList } from '../src/lib/routes';
import { PlaybackScreen } from '../src/screens/PlaybackScreen';
import { buildVehicleDetail } from './factories/vehicles';
import { renderScreen, type RenderOptions } from './render';
import { mockRoute } from './server';

export const PLAYBACK_PATH = '/vehicles/:id/playback';

/** The caller mocks `PLAYBACK_PATH`. */
export async function renderPlayback(
  params?: Partial<StackParamList['Playback']>,
  options?: RenderOptions,
) {
  const vehicle = buildVehicleDetail();
  mockRoute('get', '/vehicles/:id', vehicle);
  const addressRequests = mockRoute('get', '/address', {
    address: 'N Canal St, West Loop',
    road: 'N Canal St',
    district: 'West Loop',
  });
  const view = await renderScreen('Playback', PlaybackScreen, {
    ...options,
    params: { vehicleId: vehicle.id, ...params },
  });
  return { ...view, addressRequests };
}
