import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { PickedPhoto } from '../../services/device/types';
import type { VehicleDetail, VehicleSummary } from '../vehicles/types';

export type PhotoChange = PickedPhoto | 'removed';

interface VehicleRequests {
  createVehicle: (body: Schemas['VehicleCreate']) => Promise<VehicleDetail>;
  updateVehicle: (vehicleId: string, body: Schemas['VehicleUpdate']) => Promise<VehicleDetail>;
  deleteVehicle: (vehicleId: string) => Promise<void>;
  savePhoto: (vehicleId: string, change: PhotoChange) => Promise<void>;
}

function buildParams(vehicleId: string): { path: { vehicle_id: string } } {
  return { path: { vehicle_id: vehicleId } };
}

export function useVehicleRequests(): VehicleRequests {
  const api = useApi();
  const queryClient = useQueryClient();

  function invalidateVehicleData(): void {
    for (const queryKey of [queryKeys.vehicles.all, queryKeys.drivers, queryKeys.geofences]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function cacheVehicle(vehicle: VehicleDetail): VehicleDetail {
    queryClient.setQueryData(queryKeys.vehicles.detail(vehicle.id), vehicle);
    invalidateVehicleData();
    return vehicle;
  }

  return {
    async createVehicle(body) {
      const vehicle = await unwrapData(api.POST('/vehicles', { body }));
      queryClient.setQueryData<VehicleSummary[]>(
        queryKeys.vehicles.fleet,
        (fleet) => fleet && [vehicle, ...fleet.filter(({ id }) => id !== vehicle.id)],
      );
      return cacheVehicle(vehicle);
    },
    updateVehicle(vehicleId, body) {
      const params = buildParams(vehicleId);
      return unwrapData(api.PATCH('/vehicles/{vehicle_id}', { params, body })).then(cacheVehicle);
    },
    async deleteVehicle(vehicleId) {
      await api.DELETE('/vehicles/{vehicle_id}', { params: buildParams(vehicleId) });
      invalidateVehicleData();
    },
    async savePhoto(vehicleId, change) {
      const params = buildParams(vehicleId);
      if (change === 'removed') {
        await api.DELETE('/vehicles/{vehicle_id}/photo', { params });
      } else {
        const formData = new FormData();
        formData.append('photo', change.file);
        // OpenAPI types a file part as a string, so the serializer supplies the actual body.
        const body = { photo: change.uri };
        await api.PUT('/vehicles/{vehicle_id}/photo', {
          params,
          body,
          bodySerializer: () => formData,
        });
      }
      invalidateVehicleData();
    },
  };
}
