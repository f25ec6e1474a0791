import { screen, within } from '@testing-library/react-native';

import { buildNotice, buildNoticeCounts } from '../../../../test/factories/notices';
import { buildUser } from '../../../../test/factories/users';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { buildPage, mockRoute, mockRouteError, mockServerOutage } from '../../../../test/server';
import { connectSocket } from '../../../../test/socket';
import { NoticesScreen } from '../../../screens/NoticesScreen';
import type { Notice } from '../queries';

const driver = buildUser({ role: 'driver' });

function mockNotices(notices: Notice[]) {
  mockRoute('get', '/notices', buildPage(notices));
  mockRoute('get', '/notices/unread-count', {
    count: notices.filter(({ isRead }) => !isRead).length,
  });
}

function renderNotices(user = driver) {
  return renderScreen('Notices', NoticesScreen, { user });
}

it('marks only unread notices as new', async () => {
  mockNotices([
    buildNotice({ id: 'notice-2', title: 'Snow routes', isRead: false }),
    buildNotice(),
  ]);

  await renderNotices();

  const unreadCard = await screen.findByRole('button', { name: 'Snow routes' });
  expect(within(unreadCard).getByText('New')).toBe(screen.getByText('New'));
});

it('shows the unread count', async () => {
  mockNotices([buildNotice({ isRead: false })]);

  await renderNotices();

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

it('opens a notice', async () => {
  const notice = buildNotice();
  mockNotices([notice]);
  const { navigation } = await renderNotices();

  await pressButton(notice.title);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'NoticeDetail',
    params: { noticeId: notice.id },
  });
});

it.each([
  [{ delivered: 20, failed: 1, pending: 1 }, 'Sending'],
  [{ delivered: 20, failed: 2, pending: 0 }, '2 failed'],
  [{ delivered: 22, failed: 0, pending: 0 }, 'Delivered'],
])('summarises the delivery count %j as "%s"', async (sms, expectedLabel) => {
  mockNotices([buildNotice({ channels: ['sms'], counts: buildNoticeCounts({ sms }) })]);

  await renderNotices(buildUser());

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('leads an administrator from the empty state to the compose screen', async () => {
  mockNotices([]);
  const { navigation } = await renderNotices(buildUser());

  await pressButton('Write a notice');

  expect(navigation.getCurrentRoute()?.name).toBe('NoticeCompose');
});

it('offers a driver no compose control', async () => {
  mockNotices([]);

  await renderNotices();

  expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /notice/ })).not.toBeOnTheScreen();
});

it('loads the list on retry after a server error', async () => {
  mockNotices([]);
  mockRouteError('get', '/notices', 500, 'internal_error');
  await renderNotices();
  await screen.findByText('Couldn’t load this');
  mockNotices([buildNotice({ title: 'Snow routes' })]);

  await pressButton('Try again');

  expect(await screen.findByText('Snow routes')).toBeOnTheScreen();
});

it('keeps the list when a refetch cannot reach the server', async () => {
  mockNotices([buildNotice({ title: 'Snow routes' })]);
  await renderNotices();
  await screen.findByText('Snow routes');
  mockServerOutage();

  await connectSocket();

  expect(await screen.findByRole('alert')).toHaveTextContent(/since 9:41/);
  expect(screen.getByText('Snow routes')).toBeOnTheScreen();
});
