import { act } from '@testing-library/react-native';

import type { ServerMessage } from '../src/services/socket/SocketClient';
import { FakeWebSocket } from './fakes/FakeWebSocket';

export async function sendServerMessage(message: ServerMessage) {
  await act(async () => FakeWebSocket.getLatest().simulateMessage(message));
}

/** Completes the handshake. Until then, the app treats the socket as blocked. */
export async function connectSocket() {
  FakeWebSocket.getLatest().simulateOpen();
  await sendServerMessage({ type: 'ready', serverTime: new Date().toISOString() });
}
