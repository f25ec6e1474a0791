import { act } from '@testing-library/react-native';

/** The time at the start of every test. Tests run in the UTC time zone. */
export const NOW = '2026-03-10T09:41:00.000Z';

/** Returns the ISO 8601 timestamp that is `seconds` before `NOW`. */
export function buildPastTimestamp(seconds: number) {
  return new Date(Date.parse(NOW) - seconds * 1000).toISOString();
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
