import type {
  VehicleDetail,
  VehicleStatusUpdate,
  VehicleSummary,
} from '../../src/features/vehicles/types';
import type { Schemas } from '../../src/services/api/types';
import { buildPastTimestamp } from '../clock';

type Position = Schemas['PositionSchema'];

export function buildPosition(overrides: Partial<Position> = {}): Position {
  const ts = buildPastTimestamp(3);
  return { ts, lat: 41.8925, lng: -87.6371, speedKmh: 24, heading: 0, ...overrides };
}

export function buildStatusUpdate(
  overrides: Partial<VehicleStatusUpdate> = {},
): VehicleStatusUpdate {
  return {
    id: 'vehicle-1',
    state: 'moving',
    activeAlarmTypes: [],
    position: buildPosition(),
    address: 'N Orleans St, River North',
    road: 'N Orleans St',
    district: 'River North',
    lastSeenAt: buildPastTimestamp(3),
    batteryVolts: 13.8,
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<VehicleSummary> = {}): VehicleSummary {
  return {
    ...buildStatusUpdate(),
    plate: 'SW-4821',
    type: 'sweeper',
    driverId: 'driver-1',
    driverName: 'Luis Ortega',
    photoUrl: null,
    hasTerminal: true,
    ...overrides,
  };
}

/** The file as an administrator sees it. */
export function buildVehicleDetail(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  return {
    ...buildVehicle(),
    companyId: 'company-1',
    companyName: 'Lakeshore Sanitation',
    driverPhone: '+13125550102',
    terminalId: '013800482100',
    terminal: {
      id: '013800482100',
      simNumber: '8901260000000004821',
      installedAt: '2025-06-02T12:00:00Z',
      lastSeenAt: buildPastTimestamp(3),
      batteryVolts: 13.8,
      status: 'online',
    },
    geofenceId: 'geofence-1',
    geofenceName: 'Near North',
    speedLimitKmh: 60,
    systemVolts: 12,
    depotLat: 41.8857,
    depotLng: -87.6522,
    depotAddress: 'W Lake St, West Loop',
    shareMemberCount: 0,
    updatedAt: '2026-02-01T08:00:00Z',
    canEdit: true,
    canShare: true,
    isShareMember: false,
    visibleSince: null,
    ...overrides,
  };
}

/** Overrides for a vehicle whose terminal has never reported. */
export const neverReportedStatus = {
  state: 'offline',
  position: null,
  address: null,
  road: null,
  district: null,
  lastSeenAt: null,
  batteryVolts: null,
} as const;
