import type { QueuedCall, SosCall } from '../../src/features/sos/types';
import type { Schemas } from '../../src/services/api/types';
import { buildPastTimestamp, NOW } from '../clock';

/** An unacknowledged call that arrived 42 seconds ago. */
export function buildSosCall(overrides: Partial<SosCall> = {}): SosCall {
  const createdAt = overrides.createdAt ?? buildPastTimestamp(42);
  return {
    id: 'call-1',
    clientRef: 'client-ref-1',
    state: 'sent',
    userId: 'driver-1',
    driverName: 'Luis Ortega',
    driverPhone: '+13125550142',
    vehicleId: 'vehicle-1',
    plate: 'SW-4821',
    position: {
      lat: 41.8916,
      lng: -87.6371,
      ts: createdAt,
      source: 'phone',
      address: 'W Grand Ave, River North',
    },
    alertedAdminCount: 2,
    triggeredAt: createdAt,
    createdAt,
    acknowledgedAt: null,
    acknowledgedByName: null,
    resolvedAt: null,
    resolvedByName: null,
    ...overrides,
  };
}

export function buildReceivedSosCall(overrides: Partial<SosCall> = {}): SosCall {
  const acknowledgement = { acknowledgedAt: NOW, acknowledgedByName: 'Dana Reyes' };
  return buildSosCall({ state: 'received', ...acknowledgement, ...overrides });
}

export function buildResolvedSosCall(overrides: Partial<SosCall> = {}): SosCall {
  const resolution = { resolvedAt: NOW, resolvedByName: 'Dana Reyes' };
  return buildReceivedSosCall({ state: 'resolved', ...resolution, ...overrides });
}

export function buildSosReachability(
  overrides: Partial<Schemas['SosReachability']> = {},
): Schemas['SosReachability'] {
  return { isPushAvailable: true, hasPushToken: true, isVoiceAvailable: true, ...overrides };
}

export function buildQueuedCall(triggeredAt = NOW): QueuedCall {
  const request = { clientRef: 'client-ref-1', triggeredAt };
  return { request, state: 'waiting', hasFailed: true, nextAttemptAt: 0 };
}
