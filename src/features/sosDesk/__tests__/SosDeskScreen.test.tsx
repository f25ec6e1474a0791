import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp } from '../../../../test/clock';
import {
  buildReceivedSosCall,
  buildResolvedSosCall,
  buildSosCall,
  buildSosReachability,
} from '../../../../test/factories/sosCalls';
import { getMapFeatures } from '../../../../test/fakes/FakeMap';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import { sendServerMessage } from '../../../../test/socket';
import { SosDeskScreen } from '../../../screens/SosDeskScreen';
import type { SosCall } from '../../sos/types';

beforeEach(() => {
  mockRoute('get', '/sos-calls/reachability', buildSosReachability());
});

function mockCalls(calls: SosCall[]) {
  mockRoute('get', '/sos-calls', ({ query }) =>
    buildPage(calls.filter(({ state }) => (state === 'resolved') === (query.state === 'resolved'))),
  );
}

async function renderDesk(calls: SosCall[]) {
  mockCalls(calls);
  const view = await renderScreen('SosDesk', SosDeskScreen);
  await screen.findByText(/open calls?$/);
  return view;
}

function getDriverNames() {
  return screen.getAllByText(/ · SW-4821$/).map(({ props }) => props.children.split(' · ')[0]);
}

it('shows the driver, vehicle, address and map of a call', async () => {
  await renderDesk([buildSosCall()]);

  expect(screen.getByText('Luis Ortega · SW-4821')).toBeOnTheScreen();
  expect(screen.getByText('W Grand Ave, River North')).toBeOnTheScreen();
  expect(getMapFeatures('location')).toMatchObject([
    { geometry: { coordinates: [-87.6371, 41.8916] } },
  ]);
});

it.each([
  ['phone', 'Phone location · 7 min ago'],
  ['terminal', 'Tracker position · 7 min ago'],
] as const)('shows the age of a position with source=%s', async (source, expectedText) => {
  const position = { ...buildSosCall().position!, source, ts: buildPastTimestamp(7 * 60) };

  await renderDesk([buildSosCall({ position })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts the waiting time', async () => {
  await renderDesk([buildSosCall()]);

  await advanceTime(23_000);

  expect(screen.getByText('1:05')).toBeOnTheScreen();
});

it('lists unacknowledged calls first, oldest first', async () => {
  await renderDesk([
    buildSosCall({ id: '1', driverName: 'Newer', createdAt: buildPastTimestamp(5) }),
    buildSosCall({ id: '2', driverName: 'Older', createdAt: buildPastTimestamp(50) }),
    buildReceivedSosCall({ id: '3', driverName: 'Oldest', createdAt: buildPastTimestamp(500) }),
  ]);

  expect(getDriverNames()).toEqual(['Older', 'Newer', 'Oldest']);
});

it('lists the most recently acknowledged call above other received calls', async () => {
  await renderDesk([
    buildReceivedSosCall({ id: '1', driverName: 'First', acknowledgedAt: buildPastTimestamp(30) }),
    buildReceivedSosCall({ id: '2', driverName: 'Second', acknowledgedAt: buildPastTimestamp(1) }),
  ]);

  expect(getDriverNames()).toEqual(['Second', 'First']);
});

it('says that a queued call arrived late', async () => {
  await renderDesk([buildSosCall({ triggeredAt: buildPastTimestamp(42 + 12 * 60) })]);

  expect(screen.getByText('Raised at 9:28, but arrived 12 min later')).toBeOnTheScreen();
});

it('calls the driver back', async () => {
  const { services } = await renderDesk([buildSosCall()]);

  await pressButton('Call back');

  expect(services.urlOpener.openedUrls).toEqual(['tel:+13125550142']);
});

it('disables the call button for a driver with no phone', async () => {
  await renderDesk([buildSosCall({ driverPhone: null })]);

  expect(screen.getByRole('button', { name: 'No phone' })).toBeDisabled();
});

it('opens live tracking of the vehicle', async () => {
  const { navigation } = await renderDesk([buildSosCall()]);

  await pressButton('Track');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tracking',
    params: { vehicleId: 'vehicle-1' },
  });
});

