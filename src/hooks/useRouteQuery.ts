import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinates } from '../domain/map/geometry';
import type { TravelMode } from '../domain/map/mapsLinks';
import type { Route } from '../domain/models';
import { MINUTE_MS } from '../domain/time';
import { useLocale } from '../i18n/useLocale';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';
import { useIsOnline } from './useSyncStatus';

const STALE_TIME_MS = 5 * MINUTE_MS;

/** Stays pending, without a request, while offline or while `from` or `to` is null. */
export function useRouteQuery(
  from: Coordinates | null,
  to: Coordinates | null,
  mode: TravelMode,
): UseQueryResult<Route> {
  const api = useApi();
  const isOnline = useIsOnline();
  const { language } = useLocale();
  const query = from &&
    to && { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, mode, language };
  return useQuery({
    queryKey: ['route', query],
    queryFn: query
      ? ({ signal }) => unwrapResponse(api.GET('/routes', { params: { query }, signal }))
      : skipToken,
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
  });
}
