import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../context/api';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Coordinates } from '../../services/device/types';

/** A moving point makes a new query each time, and rarely returns to the same coordinates. */
const CACHE_DURATION_MS = 30_000;

/** Keeps the previous address while the next one loads. Sends no request without `point`. */
export function useAddress(
  point: Coordinates | undefined,
): UseQueryResult<Schemas['AddressResponse']> {
  const api = useApi();
  const { lat, lng } = point ?? { lat: NaN, lng: NaN };
  return useQuery({
    queryKey: queryKeys.address(lat, lng),
    queryFn: point
      ? ({ signal }) => unwrapData(api.GET('/address', { params: { query: { lat, lng } }, signal }))
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: CACHE_DURATION_MS,
  });
}
