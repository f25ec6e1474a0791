import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, buildPastTimestamp, NOW } from '../../../../test/clock';
import { buildAlarm } from '../../../../test/factories/alarms';
import { buildUser } from '../../../../test/factories/users';
import { getMapFeatures } from '../../../../test/fakes/FakeMap';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { renderApp } from '../../../../test/renderApp';
import { buildPage, mockRoute, mockRouteError, mockServerOutage } from '../../../../test/server';
import { AlarmDetailScreen } from '../../../screens/AlarmDetailScreen';
import type { AlarmDetail } from '../types';
import { MAX_NOTE_LENGTH } from '../useNoteForm';

const NOTE_LABEL = 'Note (optional)';
const closedAlarm = buildAlarm({
  state: 'closed',
  closedAt: NOW,
  closeReason: 'administrator',
  handledByName: 'Marcus Lee',
  history: [{ kind: 'closed', at: NOW, userName: 'Marcus Lee', note: 'Spoke to the driver' }],
});

function renderDetailScreen() {
  return renderScreen('AlarmDetail', AlarmDetailScreen, { params: { alarmId: 'alarm-1' } });
}

async function renderAlarm(overrides: Partial<AlarmDetail> = {}) {
  mockRoute('get', '/alarms/alarm-1', buildAlarm(overrides));
  const view = await renderDetailScreen();
  await screen.findByText('History');
  return view;
}

it('pins the location of the alarm', async () => {
  await renderAlarm({ lat: 41.9, lng: -87.6 });

  expect(getMapFeatures('alarm')).toMatchObject([{ geometry: { coordinates: [-87.6, 41.9] } }]);
});

it('draws the geofence of a boundary alarm', async () => {
  const polygon: [number, number][] = [
    [-87.64, 41.88],
    [-87.63, 41.88],
    [-87.63, 41.89],
  ];

  await renderAlarm({ type: 'boundary', geofence: { name: 'Near North', polygon } });

  expect(getMapFeatures('geofence')).toMatchObject([
    { geometry: { coordinates: [[...polygon, polygon[0]]] } },
  ]);
});

it.each([
  ['Tracking', 'Track'],
  ['VehicleFile', 'Open the vehicle file for CP-1094'],
])('opens the %s screen of the vehicle', async (expectedRoute, buttonName) => {
  const { navigation } = await renderAlarm();

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: expectedRoute,
    params: { vehicleId: 'vehicle-1' },
  });
});

it('opens playback of the half hour around the alarm', async () => {
  const { navigation } = await renderAlarm({ startedAt: '2026-03-10T08:00:00.000Z' });

  await pressButton('Playback');

  expect(navigation.getCurrentRoute()?.params).toEqual({
    vehicleId: 'vehicle-1',
    start: '2026-03-10T07:45:00.000Z',
    end: '2026-03-10T08:15:00.000Z',
    focusTs: '2026-03-10T08:00:00.000Z',
  });
});

it('opens playback of an offline alarm at the last record', async () => {
  const conditionSince = buildPastTimestamp(3_600);
  const { navigation } = await renderAlarm({ type: 'offline', conditionSince });

  await pressButton('Playback');

  expect(navigation.getCurrentRoute()?.params).toMatchObject({ focusTs: conditionSince });
});

it('explains that an alarm is no longer visible', async () => {
  mockRouteError('get', '/alarms/alarm-1', 404, 'not_found');

  await renderDetailScreen();

  expect(await screen.findByText('Alarm not available')).toBeOnTheScreen();
});

it('shows a listed alarm whose detail cannot be loaded', async () => {
  mockRoute('get', '/:topic/unread-count', { count: 0 });
  mockRoute('get', '/alarms/counts', { open: 1, acknowledged: 0 });
  mockRoute('get', '/alarms', buildPage([buildAlarm()]));
  mockRouteError('get', '/alarms/alarm-1', 500, 'internal_error');
  await renderApp({ user: buildUser({ role: 'family' }) });
  await pressButton('Alarms');

  await pressButton(/^Speeding/);

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByText('W Chicago Ave, River West')).toBeOnTheScreen();
});

