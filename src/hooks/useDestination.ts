import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinates } from '../domain/map/geometry';
import type { Schemas } from '../domain/models';
import { HOUR_MS } from '../domain/time';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';

export function useForecast(position: Coordinates): UseQueryResult<Schemas['Forecast']> {
  const api = useApi();
  return useQuery({
    queryKey: ['weather', position],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/weather', { params: { query: position }, signal })),
    staleTime: HOUR_MS,
    gcTime: HOUR_MS,
  });
}

/** Returns the ISO 4217 code, once it is known. */
export function useLocalCurrency(countryCode: string | null): string | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['country', countryCode],
    queryFn: countryCode
      ? () => unwrapResponse(api.GET('/country', { params: { query: { countryCode } } }))
      : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data?.currency ?? null;
}
