import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createFlightSearchSchema,
  type FlightSearchValues,
} from '../../domain/booking/flightSearchForm';
import type { FlightSearch } from '../../domain/booking/offers';
import { findHomeAirportCode } from '../../domain/booking/searchDefaults';
import type { LocalDate } from '../../domain/time';
import { getDefaultSegmentDate } from '../../domain/trips/tripDates';
import { useSegments } from '../useItinerary';
import { useToday } from '../useNow';
import { useAirport, useAirportMatches } from './useAirportMatches';
import { useNextTrip } from './useNextTrip';

/** The route and day of a flight to replace. */
export interface FlightSearchRequest {
  originIata: string;
  destinationIata: string;
  departureDate: LocalDate;
}

export type FlightSearchForm = UseFormReturn<FlightSearchValues, unknown, FlightSearch>;

function useDefaultValues(request: FlightSearchRequest | undefined): FlightSearchValues {
  const today = useToday();
  const nextTrip = useNextTrip();
  const trip = request ? undefined : nextTrip;
  const homeAirportCode = findHomeAirportCode(useSegments());
  const origin = useAirport(request?.originIata ?? homeAirportCode);
  const requestedDestination = useAirport(request?.destinationIata);
  const tripAirport = useAirportMatches(trip?.destinationCity).find(
    ({ iata, countryCode }) =>
      countryCode === trip?.destinationCountryCode && iata !== origin?.iata,
  );
  const requestedDate = request && (request.departureDate > today ? request.departureDate : today);
  return {
    origin,
    destination: requestedDestination ?? tripAirport ?? null,
    departureDate: requestedDate ?? (trip ? getDefaultSegmentDate(trip, today) : null),
    isReturn: false,
    returnDate: trip?.endDate ?? null,
    passengerCount: 1,
  };
}

/**
 * The form is prefilled from `request`, or else from the next trip. `requestedSearch` is the
 * search that `request` asks for, once its airports have loaded.
 */
export function useFlightSearchForm(request: FlightSearchRequest | undefined): {
  form: FlightSearchForm;
  requestedSearch: FlightSearch | null;
} {
  const { t } = useTranslation();
  const schema = createFlightSearchSchema(t);
  const values = useDefaultValues(request);
  const form = useForm<FlightSearchValues, unknown, FlightSearch>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  return { form, requestedSearch: (request && schema.safeParse(values).data) ?? null };
}
