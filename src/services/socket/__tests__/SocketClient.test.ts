import { NOW } from '../../../../test/clock';
import { FakeWebSocket } from '../../../../test/fakes/FakeWebSocket';
import {
  CONNECT_TIMEOUT_MS,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  SocketClient,
  TOKEN_REJECTED_CLOSE_CODE,
} from '../SocketClient';

const heartbeat = { type: 'heartbeat', serverTime: NOW };

function connectClient() {
  const handlers = {
    onMessage: jest.fn(),
    onConnectionLost: jest.fn(),
    onTokenRejected: jest.fn(),
  };
  const client = new SocketClient({ apiUrl: 'https://api.test', token: 'token-1', ...handlers });
  client.connect();
  return { client, socket: FakeWebSocket.getLatest(), ...handlers };
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  FakeWebSocket.getLatest().simulateClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));

afterEach(() => jest.mocked(Math.random).mockRestore());

it('connects with TLS and without the token in the URL', () => {
  const { socket } = connectClient();

  expect(socket.url).toBe('wss://api.test/live');
});

it('authenticates with its first message', () => {
  const { socket } = connectClient();

  socket.simulateOpen();

  expect(socket.sentMessages).toEqual([{ type: 'authenticate', token: 'token-1' }]);
});

it('doubles the reconnect delay up to 30 seconds', () => {
  connectClient();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay after a message', () => {
  connectClient();
  measureReconnectDelay();
  measureReconnectDelay();

  FakeWebSocket.getLatest().simulateMessage(heartbeat);

  expect(measureReconnectDelay()).toBe(1_000);
});

it('abandons a connection attempt that times out', () => {
  const { socket } = connectClient();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
});

it('reconnects when heartbeats stop', () => {
  const { socket } = connectClient();
  socket.simulateMessage(heartbeat);

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('stays connected while heartbeats arrive', () => {
  const { socket } = connectClient();

  for (let index = 0; index < 3; index += 1) {
    socket.simulateMessage(heartbeat);
    jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
  }

  expect(socket.isClosed).toBe(false);
});

it('does not reconnect after the token is rejected', () => {
  const { socket } = connectClient();

  socket.simulateClose(TOKEN_REJECTED_CLOSE_CODE);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it('cancels a scheduled reconnect on disconnect', () => {
  const { client, socket } = connectClient();
  socket.simulateClose();

  client.disconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
