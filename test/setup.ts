import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

import { i18n } from '../src/i18n';
import { restoreServerClock } from '../src/lib/serverClock';
import { resetAppState } from './appState';
import { NOW } from './clock';
import { FakeWebSocket } from './fakes/FakeWebSocket';
import { server } from './server';

setUpTests();

beforeAll(() => {
  server.listen({ onUnhandledRequest: 'error' });
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

beforeEach(async () => {
  // Node's `fetch` depends on the functions that stay real.
  jest.useFakeTimers({
    now: Date.parse(NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  jest.clearAllMocks();
  FakeWebSocket.instances = [];
  resetAppState();
  await AsyncStorage.clear();
  await restoreServerClock();
  await i18n.changeLanguage('en');
});

afterEach(() => server.resetHandlers());

afterAll(() => server.close());
