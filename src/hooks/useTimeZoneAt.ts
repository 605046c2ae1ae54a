import { skipToken, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../domain/map/geometry';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';

/** Returns the IANA zone at `coordinates`, or null until the server has answered. */
export function useTimeZoneAt(coordinates: Coordinates | null): string | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['timeZone', coordinates],
    queryFn: coordinates
      ? ({ signal }) =>
          unwrapResponse(api.GET('/time-zone', { params: { query: coordinates }, signal }))
      : skipToken,
    staleTime: Infinity,
  });
  return data?.timeZone ?? null;
}
