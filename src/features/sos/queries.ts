import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../../context/api';
import { useCurrentUser } from '../../context/authentication';
import { useServices } from '../../context/services';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import { useFleet } from '../vehicles/queries';
import type { VehicleSummary } from '../vehicles/types';
import type { SosCall, SosRequest } from './types';

const LOCATION_CHECK_TIMEOUT_MS = 15_000;
const LOCATION_CHECK_INTERVAL_MS = 30_000;
const FAILED_QUERY_RETRY_INTERVAL_MS = 5_000;

/** A `refetchInterval`. The socket reports a change only once, so a failed refetch would lose it. */
export function getRetryInterval({ state }: { state: { error: Error | null } }): number | false {
  return state.error ? FAILED_QUERY_RETRY_INTERVAL_MS : false;
}

/**
 * False if location services are off or have no signal. The check also fills the system's cache of
 * the last position, which a call uses when a new position takes too long.
 */
export function useHasPhoneLocation(isEnabled: boolean): boolean | undefined {
  const { location } = useServices();

  return useQuery({
    queryKey: queryKeys.hasPhoneLocation,
    queryFn: () => location.getCurrentCoordinates(LOCATION_CHECK_TIMEOUT_MS).then(Boolean),
    refetchInterval: LOCATION_CHECK_INTERVAL_MS,
    enabled: isEnabled,
  }).data;
}

/** Null if the driver has no vehicle, and undefined until the fleet has loaded. */
export function useAssignedVehicle(): VehicleSummary | null | undefined {
  const user = useCurrentUser();
  const { data: vehicles } = useFleet();
  return vehicles && (vehicles.find(({ driverId }) => driverId === user.id) ?? null);
}

/** The driver's newest call on the server, or null. Sends no request for other roles. */
export function useLatestCall(): UseQueryResult<SosCall | null> {
  const api = useApi();
  const { role } = useCurrentUser();

  return useQuery({
    queryKey: queryKeys.sos.latest,
    queryFn: async ({ signal }) => {
      const params = { query: { limit: 1 } };
      const page = await unwrapData(api.GET('/sos-calls', { params, signal }));
      return page.items[0] ?? null;
    },
    refetchInterval: getRetryInterval,
    enabled: role === 'driver',
  });
}

/** Returns a function that posts a call and caches the response as the latest call. */
export function useSendRequest(): (request: SosRequest) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useCallback(
    async (body) => {
      const call = await unwrapData(api.POST('/sos-calls', { body }));
      queryClient.setQueryData(queryKeys.sos.latest, call);
      // Replaces a request that predates the call, and fetches any change since this response.
      void queryClient.invalidateQueries({ queryKey: queryKeys.sos.latest });
    },
    [api, queryClient],
  );
}
