import type { AlarmDetail } from '../../src/features/alarms/types';
import { buildPastTimestamp } from '../clock';

/** An open overspeed alarm. A detail also serves as a list item. */
export function buildAlarm(overrides: Partial<AlarmDetail> = {}): AlarmDetail {
  const startedAt = overrides.startedAt ?? buildPastTimestamp(120);
  return {
    id: 'alarm-1',
    vehicleId: 'vehicle-1',
    plate: 'CP-1094',
    vehicleType: 'compactor',
    type: 'overspeed',
    state: 'open',
    startedAt,
    conditionSince: startedAt,
    lat: 41.896,
    lng: -87.65,
    address: 'W Chicago Ave, River West',
    road: 'W Chicago Ave',
    district: 'River West',
    value: 74,
    threshold: 60,
    closedAt: null,
    closeReason: null,
    handledBy: null,
    handledByName: null,
    note: null,
    isUnread: false,
    history: [{ kind: 'opened', at: startedAt, userName: null, note: null }],
    geofence: null,
    canHandle: true,
    ...overrides,
  };
}
