import type { AppDriver } from './AppDriver';
import type { Backend } from './Backend';

/** Creates a company with one vehicle, and an officer who has tracked nothing. */
export async function createOfficerAndVehicle(backend: Backend) {
  const admin = await backend.createAdmin();
  const vehicle = await backend.createVehicle(admin);
  const officer = await backend.createUser({ role: 'officer', name: 'Sam Whitaker' });
  return { admin, vehicle, officer };
}

/** Goes from an officer's Home screen to the search results, typing without tapping the input. */
export async function searchPlate(app: AppDriver, text: string): Promise<void> {
  await app.getButton('Search by plate').click();
  await app.page.getByRole('searchbox').and(app.page.locator(':focus')).waitFor();
  await app.page.keyboard.type(text);
}

export async function openTracking(app: AppDriver, plate: string): Promise<void> {
  await searchPlate(app, plate.toLowerCase().replace('-', ' '));
  await app.getButton(`Track ${plate}`).click();
}
