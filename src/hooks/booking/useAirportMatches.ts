import { skipToken, useQuery } from '@tanstack/react-query';

import type { Airport } from '../../domain/models';
import { unwrapResponse } from '../../services/api/apiClient';
import { useApi } from '../useApi';
import { useIsOnline } from '../useSyncStatus';

/** Returns the airports for a code or a city, best first; none until the server has answered. */
export function useAirportMatches(query: string | undefined): Airport[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['airportMatches', query],
    queryFn: query
      ? ({ signal }) =>
          unwrapResponse(api.GET('/airports', { params: { query: { query } }, signal }))
      : skipToken,
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return data?.items ?? [];
}

export function useAirport(iata: string | undefined): Airport | null {
  return useAirportMatches(iata).find((airport) => airport.iata === iata) ?? null;
}
