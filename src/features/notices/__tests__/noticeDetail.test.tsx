import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../../test/clock';
import { buildNotice, buildNoticeCounts } from '../../../../test/factories/notices';
import { renderScreen } from '../../../../test/render';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { connectSocket, sendServerMessage } from '../../../../test/socket';
import { NoticeDetailScreen } from '../../../screens/NoticeDetailScreen';
import type { Schemas } from '../../../services/api/types';

const NOTICE_PATH = '/notices/notice-1';

function renderDetail() {
  return renderScreen('NoticeDetail', NoticeDetailScreen, { params: { noticeId: 'notice-1' } });
}

function mockSmsCount(sms: Schemas['DeliveryCount']) {
  mockRoute(
    'get',
    NOTICE_PATH,
    buildNotice({ channels: ['sms'], counts: buildNoticeCounts({ sms }) }),
  );
}

it('shows the body, sender and time', async () => {
  mockRoute('get', NOTICE_PATH, buildNotice());

  await renderDetail();

  expect(await screen.findByText('Tankers stay in the depot today.')).toBeOnTheScreen();
  expect(screen.getByText('Dana Reyes · today, 6:30')).toBeOnTheScreen();
});

it('shows only the time if the sender deleted their account', async () => {
  mockRoute('get', NOTICE_PATH, buildNotice({ senderName: null }));

  await renderDetail();

  expect(await screen.findByText('Today, 6:30')).toBeOnTheScreen();
});

it('marks an unread notice as read', async () => {
  mockRoute('get', NOTICE_PATH, buildNotice({ isRead: false }));
  const readRequests = mockRoute('post', `${NOTICE_PATH}/read`);

  await renderDetail();

  await waitFor(() => expect(readRequests).toHaveLength(1));
});

it('shows counts only for the channels of the notice', async () => {
  mockSmsCount({ delivered: 21, failed: 1, pending: 0 });

  await renderDetail();

  expect(await screen.findByLabelText('Text message · 21 of 22 · 1 failed')).toBeOnTheScreen();
  expect(screen.queryByText('Voice call')).not.toBeOnTheScreen();
});

it('updates the counts when the server reports a change', async () => {
  mockSmsCount({ delivered: 3, failed: 0, pending: 19 });
  await renderDetail();
  await connectSocket();
  await advanceTime(2000);
  await screen.findByText('3 of 22');
  mockSmsCount({ delivered: 22, failed: 0, pending: 0 });

  await sendServerMessage({ type: 'changed', topic: 'notices' });

  expect(await screen.findByText('22 of 22')).toBeOnTheScreen();
});

it('explains a notice that the user cannot see', async () => {
  mockRouteError('get', NOTICE_PATH, 404, 'not_found');

  await renderDetail();

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
