import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import {
  isValidCarrierCode,
  isValidFlightNumber,
  type FlightCode,
} from '../domain/flightEditor/flightCode';
import type { FlightSchedule } from '../domain/flightEditor/flightRoute';
import { MINUTE_MS, type LocalDate } from '../domain/time';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';
import { useCapabilities } from './useCapabilities';
import { useIsOnline } from './useSyncStatus';

const DEBOUNCE_MS = 400;
const STALE_TIME_MS = 10 * MINUTE_MS;

export type ScheduleLookup =
  | { status: 'unavailable' | 'idle' | 'loading' | 'error' }
  | { status: 'loaded'; schedules: FlightSchedule[] };

/** Looks up the legs of a flight number. Unavailable offline and on a server without a feed. */
export function useFlightSchedules(
  { carrierCode, flightNumber }: FlightCode,
  departureDate: LocalDate,
): ScheduleLookup {
  const api = useApi();
  const isOnline = useIsOnline();
  const hasFlightFeed = useCapabilities()?.hasFlightFeed ?? false;
  const typedCode = `${carrierCode} ${flightNumber}`;
  const [debouncedCode] = useDebounce(typedCode, DEBOUNCE_MS);
  const isAvailable = isOnline && hasFlightFeed;
  const isValidCode = isValidCarrierCode(carrierCode) && isValidFlightNumber(flightNumber);

  const query = { carrierCode, flightNumber, departureDate };
  const { data, isError } = useQuery({
    queryKey: ['flightSchedules', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/flight-schedules', { params: { query }, signal })),
    enabled: isAvailable && isValidCode && debouncedCode === typedCode,
    staleTime: STALE_TIME_MS,
  });

  if (data) return { status: 'loaded', schedules: data.items };
  if (!isAvailable) return { status: 'unavailable' };
  if (!isValidCode) return { status: 'idle' };
  return { status: isError ? 'error' : 'loading' };
}
