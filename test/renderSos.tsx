import { fireEvent, screen } from '@testing-library/react-native';

import { SosQueueProvider } from '../src/features/sos/SosQueueProvider';
import type { SosCall, SosRequest } from '../src/features/sos/types';
import { SosScreen } from '../src/screens/SosScreen';
import { buildSosCall } from './factories/sosCalls';
import { buildUser } from './factories/users';
import { pressButton } from './interactions';
import { type RenderOptions, renderScreen } from './render';
import { buildPage, mockRoute } from './server';

export const DRIVER = buildUser({ id: 'driver-1', role: 'driver' });

function SosScreenWithQueue() {
  return (
    <SosQueueProvider>
      <SosScreen />
    </SosQueueProvider>
  );
}

export function renderSosScreen(options: RenderOptions = {}) {
  return renderScreen('Sos', SosScreenWithQueue, { user: DRIVER, ...options });
}

export function findSosButton() {
  return screen.findByRole('button', { name: 'SOS' });
}

export async function sendSos() {
  fireEvent(await findSosButton(), 'accessibilityTap');
  await pressButton('Send SOS');
}

/** Accepts each posted call and lists it afterwards. Returns the recorded POST requests. */
export function mockSosRoutes(overrides: Partial<SosCall> = {}) {
  let calls: SosCall[] = [];
  mockRoute('get', '/sos-calls', () => buildPage(calls));
  return mockRoute('post', '/sos-calls', ({ body }) => {
    const { clientRef } = body as SosRequest;
    calls = [buildSosCall({ id: clientRef, clientRef, ...overrides })];
    return calls[0];
  });
}
