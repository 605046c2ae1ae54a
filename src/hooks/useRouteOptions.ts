import { isSamePosition, type Coordinates } from '../domain/map/geometry';
import type { TravelMode } from '../domain/map/mapsLinks';
import type { Route } from '../domain/models';
import { isApiError } from '../services/api/ApiError';
import { useRouteQuery } from './useRouteQuery';
import { useIsOnline } from './useSyncStatus';

export type RouteOption =
  | { status: 'ready'; route: Route }
  | { status: 'error'; error: unknown; retry: () => void }
  | { status: 'loading' | 'offline' | 'arrived' | 'noRoute' | 'modeUnavailable' };

export type RouteOptions = Record<TravelMode, RouteOption>;

function useRouteOption(from: Coordinates | null, to: Coordinates, mode: TravelMode): RouteOption {
  const isOnline = useIsOnline();
  const hasArrived = from !== null && isSamePosition(from, to);
  const { data, error, isFetching, refetch } = useRouteQuery(hasArrived ? null : from, to, mode);

  if (hasArrived) return { status: 'arrived' };
  // A route that is already on screen stays there when the connection drops on the way.
  if (data) return { status: 'ready', route: data };
  if (!isOnline) return { status: 'offline' };
  if (!error || isFetching) return { status: 'loading' };
  if (isApiError(error, 'no_route')) return { status: 'noRoute' };
  if (isApiError(error, 'mode_unavailable')) return { status: 'modeUnavailable' };
  return { status: 'error', error, retry: () => void refetch() };
}

/** Requests all three modes at once, so that their durations can be compared. */
export function useRouteOptions(from: Coordinates | null, to: Coordinates): RouteOptions {
  return {
    driving: useRouteOption(from, to, 'driving'),
    transit: useRouteOption(from, to, 'transit'),
    walking: useRouteOption(from, to, 'walking'),
  };
}
