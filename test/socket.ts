import { act } from '@testing-library/react-native';

import type { VehicleStatusUpdate } from '../src/features/vehicles/types';
import type { ServerMessage } from '../src/services/socket/SocketClient';
import { advanceTime } from './clock';
import { buildStatusUpdate } from './factories/vehicles';
import { FakeWebSocket } from './fakes/FakeWebSocket';

export async function sendServerMessage(message: ServerMessage) {
  await act(async () => FakeWebSocket.getLatest().simulateMessage(message));
}

/** Completes the handshake. Until then, the app treats the socket as blocked. */
export async function connectSocket() {
  FakeWebSocket.getLatest().simulateOpen();
  await sendServerMessage({ type: 'ready', serverTime: new Date().toISOString() });
}

export async function sendStatusUpdate(overrides: Partial<VehicleStatusUpdate>) {
  const updates = [buildStatusUpdate(overrides)];
  await sendServerMessage({
    type: 'vehicleUpdates',
    serverTime: new Date().toISOString(),
    updates,
  });
  // React Query notifies components in a zero-delay timer.
  await advanceTime(0);
}
