import type { AppDriver } from '../support/AppDriver';
import type { Session } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { tapMap } from '../support/fleet';

async function openGeofences(app: AppDriver, session: Session): Promise<void> {
  await app.launch(session);
  await app.openTab('Me');
  await app.getButton(/^Allowed areas/).click();
}

test('saved geofences', async ({ app, backend, page }) => {
  await openGeofences(app, await backend.signInSeededAccount('admin'));
  const menuButton = app.getButton(/^Actions for/).first();
  await expect(menuButton).toBeVisible();
  await app.captureVariants('geofences/list');

  await menuButton.click();
  await app.captureScreen('geofences/menu');
  await app.getButton('Edit on the map').click();
  await expect(app.getButton('Undo')).toBeVisible();
  await app.captureVariants('geofences/editor');
  await app.getButton('Back').click();

  await menuButton.click();
  await app.getButton('Delete area').click();
  await expect(app.getText(/is in use$/)).toBeVisible();
  await app.captureScreen('geofences/in-use');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.setOnline(false);
  await menuButton.click();
  await app.captureScreen('geofences/offline');
});

test('first geofence', async ({ app, backend, page }) => {
  await openGeofences(app, await backend.createAdmin());
  await expect(app.getText('No allowed areas yet')).toBeVisible();
  await app.captureScreen('geofences/empty');

  await app.getButton('Draw an area').click();
  await app.captureVariants('geofences/editor-empty');
  await tapMap(page, [
    [70, 230],
    [230, 180],
    [310, 330],
    [250, 500],
    [90, 470],
    [330, 200],
  ]);
  await app.captureScreen('geofences/editor-self-intersecting');
  await app.getButton('Undo').click();
  await app.captureScreen('geofences/editor-drawn');

  await app.getButton('Continue').click();
  await page.getByLabel('Name').fill('Near West Side, Fulton Market and the Medical District');
  await app.captureScreen('geofences/name');
  await app.getButton('Save area').click();
  await expect(app.getButton(/^Actions for/)).toBeVisible();
  await expect(app.getText('Area saved')).toBeHidden();
  await app.captureVariants('geofences/long-name');
  await app.getButton(/^Actions for/).click();
  await app.getButton('Delete area').click();
  await expect(app.getButton('Cancel')).toBeVisible();
  await app.captureScreen('geofences/delete');
});

test('loading', async ({ app, backend }) => {
  await app.network.holdRequests('/geofences');
  await openGeofences(app, await backend.createAdmin());
  await app.captureScreen('geofences/loading');
});

test('error', async ({ app, backend }) => {
  await app.network.failRequests('/geofences');
  await openGeofences(app, await backend.createAdmin());
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('geofences/error');
});

test('editor opened from a vehicle file', async ({ app, backend }) => {
  await app.network.holdRequests('/geofences');
  await app.launch(await backend.signInSeededAccount('admin'));
  await app.openVehicleFile('SW-4821');
  await app.getButton(/^Allowed area/).click();
  await app.captureScreen('geofences/editor-loading');

  await app.getButton('Back').click();
  await app.network.stubRequests('/geofences', { items: [], nextCursor: null });
  await app.getButton(/^Allowed area/).click();
  await expect(app.getText('This area no longer exists')).toBeVisible();
  await app.captureScreen('geofences/editor-unavailable');
});
