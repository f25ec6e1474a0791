import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import type { AppDriver } from './AppDriver';
import { type Backend, generatePhone, type Session } from './Backend';

type SosCall = Schemas['SosCallSchema'];

interface SosCompany {
  admin: Session;
  driver: Session;
  vehicle: Schemas['VehicleDetail'];
}

/** Creates a company with an administrator, and a driver whose vehicle has reported a position. */
export async function createSosCompany(backend: Backend): Promise<SosCompany> {
  const admin = await backend.createAdmin({ phone: generatePhone() });
  const driver = await backend.createDriver(admin, { phone: generatePhone() });
  const vehicle = await backend.createVehicle(admin, { driverId: driver.user.id });
  await backend.sendRecords(vehicle, [{}]);
  return { admin, driver, vehicle };
}

export async function createSosCall(
  backend: Backend,
  driver: Session,
  overrides: Partial<Schemas['SosCallCreate']> = {},
): Promise<SosCall> {
  const body = { clientRef: randomUUID(), triggeredAt: new Date().toISOString(), ...overrides };
  return (await backend.createClient(driver).POST('/sos-calls', { body })).data!;
}

export async function listSosCalls(backend: Backend, session: Session): Promise<SosCall[]> {
  return (await backend.createClient(session).GET('/sos-calls')).data!.items;
}

export async function handleSosCall(
  backend: Backend,
  admin: Session,
  call: SosCall,
  action: 'acknowledge' | 'resolve',
): Promise<void> {
  const params = { path: { call_id: call.id } };
  await backend.createClient(admin).POST(`/sos-calls/{call_id}/${action}`, { params });
}

export async function pressSosButton(app: AppDriver): Promise<void> {
  await app.getButton('SOS').hover();
  await app.page.mouse.down();
}

/** Holds the button until the confirmation appears. */
export async function holdSosButton(app: AppDriver): Promise<void> {
  await pressSosButton(app);
  await app.getButton('Send SOS').waitFor();
  await app.page.mouse.up();
}

export async function sendSos(app: AppDriver): Promise<void> {
  await app.openTab('SOS');
  await holdSosButton(app);
  await app.getButton('Send SOS').click();
}
