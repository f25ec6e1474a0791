import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildNotice, buildNoticeReach } from '../../../../test/factories/notices';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import {
  buildPage,
  mockRoute,
  mockRouteError,
  mockServerOutage,
  type RecordedRequest,
} from '../../../../test/server';
import { NoticeComposeScreen } from '../../../screens/NoticeComposeScreen';

beforeEach(() => {
  mockRoute('get', '/notices/reach', buildNoticeReach());
  mockRoute('get', '/companies', buildPage([{ id: 'company-2', name: 'Northside Hauling' }]));
});

async function writeDraft({ title = 'Snow routes', body = 'Start at 4:00.' } = {}) {
  const view = await renderScreen('NoticeCompose', NoticeComposeScreen);
  await screen.findByRole('checkbox', { name: 'In the app' });
  await fillField('Title', title);
  await fillField('Message', body);
  return view;
}

function toggleChannel(name: string) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

async function sendDraft() {
  await pressButton('Review and send');
  await pressButton('Send notice');
}

it('sends the draft to the sender’s company on the selected channels', async () => {
  const requests = mockRoute('post', '/notices', buildNotice());
  await writeDraft();
  await toggleChannel('Text message');

  await sendDraft();

  await screen.findByText('Notice sent');
  expect(requests[0]?.body).toEqual({
    clientRef: expect.any(String),
    title: 'Snow routes',
    body: 'Start at 4:00.',
    audience: 'company',
    companyId: 'company-1',
    channels: ['app', 'sms'],
  });
});

it('sends to all companies without a companyId', async () => {
  const requests = mockRoute('post', '/notices', buildNotice());
  await writeDraft();
  await pressButton('Send to: Lakeshore Sanitation');
  await userEvent.press(screen.getByRole('radio', { name: 'All companies' }));
  await screen.findByRole('button', { name: 'Send to: All companies' });

  await sendDraft();

  await screen.findByText('Notice sent');
  expect(requests[0]?.body).toHaveProperty('audience', 'all');
  expect(requests[0]?.body).not.toHaveProperty('companyId');
});

it('opens the sent notice', async () => {
  mockRoute('post', '/notices', buildNotice({ id: 'notice-9' }));
  const { navigation } = await writeDraft();

  await sendDraft();

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NoticeDetail',
      params: { noticeId: 'notice-9' },
    }),
  );
});

it('states the recipient count of each selected channel before sending', async () => {
  await writeDraft();
  await toggleChannel('Text message');

  await pressButton('Review and send');

  expect(await screen.findByLabelText('In the app · 24 people')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text message · 22 drivers with a phone')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Voice call/)).not.toBeOnTheScreen();
});

it('disables an unavailable channel with the reason', async () => {
  mockRoute(
    'get',
    '/notices/reach',
    buildNoticeReach({ voice: { isAvailable: false, recipientCount: 22 } }),
  );

  await writeDraft();

  expect(screen.getByRole('checkbox', { name: 'Voice call', disabled: true })).toHaveTextContent(
    /Not set up on this server/,
  );
});

it.each([
  ['a blank title', { title: ' ' }, 'Enter a title'],
  ['a title of 61 characters', { title: 'a'.repeat(61) }, 'Use 60 characters or fewer'],
  ['a body of 1001 characters', { body: 'a'.repeat(1001) }, 'Use 1000 characters or fewer'],
])('rejects %s', async (_description, draft, expectedMessage) => {
  await writeDraft(draft);

  await pressButton('Review and send');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requires a channel', async () => {
  await writeDraft();
  await toggleChannel('In the app');

  await pressButton('Review and send');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one way to send');
});

it('disables sending with the reason while the server is unreachable', async () => {
  mockServerOutage();

  await renderScreen('NoticeCompose', NoticeComposeScreen);

  expect(await screen.findByText('Reconnect to make changes.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review and send' })).toBeDisabled();
});

it('asks before discarding a draft', async () => {
  await writeDraft();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('after a failed send', () => {
  async function failFirstSend() {
    const requests = mockRouteError('post', '/notices', 500, 'internal_error');
    await writeDraft();
    await sendDraft();
    await screen.findByRole('alert');
    await pressButton('Keep editing');
    return requests;
  }

  function countClientRefs(requests: RecordedRequest[]) {
    return new Set(requests.map(({ body }) => (body as { clientRef: string }).clientRef)).size;
  }

  it('reuses the clientRef for an unchanged draft', async () => {
    const requests = await failFirstSend();

    await sendDraft();

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(countClientRefs(requests)).toBe(1);
  });

  it('uses a new clientRef for an edited draft', async () => {
    const requests = await failFirstSend();
    await fillField('Message', 'Start at 5:00.');

    await sendDraft();

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(countClientRefs(requests)).toBe(2);
  });
});
