import * as Location from 'expo-location';

import { expoLocation } from '../location';

jest.mock('expo-location');

const location = jest.mocked(Location);

function buildLocation(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

beforeEach(() => {
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
});

it.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('converts status=%s, canAskAgain=%s to %s', async (status, canAskAgain, expectedState) => {
  const response = { status, canAskAgain } as Location.LocationPermissionResponse;
  location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await expoLocation.getPermission()).toBe(expectedState);
});

it('prefers the current position to the cached position', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(1, 2));
  location.getCurrentPositionAsync.mockResolvedValue(buildLocation(41.88, -87.63));

  expect(await expoLocation.getCurrentCoordinates(3_000)).toEqual({ lat: 41.88, lng: -87.63 });
});

it('returns a recent cached position at the timeout', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(41.88, -87.63));

  const coordinates = expoLocation.getCurrentCoordinates(3_000);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await coordinates).toEqual({ lat: 41.88, lng: -87.63 });
});

it('returns null at the timeout without a cached position', async () => {
  const coordinates = expoLocation.getCurrentCoordinates(3_000);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await coordinates).toBeNull();
});

it('returns null at once without permission', async () => {
  location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await expoLocation.getCurrentCoordinates(3_000)).toBeNull();
});

it('removes a watch that is cancelled before it has started', async () => {
  const subscription = { remove: jest.fn() };
  location.watchPositionAsync.mockResolvedValue(subscription);

  const unsubscribe = expoLocation.watchCoordinates(jest.fn());
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.remove).toHaveBeenCalled();
});
