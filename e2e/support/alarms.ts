import type { Schemas } from '../../src/services/api/types';
import type { AppDriver } from './AppDriver';
import type { Backend, Session } from './Backend';

export function buildPastTimestamp(seconds: number): string {
  return new Date(Date.now() - seconds * 1000).toISOString();
}

/** Records every 10 s for 40 s, ending `ageSeconds` ago. */
export function buildSpeedRecords(
  speedKmh: number,
  ageSeconds = 0,
): Partial<Schemas['GatewayRecord']>[] {
  return [40, 30, 20, 10, 0].map((seconds) => ({
    ts: buildPastTimestamp(ageSeconds + seconds),
    speedKmh,
  }));
}

export async function listAlarms(
  backend: Backend,
  session: Session,
  type: Schemas['AlarmType'],
): Promise<Schemas['AlarmSummary'][]> {
  const { data } = await backend
    .createClient(session)
    .GET('/alarms', { params: { query: { type } } });
  return data!.items;
}

/** Starts the app and taps the bell on Home. */
export async function openAlarms(app: AppDriver, session: Session): Promise<void> {
  await app.launch(session);
  await app.getButton(/^Alarms/).click();
}
