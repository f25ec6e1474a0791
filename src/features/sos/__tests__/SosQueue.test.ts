import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';

import { FakeLocationProvider } from '../../../../dev/fakes/FakeLocationProvider';
import { NOW } from '../../../../test/clock';
import { ApiError } from '../../../services/api/errors';
import { expoLocation } from '../../../services/device/expo/location';
import type { LocationProvider } from '../../../services/device/types';
import { SosQueue } from '../SosQueue';
import type { SosRequest } from '../types';

jest.mock('expo-location');

const NETWORK_ERROR = new ApiError(0, { code: 'network', message: 'No response' });
const REFUSAL = new ApiError(403, { code: 'forbidden', message: 'role=family is not allowed' });

async function startQueue({
  userId = 'driver-1',
  location = new FakeLocationProvider() as LocationProvider,
  error = undefined as Error | undefined,
} = {}) {
  const sendRequest = jest.fn(async (_request: SosRequest) => {
    if (error) throw error;
  });
  const queue = new SosQueue(userId, location, sendRequest);
  await queue.startSending();
  return { queue, sendRequest };
}

/** Leaves a call in storage, as an app that is closed while offline does. */
async function storeUnsentCall() {
  const { queue, sendRequest } = await startQueue({ error: NETWORK_ERROR });
  await queue.enqueueCall('vehicle-1');
  queue.stopSending();
  return sendRequest.mock.lastCall![0];
}

function createHangingLocation() {
  jest.mocked(Location.getLastKnownPositionAsync).mockReturnValue(new Promise(() => undefined));
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  return expoLocation;
}

it('sends the vehicle, the time and the phone position', async () => {
  const { queue, sendRequest } = await startQueue();

  await queue.enqueueCall('vehicle-1');

  expect(sendRequest).toHaveBeenCalledWith({
    clientRef: expect.any(String),
    vehicleId: 'vehicle-1',
    triggeredAt: NOW,
    positionTs: NOW,
    ...new FakeLocationProvider().coordinates,
  });
});

it('sends no coordinates and shows no prompt without location permission', async () => {
  const location = Object.assign(new FakeLocationProvider(), { permission: 'undetermined' });
  const { queue, sendRequest } = await startQueue({ location });

  await queue.enqueueCall('vehicle-1');

  expect(sendRequest.mock.lastCall![0]).not.toHaveProperty('lat');
  expect(location.permission).toBe('undetermined');
});

it('sends after 3 seconds when the location request hangs', async () => {
  const { queue, sendRequest } = await startQueue({ location: createHangingLocation() });

  void queue.enqueueCall('vehicle-1');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('stores the call before the location request completes', async () => {
  const { queue } = await startQueue({ location: createHangingLocation() });
  void queue.enqueueCall('vehicle-1');
  await jest.advanceTimersByTimeAsync(0);
  queue.stopSending();

  const { sendRequest } = await startQueue();

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('sends the call when device storage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { queue, sendRequest } = await startQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await queue.enqueueCall('vehicle-1');

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('retries every 15 seconds with one clientRef', async () => {
  const { queue, sendRequest } = await startQueue({ error: NETWORK_ERROR });
  await queue.enqueueCall('vehicle-1');

  await jest.advanceTimersByTimeAsync(44_999);

  const clientRefs = sendRequest.mock.calls.map(([request]) => request.clientRef);
  expect(clientRefs).toEqual(Array(3).fill(clientRefs[0]));
});

it('retries while the previous request has no response', async () => {
  const { queue, sendRequest } = await startQueue();
  sendRequest.mockReturnValueOnce(new Promise(() => undefined));

  void queue.enqueueCall('vehicle-1');
  await jest.advanceTimersByTimeAsync(15_000);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

it('sends the newest known position with a retry', async () => {
  const location = new FakeLocationProvider();
  const { queue, sendRequest } = await startQueue({ location, error: NETWORK_ERROR });
  await queue.enqueueCall('vehicle-1');

  for (const coordinates of [{ lat: 42, lng: -88 }, null]) {
    location.coordinates = coordinates;
    await jest.advanceTimersByTimeAsync(15_000);
  }

  expect(sendRequest.mock.lastCall![0]).toMatchObject({
    lat: 42,
    positionTs: '2026-03-10T09:41:15.000Z',
  });
});

it('ignores a second call while one is queued', async () => {
  const { queue, sendRequest } = await startQueue();

  await Promise.all([queue.enqueueCall('vehicle-1'), queue.enqueueCall('vehicle-1')]);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('sends the same request after a restart', async () => {
  const request = await storeUnsentCall();

  const { sendRequest } = await startQueue();

  expect(sendRequest).toHaveBeenCalledWith(request);
});

it('does not send the stored call of another user', async () => {
  await storeUnsentCall();

  const { sendRequest } = await startQueue({ userId: 'driver-2' });

  expect(sendRequest).not.toHaveBeenCalled();
});

it('removes a confirmed call from storage', async () => {
  const { queue } = await startQueue();

  await queue.enqueueCall('vehicle-1');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('sends nothing after it is stopped', async () => {
  const { queue, sendRequest } = await startQueue({ error: NETWORK_ERROR });
  await queue.enqueueCall('vehicle-1');

  queue.stopSending();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it('does not send a call that is cancelled during the location request', async () => {
  const { queue, sendRequest } = await startQueue({ location: createHangingLocation() });
  void queue.enqueueCall('vehicle-1');
  await jest.advanceTimersByTimeAsync(1_000);

  queue.removeCall(queue.getSnapshot()!.request.clientRef);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendRequest).not.toHaveBeenCalled();
});

it.each([
  [401, 2],
  [403, 1],
  [422, 1],
  [429, 2],
  [503, 2],
])('after status=%i has made %i attempts in 15 seconds', async (status, expectedCount) => {
  const error = new ApiError(status, { code: 'internal_error', message: 'Mock error' });
  const { queue, sendRequest } = await startQueue({ error });
  await queue.enqueueCall('vehicle-1');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});

it('does not resend a refused call after a restart', async () => {
  const { queue } = await startQueue({ error: REFUSAL });
  await queue.enqueueCall('vehicle-1');
  queue.stopSending();

  const { sendRequest } = await startQueue();

  expect(sendRequest).not.toHaveBeenCalled();
});

it('keeps a call refused when an earlier attempt fails afterwards', async () => {
  const { queue, sendRequest } = await startQueue({ error: REFUSAL });
  sendRequest.mockImplementationOnce(
    () => new Promise((_resolve, reject) => setTimeout(reject, 18_000, NETWORK_ERROR)),
  );

  void queue.enqueueCall('vehicle-1');
  await jest.advanceTimersByTimeAsync(18_000);

  expect(queue.getSnapshot()?.state).toBe('refused');
});

it('starts empty when the stored call is not valid JSON', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem('sosQueue.driver-1', '{"request":');

  const { queue } = await startQueue();

  expect(queue.getSnapshot()).toBeNull();
});
