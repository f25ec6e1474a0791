import { act, screen, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { advanceTime } from '../../../../test/clock';
import { buildPositionAt, buildTrackResponse } from '../../../../test/factories/tracking';
import { getMapFeatures, getMapProps } from '../../../../test/fakes/FakeMap';
import { mockRoute } from '../../../../test/server';
import { mockTrack, renderLiveTracking, TRACK_PATH } from '../../../../test/renderTracking';
import { sendStatusUpdate } from '../../../../test/socket';
import { POLL_INTERVAL_MS } from '../useTrackPoll';

/** The longitudes of the trail line, followed by those of the marker's tail from where it ends. */
function getDrawnTrail() {
  const { waypoints = [], coordinate } = getMapProps().marker!;
  const line = getMapFeatures('trail')[0]?.geometry;
  const completedTrail = line?.type === 'LineString' ? line.coordinates.slice(0, -1) : [];
  return [...completedTrail, ...waypoints, coordinate].map(([lng]) => lng);
}

const buildPositions = (...seconds: number[]) => seconds.map((value) => buildPositionAt(value));

async function startTracking() {
  mockTrack(buildPositions(1));
  return renderLiveTracking();
}

it('extends the trail with each poll', async () => {
  await startTracking();
  mockTrack(buildPositions(4, 8));

  await advanceTime(POLL_INTERVAL_MS);

  await waitFor(() => expect(getDrawnTrail()).toEqual([1, 4, 8]));
});

it('shows a socket position without waiting for the poll', async () => {
  await startTracking();

  await sendStatusUpdate({ position: buildPositionAt(3), road: 'W Erie St' });

  expect(getDrawnTrail()).toEqual([1, 3]);
  expect(screen.getByText('W Erie St')).toBeOnTheScreen();
});

it('ignores socket updates of other vehicles', async () => {
  await startTracking();

  await sendStatusUpdate({ id: 'vehicle-2', position: buildPositionAt(3) });

  expect(getDrawnTrail()).toEqual([1]);
});

it('fills in the positions that the socket skipped, in order and once each', async () => {
  await startTracking();
  await sendStatusUpdate({ position: buildPositionAt(6) });
  mockTrack(buildPositions(3, 6, 9));

  await advanceTime(POLL_INTERVAL_MS);

  await waitFor(() => expect(getDrawnTrail()).toEqual([1, 3, 6, 9]));
});

it('keeps the socket position when a poll returns an older one', async () => {
  await startTracking();
  await sendStatusUpdate({ position: buildPositionAt(9) });
  mockTrack(buildPositions(5));

  await advanceTime(POLL_INTERVAL_MS);

  await waitFor(() => expect(getDrawnTrail()).toEqual([1, 5, 9]));
});

it('polls after the last polled position while socket updates keep arriving', async () => {
  await startTracking();
  const requests = mockTrack(buildPositions(10));

  for (const position of buildPositions(2, 4, 6, 8, 10)) {
    await sendStatusUpdate({ position });
    await advanceTime(POLL_INTERVAL_MS / 5);
  }

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]!.query).toEqual({ afterTs: buildPositionAt(1).ts });
});

it('requests the next page at once when a poll has more positions', async () => {
  await startTracking();
  const lastPage = buildTrackResponse(buildPositions(7));
  const pages = [{ ...lastPage, positions: buildPositions(3, 5), hasMore: true }, lastPage];
  mockRoute('get', TRACK_PATH, () => pages.shift());

  await advanceTime(POLL_INTERVAL_MS);

  await waitFor(() => expect(getDrawnTrail()).toEqual([1, 3, 5, 7]));
});

it('sends no poll in the background', async () => {
  await startTracking();
  const requests = mockTrack(buildPositions(5));

  await setAppState('background');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(requests).toHaveLength(0);
});

it('catches up as soon as the app returns to the foreground', async () => {
  await startTracking();
  await setAppState('background');
  mockTrack(buildPositions(2, 3));

  await setAppState('active');

  await waitFor(() => expect(getDrawnTrail()).toEqual([1, 2, 3]));
});

it('sends no poll while another screen has focus', async () => {
  const { navigation } = await startTracking();
  const requests = mockTrack(buildPositions(5));

  act(() => navigation.navigate('Alarms'));
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(requests).toHaveLength(0);
});

it('starts a new trail when the screen opens again', async () => {
  const { navigation } = await startTracking();
  act(() => navigation.goBack());
  await advanceTime(30_000);
  mockTrack(buildPositions(29));

  act(() => navigation.navigate('Tracking', { vehicleId: 'vehicle-1' }));

  await waitFor(() => expect(getDrawnTrail()).toEqual([29]));
});
