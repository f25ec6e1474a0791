import type { AppDriver } from './AppDriver';
import type { Backend, Session } from './Backend';

/** Creates a company with one driver, whose vehicle has a position. */
export async function createDrivenVehicle(backend: Backend) {
  const admin = await backend.createAdmin();
  const driver = await backend.createDriver(admin);
  const vehicle = await backend.createVehicle(admin, { driverId: driver.user.id });
  await backend.sendRecords(vehicle, [{ speedKmh: 12, heading: 90, voltage: 13.8 }]);
  return { admin, driver, vehicle };
}

export async function createShareCode(backend: Backend, owner: Session, vehicleId: string) {
  const { data } = await backend.createClient(owner).POST('/vehicles/{vehicle_id}/share-codes', {
    params: { path: { vehicle_id: vehicleId } },
  });
  return data!.code;
}

export async function createShareMember(backend: Backend, code: string, name: string) {
  const member = await backend.createUser({ role: 'family', name });
  await backend.createClient(member).POST('/share-codes/redeem', { body: { code } });
  return member;
}

export async function openShareScreen(app: AppDriver, plate: string) {
  await app.openVehicleFile(plate);
  await app.getButton('Share').click();
}