it('offers no tracking for a call with no vehicle', async () => {
  await renderDesk([buildSosCall({ vehicleId: null, plate: null })]);

  expect(screen.getByText('Luis Ortega · No vehicle')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Track' })).toBeNull();
});

it('hands the position of the call to the map app', async () => {
  const { services } = await renderDesk([buildSosCall()]);

  await pressButton('Navigate');

  expect(services.urlOpener.openedUrls).toEqual([expect.stringContaining('41.891600,-87.637100')]);
});

it('offers no navigation for a call with no position', async () => {
  await renderDesk([buildSosCall({ position: null })]);

  expect(screen.getByText('Location unknown')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
});

it('acknowledges a call', async () => {
  await renderDesk([buildSosCall()]);
  const requests = mockRoute('post', '/sos-calls/call-1/acknowledge', buildReceivedSosCall());
  mockCalls([buildReceivedSosCall()]);

  await pressButton('Acknowledge');

  expect(await screen.findByText('Received by Dana Reyes')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('shows that a colleague acknowledged the call first', async () => {
  await renderDesk([buildSosCall()]);
  mockRouteError('post', '/sos-calls/call-1/acknowledge', 409, 'sos_already_handled');
  mockCalls([buildReceivedSosCall({ acknowledgedByName: 'Priya Nair' })]);

  await pressButton('Acknowledge');

  expect(await screen.findByText('This call has already been handled.')).toBeOnTheScreen();
  expect(await screen.findByText('Received by Priya Nair')).toBeOnTheScreen();
});

it('resolves a call after confirmation', async () => {
  await renderDesk([buildReceivedSosCall()]);
  mockRoute('post', '/sos-calls/call-1/resolve', buildResolvedSosCall());
  mockCalls([buildResolvedSosCall()]);

  await pressButton('Resolve');
  await pressButton('Resolve call');

  expect(await screen.findByText('Call resolved')).toBeOnTheScreen();
  expect(await screen.findByText('No open calls')).toBeOnTheScreen();
});

it('keeps the confirmation open when resolving fails', async () => {
  await renderDesk([buildReceivedSosCall()]);
  mockRouteError('post', '/sos-calls/call-1/resolve', 500, 'internal_error');

  await pressButton('Resolve');
  await pressButton('Resolve call');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resolve call' })).toBeEnabled();
});

it('disables Acknowledge but not Call back while offline', async () => {
  const { services } = await renderDesk([buildSosCall()]);

  act(() => services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Call back' })).toBeEnabled();
});

it('lists who resolved each call in the history', async () => {
  await renderDesk([buildResolvedSosCall({ createdAt: buildPastTimestamp(8 * 60) })]);

  await pressButton('Resolved');

  expect(await screen.findByText('Resolved by Dana Reyes after 8 min')).toBeOnTheScreen();
});

it('leaves the history when a new call arrives', async () => {
  await renderDesk([]);
  await pressButton('Resolved');
  await screen.findByText('No resolved calls yet');
  mockCalls([buildSosCall()]);

  await sendServerMessage({ type: 'changed', topic: 'sosCalls' });

  expect(await screen.findByText('Waiting for a response')).toBeOnTheScreen();
});

it('loads the calls on retry after an error', async () => {
  mockRouteError('get', '/sos-calls', 500, 'internal_error');
  await renderScreen('SosDesk', SosDeskScreen);
  await screen.findByRole('button', { name: 'Try again' });
  mockCalls([buildSosCall()]);

  await pressButton('Try again');

  expect(await screen.findByText('1 open call')).toBeOnTheScreen();
});

describe('after a failed refetch', () => {
  beforeEach(async () => {
    await renderDesk([buildReceivedSosCall()]);
    mockRouteError('get', '/sos-calls', 500, 'internal_error');
    await sendServerMessage({ type: 'changed', topic: 'sosCalls' });
    await advanceTime(2_000);
  });

  it('warns that the list may lack new calls', async () => {
    expect(await screen.findByText('Couldn’t check for new calls')).toBeOnTheScreen();
  });

  it('retries without another socket message', async () => {
    mockCalls([buildSosCall()]);

    await advanceTime(5_000);

    expect(await screen.findByText('Waiting for a response')).toBeOnTheScreen();
  });
});
