import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Coordinates } from '../../services/device/types';

/** A moving point makes a new query each time, and rarely returns to the same coordinates. */
const CACHE_DURATION_MS = 30_000;

/** Keeps the previous address while the next one loads. */
export function useAddress({ lat, lng }: Coordinates): UseQueryResult<Schemas['AddressResponse']> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.address(lat, lng),
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/address', { params: { query: { lat, lng } }, signal })),
    placeholderData: keepPreviousData,
    gcTime: CACHE_DURATION_MS,
  });
}
