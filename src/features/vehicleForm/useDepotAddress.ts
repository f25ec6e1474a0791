import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import type { Depot } from '../../lib/routes';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { formatCoordinates } from './depotCoordinates';

/** The depot's address, or its coordinates until the lookup succeeds. */
export function useDepotAddress(depot: Depot | undefined): Schemas['AddressResponse'] | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.address(depot?.lat ?? NaN, depot?.lng ?? NaN),
    queryFn: depot
      ? ({ signal }) => unwrapData(api.GET('/address', { params: { query: depot }, signal }))
      : skipToken,
    staleTime: Infinity,
  });

  return data ?? (depot && { address: formatCoordinates(depot), road: null, district: null });
}
