import { test } from '../support/fixtures';

test('permission explanation', async ({ app, backend }) => {
  await app.configureFakes({ pushGateway: { permission: 'undetermined' } });
  await app.launch(await backend.createAdmin());
  await app.getButton('Turn on notifications').waitFor();
  await app.captureVariants('notifications/permission');
});

test('blocked permission', async ({ app, backend }) => {
  await app.configureFakes({ pushGateway: { permission: 'blocked' } });
  await app.launch(await backend.createDriver(await backend.createAdmin()));
  await app.openTab('Me');
  await app.getButton(/Off in your phone’s settings/).click();
  await app.captureScreen('notifications/permission-blocked');
});

test('in-app banner', async ({ app, backend }) => {
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openTab('Vehicles');
  // Each banner times out, so a queue of them keeps one on screen for all variants.
  await app.page.evaluate(() => {
    for (let index = 0; index < 12; index += 1) {
      window.fakeServices.pushGateway.receiveMessage({
        title: 'Speeding',
        body: 'CP-1094 reached 74 km/h. Its limit is 60 km/h.',
        data: { type: 'alarms', notificationId: String(index) },
      });
    }
  });
  await app.captureVariants('notifications/banner');
});
