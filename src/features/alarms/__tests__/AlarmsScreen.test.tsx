import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { advanceTime, buildPastTimestamp } from '../../../../test/clock';
import { buildAlarm } from '../../../../test/factories/alarms';
import { buildVehicleDetail } from '../../../../test/factories/vehicles';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError } from '../../../../test/server';
import { connectSocket, sendServerMessage } from '../../../../test/socket';
import { AlarmsScreen } from '../../../screens/AlarmsScreen';
import type { AlarmSummary } from '../types';

const vehicle = buildVehicleDetail({ id: 'vehicle-7', plate: 'TK-2207' });
const tamperAlarm = buildAlarm({ id: 'alarm-2', type: 'tamper' });

function mockAlarms(...alarms: AlarmSummary[]) {
  return mockRoute('get', '/alarms', buildPage(alarms));
}

function renderAlarms(vehicleId?: string) {
  return renderScreen('Alarms', AlarmsScreen, { params: { vehicleId } });
}

beforeEach(() => {
  mockRoute('get', '/alarms/counts', { open: 2, acknowledged: 1 });
  mockRoute('get', '/vehicles/:id', vehicle);
});

it('shows the type, vehicle, value, road, time and state of an alarm', async () => {
  mockAlarms(buildAlarm());

  await renderAlarms();

  expect(await screen.findByRole('button', { name: /^Speeding/ })).toHaveTextContent(
    /Speeding.*9:39.*CP-1094 · 74 km\/h, limit 60.*W Chicago Ave.*Open/,
  );
});

it('tells a share member that alarms from before joining are not listed', async () => {
  mockAlarms();
  mockRoute('get', '/vehicles/:id', { ...vehicle, visibleSince: buildPastTimestamp(60) });

  await renderAlarms(vehicle.id);

  expect(await screen.findByText(/started after you joined/)).toBeOnTheScreen();
});

it('shows one header for each day', async () => {
  const olderAlarm = buildAlarm({ id: 'alarm-3', startedAt: buildPastTimestamp(secondsInDay) });
  mockAlarms(buildAlarm(), tamperAlarm, olderAlarm);

  await renderAlarms();

  expect(await screen.findAllByText('Today')).toHaveLength(1);
  expect(await screen.findAllByText('Yesterday')).toHaveLength(1);
});

it('opens the detail screen of a pressed alarm', async () => {
  mockAlarms(tamperAlarm);
  const { navigation } = await renderAlarms();

  await pressButton(/^Tracker removed/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AlarmDetail',
    params: { alarmId: tamperAlarm.id },
  });
});

it('loads the next page at the end of the list', async () => {
  mockRoute('get', '/alarms', ({ query }) =>
    query.cursor ? buildPage([tamperAlarm]) : buildPage([buildAlarm()], 'second-page'),
  );

  await renderAlarms();

  expect(await screen.findByText('Tracker removed')).toBeOnTheScreen();
});

it('shows an alarm that the socket reports', async () => {
  mockAlarms();
  await renderAlarms();
  await connectSocket();
  await advanceTime(2_000);
  await screen.findByText('No alarms');

  mockAlarms(tamperAlarm);
  await sendServerMessage({ type: 'changed', topic: 'alarms' });
  await advanceTime(1_000);

  expect(await screen.findByText('Tracker removed')).toBeOnTheScreen();
});

it('retries after a failed request', async () => {
  mockRouteError('get', '/alarms', 500, 'internal_error');
  await renderAlarms();
  await screen.findByText('Try again');

  mockAlarms(tamperAlarm);
  await pressButton('Try again');

  expect(await screen.findByText('Tracker removed')).toBeOnTheScreen();
});

describe('filters', () => {
  it('requests the selected state', async () => {
    const requests = mockAlarms();
    await renderAlarms();

    await pressButton('Acknowledged 1');

    await waitFor(() => expect(requests.at(-1)?.query).toEqual({ state: 'acknowledged' }));
  });

  it('requests the selected type', async () => {
    const requests = mockAlarms();
    await renderAlarms();

    await pressButton('Filter alarms');
    await pressButton('Low voltage');

    await waitFor(() => expect(requests.at(-1)?.query).toEqual({ type: 'lowVoltage' }));
  });

  it('requests the vehicle that a plate search found', async () => {
    const requests = mockAlarms();
    mockRoute('get', '/vehicles', buildPage([vehicle]));
    await renderAlarms();

    await pressButton('Filter alarms');
    await pressButton(/^Vehicle/);
    await fillField('Search by plate', 'tk 22');
    await userEvent.press(await screen.findByRole('radio', { name: /TK-2207/ }));

    await waitFor(() => expect(requests.at(-1)?.query).toEqual({ vehicleId: vehicle.id }));
  });

  it('removes the vehicle filter of the route when its chip is pressed', async () => {
    const requests = mockAlarms();
    await renderAlarms(vehicle.id);

    await pressButton('Remove filter: TK-2207');

    await screen.findByText('No alarms');
    expect(requests.map(({ query }) => query)).toEqual([{ vehicleId: vehicle.id }, {}]);
  });
});

describe('unread alarms', () => {
  function mockUnreadAlarm() {
    const readRequests = mockRoute('post', '/alarms/read');
    const listRequests = mockRoute('get', '/alarms', () =>
      buildPage([buildAlarm({ isUnread: readRequests.length === 0 })]),
    );
    return { readRequests, listRequests };
  }

  it('marks them as read in the unfiltered list', async () => {
    const { readRequests } = mockUnreadAlarm();

    await renderAlarms();

    await waitFor(() => expect(readRequests).toHaveLength(1));
  });

  it('keeps them highlighted after they are marked', async () => {
    const { listRequests } = mockUnreadAlarm();

    const { queryClient } = await renderAlarms();
    await waitFor(() => expect([listRequests.length, queryClient.isFetching()]).toEqual([2, 0]));
    await advanceTime(1);

    expect(screen.getByRole('button', { name: /New$/ })).toBeOnTheScreen();
  });

  it('leaves them unread in a filtered list', async () => {
    const { readRequests } = mockUnreadAlarm();

    await renderAlarms(vehicle.id);
    await screen.findByText('Speeding');
    await advanceTime(1_000);

    expect(readRequests).toEqual([]);
  });
});
