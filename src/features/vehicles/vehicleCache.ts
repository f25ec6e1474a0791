import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { queryKeys } from '../../lib/queryKeys';
import { listCachedVehicles } from './findCachedVehicle';
import type { VehicleDetail, VehicleStatusUpdate, VehicleSummary } from './types';
import { isPositionStale } from './vehicleStates';

type VehicleUpdater = <Vehicle extends VehicleSummary>(vehicle: Vehicle) => Vehicle;

/** Writes only the queries in which `updateVehicle` returns a new object. */
function updateCachedVehicles(queryClient: QueryClient, updateVehicle: VehicleUpdater): void {
  queryClient.setQueriesData<VehicleSummary[]>({ queryKey: queryKeys.vehicles.lists }, (list) => {
    const updatedList = list?.map(updateVehicle);
    const hasChanged = updatedList?.some((vehicle, index) => vehicle !== list?.[index]);
    return hasChanged ? updatedList : undefined;
  });
  queryClient.setQueriesData<VehicleDetail>({ queryKey: queryKeys.vehicles.details }, (vehicle) => {
    const updatedVehicle = vehicle && updateVehicle(vehicle);
    return updatedVehicle === vehicle ? undefined : updatedVehicle;
  });
}

function hasStateChanged(vehicle: VehicleSummary, update: VehicleStatusUpdate): boolean {
  return (
    vehicle.state !== update.state ||
    vehicle.activeAlarmTypes.join() !== update.activeAlarmTypes.join()
  );
}

export function applyStatusUpdates(queryClient: QueryClient, updates: VehicleStatusUpdate[]): void {
  const updatesById = new Map(updates.map((update) => [update.id, update]));
  const previousDetails = queryClient.getQueriesData<VehicleDetail>({
    queryKey: queryKeys.vehicles.details,
  });
  updateCachedVehicles(queryClient, (vehicle) => {
    const update = updatesById.get(vehicle.id);
    return update ? { ...vehicle, ...update } : vehicle;
  });
  // An update omits the terminal's status, which can change with the state or the alarms.
  for (const [queryKey, vehicle] of previousDetails) {
    const update = vehicle && updatesById.get(vehicle.id);
    if (update && hasStateChanged(vehicle, update))
      void queryClient.invalidateQueries({ queryKey });
  }
}

/** A vehicle with a stale position is not moving. No record arrives to report that change. */
export function expireMovingStates(queryClient: QueryClient, serverTime: number): void {
  updateCachedVehicles(queryClient, (vehicle) =>
    vehicle.state === 'moving' && vehicle.position && isPositionStale(vehicle.position, serverTime)
      ? { ...vehicle, state: 'parked' }
      : vehicle,
  );
}

/** Structural sharing by ID: an unchanged vehicle keeps its identity even if its index changes. */
export function shareUnchangedVehicles(previousData: unknown, nextData: unknown): VehicleSummary[] {
  const previousList = (previousData ?? []) as VehicleSummary[];
  const previousById = new Map(previousList.map((vehicle) => [vehicle.id, vehicle]));
  const nextList = (nextData as VehicleSummary[]).map((vehicle) =>
    replaceEqualDeep(previousById.get(vehicle.id), vehicle),
  );
  const isUnchanged =
    nextList.length === previousList.length &&
    nextList.every((vehicle, index) => vehicle === previousList[index]);
  return isUnchanged ? previousList : nextList;
}

/** Removes the vehicles from every cached query. Screens that show one of them refetch it. */
export function clearVehicles(queryClient: QueryClient, vehicleIds: string[]): void {
  const clearedIds = new Set<unknown>(vehicleIds);
  queryClient.setQueriesData<VehicleSummary[]>({ queryKey: queryKeys.vehicles.lists }, (list) =>
    list?.filter(({ id }) => !clearedIds.has(id)),
  );
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => queryKey.some((element) => clearedIds.has(element)),
  });
  // Alarm lists mix the alarms of all vehicles.
  void queryClient.resetQueries({ queryKey: queryKeys.alarms.all });
  Image.clearDiskCache().catch(console.warn);
}

/** Clears each cached vehicle that is not among `visibleVehicles`. */
export function clearLostVehicles(
  queryClient: QueryClient,
  visibleVehicles: VehicleSummary[],
): void {
  const visibleIds = new Set(visibleVehicles.map(({ id }) => id));
  const lostIds = listCachedVehicles(queryClient)
    .map(({ id }) => id)
    .filter((id) => !visibleIds.has(id));
  if (lostIds.length > 0) clearVehicles(queryClient, lostIds);
}
