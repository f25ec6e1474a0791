import type { Driver } from '../../src/features/drivers/queries';

/** The driver of the vehicle that `buildVehicle` returns. */
export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    id: 'driver-1',
    name: 'Luis Ortega',
    phone: '+13125550102',
    email: null,
    vehicleId: 'vehicle-1',
    vehiclePlate: 'SW-4821',
    shareMemberCount: 0,
    ...overrides,
  };
}

export function buildUnassignedDriver(overrides: Partial<Driver> = {}): Driver {
  return buildDriver({
    id: 'driver-2',
    name: 'Mei Chen',
    phone: null,
    email: 'mei@example.com',
    vehicleId: null,
    vehiclePlate: null,
    ...overrides,
  });
}
