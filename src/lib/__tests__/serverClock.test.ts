import { act, renderHook } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp, NOW } from '../../../test/clock';
import { getServerTime, restoreServerClock, syncServerClock, useServerTime } from '../serverClock';

const SERVER_TIME = buildPastTimestamp(3_600);

it('keeps counting from the last server time', () => {
  syncServerClock(SERVER_TIME);

  jest.advanceTimersByTime(5_000);

  expect(getServerTime()).toBe(Date.parse(SERVER_TIME) + 5_000);
});

it.each([
  ['a difference that latency explains', buildPastTimestamp(1)],
  ['an invalid timestamp', 'not a date'],
])('ignores %s', (_description, serverTime) => {
  syncServerClock(serverTime);

  expect(getServerTime()).toBe(Date.parse(NOW));
});

it('restores the stored offset', async () => {
  syncServerClock(SERVER_TIME);

  await restoreServerClock();

  expect(getServerTime()).toBe(Date.parse(SERVER_TIME));
});

it('re-renders useServerTime at its interval', async () => {
  const { result } = renderHook(() => useServerTime(1_000));

  await advanceTime(1_000);

  expect(result.current).toBe(Date.parse(NOW) + 1_000);
});

it('re-renders useServerTime when the offset changes', () => {
  const { result } = renderHook(() => useServerTime(60_000));

  act(() => syncServerClock(SERVER_TIME));

  expect(result.current).toBe(Date.parse(SERVER_TIME));
});