describe('unread alarm', () => {
  it('is marked as read if it is the only one', async () => {
    mockRoute('get', '/alarms/unread-count', { count: 1 });
    const requests = mockRoute('post', '/alarms/read');

    await renderAlarm({ isUnread: true });

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  it('stays unread if another alarm is unread', async () => {
    mockRoute('get', '/alarms/unread-count', { count: 2 });
    const requests = mockRoute('post', '/alarms/read');

    await renderAlarm({ isUnread: true });
    await advanceTime(1_000);

    expect(requests).toEqual([]);
  });
});

describe('handling', () => {
  it.each([
    ['a user who cannot handle it', { canHandle: false }],
    ['a closed alarm', closedAlarm],
  ])('offers no action for %s', async (_name, overrides) => {
    await renderAlarm(overrides);

    expect(screen.queryByRole('button', { name: /Acknowledge|Close alarm/ })).toBeNull();
  });

  it.each([
    ['acknowledge', 'Acknowledge', 'Acknowledge alarm', 'Alarm acknowledged'],
    ['close', 'Close alarm', 'Close this alarm', 'Alarm closed'],
  ])('sends the trimmed note to %s', async (action, actionLabel, confirmLabel, expectedToast) => {
    const requests = mockRoute('post', `/alarms/alarm-1/${action}`, buildAlarm());
    await renderAlarm();

    await pressButton(actionLabel);
    await fillField(NOTE_LABEL, ' Called the driver ');
    await pressButton(confirmLabel);

    await screen.findByText(expectedToast);
    expect(requests).toMatchObject([{ body: { note: 'Called the driver' } }]);
  });

  it('refuses a note over the length limit', async () => {
    await renderAlarm();

    await pressButton('Acknowledge');
    await fillField(NOTE_LABEL, 'x'.repeat(MAX_NOTE_LENGTH + 1));
    await pressButton('Acknowledge alarm');

    expect(await screen.findByText('Use 500 characters or fewer')).toBeOnTheScreen();
  });

  it('keeps the note after a failed request', async () => {
    mockRouteError('post', '/alarms/alarm-1/acknowledge', 500, 'internal_error');
    await renderAlarm();

    await pressButton('Acknowledge');
    await fillField(NOTE_LABEL, 'Called the driver');
    await pressButton('Acknowledge alarm');

    await screen.findByRole('alert');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Called the driver');
  });

  it('asks before leaving with an unsaved note', async () => {
    await renderAlarm();
    await pressButton('Acknowledge');
    await fillField(NOTE_LABEL, 'Called the driver');
    await pressButton('Cancel');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('disables the actions while the phone is offline', async () => {
    const { services } = await renderAlarm();

    mockServerOutage();
    await act(async () => services.network.setConnected(false));

    await screen.findByText('Reconnect to make changes.');
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });
});

describe('conflict', () => {
  async function acknowledgeHandledAlarm(handledAlarm: AlarmDetail) {
    await renderAlarm();
    mockRouteError('post', '/alarms/alarm-1/acknowledge', 409, 'alarm_already_handled');
    mockRoute('get', '/alarms/alarm-1', handledAlarm);
    await pressButton('Acknowledge');
    await fillField(NOTE_LABEL, 'On my way');
    await pressButton('Acknowledge alarm');
    await advanceTime(1_000);
  }

  it('names the colleague who handled the alarm first', async () => {
    await acknowledgeHandledAlarm(closedAlarm);

    expect(await screen.findByText('Marcus Lee closed this alarm first')).toBeOnTheScreen();
  });

  it('shows both the saved note and the unsaved note', async () => {
    await acknowledgeHandledAlarm(closedAlarm);

    expect(await screen.findByText('Your note wasn’t added: “On my way”')).toBeOnTheScreen();
    expect(screen.getByText('Spoke to the driver')).toBeOnTheScreen();
  });

  it('names nobody if the alarm closed automatically', async () => {
    await acknowledgeHandledAlarm({ ...closedAlarm, closeReason: 'conditionCleared' });

    expect(await screen.findByText(/had already closed automatically/)).toBeOnTheScreen();
  });
});
