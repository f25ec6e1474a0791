import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildAlarm } from '../../../../test/factories/alarms';
import { buildSosCall } from '../../../../test/factories/sosCalls';
import { buildUser } from '../../../../test/factories/users';
import { createFakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import { renderComponent } from '../../../../test/render';
import { renderApp } from '../../../../test/renderApp';
import { buildPage, mockRoute } from '../../../../test/server';
import { connectSocket, sendServerMessage } from '../../../../test/socket';
import { BANNER_DURATION_MS } from '../NotificationBanner';
import { NotificationListener } from '../NotificationListener';

const SUBJECT_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

function buildMessage(title: string, subject: object = { type: 'alarm', id: SUBJECT_ID }) {
  const id = `notification-${title}`;
  return { id, title, body: 'CP-1094', data: { ...subject, notificationId: id } };
}

async function renderListener() {
  const view = await renderComponent(<NotificationListener />);
  await connectSocket();
  return view;
}

function sendOverSocket(message: ReturnType<typeof buildMessage>) {
  return sendServerMessage({ type: 'notification', ...message });
}

describe('in-app banner', () => {
  it('shows a socket notification when the permission is blocked', async () => {
    const services = createFakeServices();
    services.pushGateway.permission = 'blocked';
    mockRoute('delete', '/me/push-token');
    await renderComponent(<NotificationListener />, { services });
    await connectSocket();

    await sendOverSocket(buildMessage('Speeding'));

    expect(screen.getByText('Speeding')).toBeOnTheScreen();
  });

  it('shows a push that arrives in the foreground', async () => {
    const { services } = await renderListener();

    await act(async () => services.pushGateway.receiveMessage(buildMessage('Speeding')));

    expect(screen.getByText('Speeding')).toBeOnTheScreen();
  });

  it('ignores a push that already arrived over the socket', async () => {
    const { services } = await renderListener();
    await sendOverSocket(buildMessage('Speeding'));
    await pressButton('Dismiss');

    await act(async () => services.pushGateway.receiveMessage(buildMessage('Speeding')));

    expect(screen.queryByText('Speeding')).toBeNull();
  });

  it('shows the next notification after the timeout', async () => {
    await renderListener();
    await sendOverSocket(buildMessage('Speeding'));
    await sendOverSocket(buildMessage('Low voltage'));

    await advanceTime(BANNER_DURATION_MS);

    expect(screen.queryByText('Speeding')).toBeNull();
    expect(screen.getByText('Low voltage')).toBeOnTheScreen();
  });

  it('dismisses all queued notifications at once', async () => {
    await renderListener();
    await sendOverSocket(buildMessage('Speeding'));
    await sendOverSocket(buildMessage('Low voltage'));

    await pressButton('Dismiss all');

    expect(screen.queryByText('CP-1094')).toBeNull();
  });

  it('leaves an SOS to the SOS banner', async () => {
    await renderListener();

    await sendOverSocket(buildMessage('SOS', { type: 'sos', id: SUBJECT_ID }));

    expect(screen.queryByText('SOS')).toBeNull();
  });

  it('is hidden while an SOS call is unacknowledged', async () => {
    mockRoute('get', '/sos-calls', buildPage([buildSosCall()]));
    const { queryClient } = await renderListener();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    await sendOverSocket(buildMessage('Speeding'));

    expect(screen.queryByText('Speeding')).toBeNull();
  });

  it('opens the subject when it is pressed', async () => {
    const { navigation } = await renderListener();
    await sendOverSocket(buildMessage('Speeding'));

    await pressButton(/Speeding/);

    expect(navigation.getCurrentRoute()?.params).toEqual({ alarmId: SUBJECT_ID });
  });
});

describe('tap on a system notification', () => {
  it.each([
    ['alarm', { name: 'AlarmDetail', params: { alarmId: SUBJECT_ID } }],
    ['alarms', { name: 'Alarms' }],
    ['notice', { name: 'NoticeDetail', params: { noticeId: SUBJECT_ID } }],
    ['sos', { name: 'Tabs', params: { screen: 'SosDesk' } }],
  ])('opens the subject of type=%s', async (type, expectedRoute) => {
    const { services, navigation } = await renderListener();
    const message = buildMessage('Title', { type, id: SUBJECT_ID });

    await act(async () => services.pushGateway.tapMessage(message));

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it.each([{}, { type: 'unknown' }, { type: 'alarm', id: 'not-a-uuid' }])(
    'stays on the current screen for data=%j',
    async (data) => {
      const { services, navigation } = await renderListener();

      await act(async () => services.pushGateway.tapMessage(buildMessage('Title', data)));

      expect(navigation.getCurrentRoute()?.name).toBe('Home');
    },
  );

  it('opens the subject from a cold start', async () => {
    const services = createFakeServices();
    services.pushGateway.launchMessage = buildMessage('Speeding');
    mockRoute('get', '/:topic/unread-count', { count: 0 });
    mockRoute('get', `/alarms/${SUBJECT_ID}`, buildAlarm());

    await renderApp({ services, user: buildUser({ role: 'family' }) });

    expect(await screen.findByText('Top speed')).toBeOnTheScreen();
  });
});
