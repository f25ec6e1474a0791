import { randomUUID } from 'node:crypto';

import { buildNotice, buildNoticeReach } from '../../test/factories/notices';
import { test } from '../support/fixtures';

const notice = buildNotice({
  id: randomUUID(),
  title: 'No street washing while it’s below freezing',
  body: 'Tankers stay in the depot until the road temperature is above 3 °C. Sweepers run dry today.\n\nDrain pumps and hoses at the end of your shift, and report any ice you see.',
  sentAt: new Date().toISOString(),
  channels: ['app', 'sms', 'voice'],
  counts: {
    app: { delivered: 24, failed: 0, pending: 0 },
    sms: { delivered: 21, failed: 1, pending: 0 },
    voice: { delivered: 15, failed: 0, pending: 7 },
  },
});

for (const accountName of ['admin', 'driver', 'longDriver'] as const) {
  test(`notice list as ${accountName}`, async ({ app, backend }) => {
    await app.launch(await backend.signInSeededAccount(accountName));
    await app.openTab('Notices');
    await app.getText(/unread$/).waitFor();
    await app.captureVariants(`notices/list-${accountName}`);

    await app.setOnline(false);
    await app
      .getText(/offline since/i)
      .first()
      .waitFor();
    await app.captureScreen(`notices/list-${accountName}-offline`);
  });
}

for (const accountName of ['emptyAdmin', 'family'] as const) {
  test(`empty notice list as ${accountName}`, async ({ app, backend }) => {
    await app.network.stubRequests('/notices', { items: [], nextCursor: null });
    await app.network.stubRequests('/notices/unread-count', { count: 0 });
    await app.launch(await backend.signInSeededAccount(accountName));
    await app.openTab('Notices');
    await app.getText('No notices yet').waitFor();
    await app.captureScreen(`notices/list-empty-${accountName}`);
  });
}

test('notice list error and loading', async ({ app, page, backend }) => {
  await app.network.failRequests('/notices');
  await app.launch(await backend.signInSeededAccount('driver'));
  await app.openTab('Notices');
  await app.getText('Couldn’t load this').waitFor();
  await app.captureScreen('notices/list-error');

  await app.network.holdRequests('/notices');
  await app.getButton('Try again').click();
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('notices/list-loading');
});

test('notice detail', async ({ app, backend }) => {
  await app.network.stubRequests('/notices', { items: [notice], nextCursor: null });
  await app.network.stubRequests(`/notices/${notice.id}`, notice);
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openTab('Notices');
  await app.getText(notice.title).click();
  await app.getText('Delivery').waitFor();
  await app.captureVariants('notices/detail');

  await app.setOnline(false);
  await app.getText(/offline since/i).waitFor();
  await app.captureScreen('notices/detail-offline');
});

test('notice detail error and loading, from a notification', async ({ app, page, backend }) => {
  await app.network.failRequests(`/notices/${notice.id}`);
  await app.launch(await backend.signInSeededAccount('driver'));
  await page.evaluate(
    ({ id, title, body }) =>
      window.fakeServices.pushGateway.tapMessage({ title, body, data: { type: 'notice', id } }),
    notice,
  );
  await app.getText('Couldn’t load this').waitFor();
  await app.captureScreen('notices/detail-error');

  await app.network.holdRequests(`/notices/${notice.id}`);
  await app.getButton('Try again').click();
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('notices/detail-loading');
});

test('notice compose', async ({ app, page, backend }) => {
  await app.network.stubRequests(
    '/notices/reach',
    buildNoticeReach({ voice: { isAvailable: false, recipientCount: 22 } }),
  );
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openTab('Notices');
  await app.getButton('New notice').click();
  await page.getByRole('checkbox', { name: 'Text message' }).click();
  await app.getButton('Review and send').click();
  await app.getText('Enter a title').waitFor();
  await app.captureScreen('notices/compose-invalid');

  await page.getByLabel('Title').fill('Snow routes start tomorrow');
  await page
    .getByLabel('Message', { exact: true })
    .fill('Be at the depot by 4:00. Sweepers stay in until the roads are clear.');
  await app.captureVariants('notices/compose');

  await app.getButton(/^Send to/).click();
  await page.getByRole('radio', { name: 'All companies' }).click({ trial: true });
  await app.captureScreen('notices/compose-audience');
  await app.getButton('Close').click();

  await app.getButton('Review and send').click();
  await app.getButton('Send notice').click({ trial: true });
  await app.captureVariants('notices/compose-confirmation');
  await app.getButton('Keep editing').click();

  await app.setOnline(false);
  await app.getText('Reconnect to make changes.').waitFor();
  await app.captureScreen('notices/compose-offline');
});

test('notice compose states', async ({ app, page, backend }) => {
  await app.network.failRequests('/notices/reach');
  await app.launch(await backend.createAdmin());
  await app.openTab('Notices');
  await app.getButton('New notice').click();
  await app.getButton('Try again').waitFor();
  await app.captureScreen('notices/compose-error');

  await app.network.holdRequests('/notices/reach');
  await app.getButton('Try again').click();
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('notices/compose-loading');
});
