import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../context/api';
import { useIsAppActive } from '../../context/appState';
import { queryKeys } from '../../lib/queryKeys';
import { unwrapData } from '../../services/api/client';
import { filterByPlate } from '../vehicles/filterVehicles';
import type { VehicleSummary } from '../vehicles/types';

export const MIN_SEARCH_LENGTH = 3;
export const MAX_MATCH_COUNT = 20;
/** The socket covers only tracked vehicles, so the matches are polled. */
export const MATCH_REFRESH_INTERVAL_MS = 15_000;

/** Searches on every keystroke. A newer `plateKey` cancels the request in flight. */
export function usePlateSearch(plateKey: string): UseQueryResult<VehicleSummary[]> {
  const api = useApi();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const search = useQuery({
    queryKey: queryKeys.vehicles.search(plateKey),
    queryFn: async ({ signal }) => {
      const query = { plate: plateKey, limit: MAX_MATCH_COUNT };
      return (await unwrapData(api.GET('/vehicles', { params: { query }, signal }))).items;
    },
    // The earlier results that still match stay on screen, so that typing does not flicker.
    placeholderData: (previousMatches = []) => {
      const remainingMatches = filterByPlate(previousMatches, plateKey);
      return remainingMatches.length > 0 ? remainingMatches : undefined;
    },
    enabled: isActive,
  });

  // `refetchInterval` would restart on each socket update to a tracked match, and never elapse.
  const { refetch } = search;
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(
      () => void refetch({ cancelRefetch: false }),
      MATCH_REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isActive, refetch]);

  return search;
}
