import { useEffect, useEffectEvent, useRef } from 'react';

import {
  createEmptyRoute,
  getScheduleRoute,
  hasSameAirportsAndTimes,
  type FlightSchedule,
  type RouteValues,
} from '../domain/flightEditor/flightRoute';
import type { ScheduleLookup } from './useFlightSchedules';

/**
 * Fills in the route when the lookup finds exactly one leg, and empties it again when a later
 * lookup does not. It never replaces airports or times that the user entered.
 */
export function useFlightRouteAutofill(
  lookup: ScheduleLookup,
  route: RouteValues,
  onChange: (route: RouteValues) => void,
): void {
  const autofilledRoute = useRef<RouteValues | null>(null);
  const schedules = lookup.status === 'loaded' ? lookup.schedules : null;

  const applySchedules = useEffectEvent(([schedule, ...otherSchedules]: FlightSchedule[]) => {
    const emptyRoute = createEmptyRoute(route.departureDate);
    if (!hasSameAirportsAndTimes(route, autofilledRoute.current ?? emptyRoute)) return;
    const foundRoute = schedule && otherSchedules.length === 0 ? getScheduleRoute(schedule) : null;
    if (foundRoute || autofilledRoute.current) onChange(foundRoute ?? emptyRoute);
    autofilledRoute.current = foundRoute;
  });

  useEffect(() => {
    if (schedules) applySchedules(schedules);
  }, [schedules]);
}
