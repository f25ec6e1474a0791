import { randomInt } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import devAccounts from '../../dev/accounts.json';
import type { paths } from '../../src/services/api/schema';
import type { Schemas } from '../../src/services/api/types';
import { API_URL } from './environment';

export type Session = Schemas['SignInResult'];
type SeededAccountName = keyof typeof devAccounts.accounts;

export const PASSWORD = devAccounts.password;
export const DEPOT = { lat: 41.8857, lng: -87.6522 };

interface NewUser {
  name?: string;
  role: Session['user']['role'];
  companyId?: string | null;
  companyName?: string;
  phone?: string;
  email?: string;
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(
    `${request.method} ${request.url} returned status=${response.status}: ${await response.text()}`,
  );
}

function generateLetters(count: number): string {
  return Array.from({ length: count }, () => String.fromCharCode(randomInt(65, 91))).join('');
}

/** Plates are unique across companies. */
export function generatePlate(): string {
  return `${generateLetters(2)}-${randomInt(1000, 10_000)}`;
}

export function generatePhone(): string {
  return `+1312${randomInt(2_000_000, 10_000_000)}`;
}

export function generateTerminalId(): string {
  return `01${randomInt(1e9, 1e10)}`;
}

/** Arranges and inspects server state through the API and the `/dev` routes. */
export class Backend {
  /** Returns a typed client that throws for any status other than 2xx. */
  createClient(session?: Pick<Session, 'token'>): Client<paths> {
    const headers = session && { Authorization: `Bearer ${session.token}` };
    return createClient<paths>({ baseUrl: API_URL, headers, fetch: fetchOrThrow });
  }

  /** Calls a `/dev` route, which the OpenAPI description does not include. */
  async callDevRoute<Result = void>(method: string, path: string, body?: object): Promise<Result> {
    const init = { method, headers: { 'Content-Type': 'application/json' } };
    const response = await fetchOrThrow(
      new Request(`${API_URL}/dev${path}`, { ...init, body: JSON.stringify(body) }),
    );
    return JSON.parse((await response.text()) || 'null');
  }

  /** Seeded accounts are shared between tests, so their data must not be changed. */
  async signInSeededAccount(name: SeededAccountName): Promise<Session> {
    const body = { identifier: devAccounts.accounts[name].email, password: PASSWORD };
    return (await this.createClient().POST('/auth/login', { body })).data!;
  }

  createUser(user: NewUser): Promise<Session> {
    return this.callDevRoute('POST', '/users', { name: 'Ana Ortega', ...user });
  }

  /** Creates a company and returns the session of its administrator. */
  createAdmin(overrides: Partial<NewUser> = {}): Promise<Session> {
    const companyName = `${generateLetters(5)} Sanitation`;
    return this.createUser({ role: 'admin', name: 'Dana Reyes', companyName, ...overrides });
  }

  createDriver(admin: Session, overrides: Partial<NewUser> = {}): Promise<Session> {
    const { companyId } = admin.user;
    return this.createUser({ role: 'driver', name: 'Luis Ortega', companyId, ...overrides });
  }

  async createVehicle(
    admin: Session,
    overrides: Partial<Schemas['VehicleCreate']> = {},
  ): Promise<Schemas['VehicleDetail']> {
    const body: Schemas['VehicleCreate'] = {
      plate: generatePlate(),
      type: 'sweeper',
      terminalId: generateTerminalId(),
      depotLat: DEPOT.lat,
      depotLng: DEPOT.lng,
      ...overrides,
    };
    return (await this.createClient(admin).POST('/vehicles', { body })).data!;
  }

  /** Each record defaults to the vehicle's terminal, its depot and the current time. */
  async sendRecords(
    vehicle: Schemas['VehicleDetail'],
    records: Partial<Schemas['GatewayRecord']>[],
  ): Promise<void> {
    const { terminalId, depotLat: lat, depotLng: lng } = vehicle;
    const defaults = { terminalId: terminalId!, ts: new Date().toISOString(), lat, lng };
    await this.createClient({ token: devAccounts.gatewayApiKey }).POST('/gateway/positions', {
      body: records.map((record) => ({ ...defaults, ...record })),
    });
  }

  /** Runs every background job once. */
  runJobs(): Promise<void> {
    return this.callDevRoute('POST', '/jobs/run');
  }
}
