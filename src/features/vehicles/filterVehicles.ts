import { buildPlateKey } from './plates';
import type { VehicleState, VehicleSummary } from './types';

export function filterByPlate(vehicles: VehicleSummary[], searchText: string): VehicleSummary[] {
  const searchKey = buildPlateKey(searchText);
  if (!searchKey) return vehicles;
  return vehicles.filter(({ plate }) => buildPlateKey(plate).includes(searchKey));
}

/**
 * Without a `state`, returns all vehicles with those in alarm first. The others keep the server's
 * plate order, so that rows do not move whenever a vehicle stops or starts.
 */
export function filterByState(
  vehicles: VehicleSummary[],
  state: VehicleState | null,
): VehicleSummary[] {
  if (state) return vehicles.filter((vehicle) => vehicle.state === state);
  return [
    ...filterByState(vehicles, 'alarm'),
    ...vehicles.filter((vehicle) => vehicle.state !== 'alarm'),
  ];
}
