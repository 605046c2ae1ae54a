import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { FlightSearch } from '../../domain/booking/offers';
import { findHomeAirportCode } from '../../domain/booking/searchDefaults';
import type { Airport } from '../../domain/models';
import type { LocalDate } from '../../domain/time';
import { getDefaultSegmentDate } from '../../domain/trips/tripDates';
import { createRequiredSchema } from '../../domain/validation';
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

export interface FlightSearchValues {
  origin: Airport | null;
  destination: Airport | null;
  departureDate: LocalDate | null;
  isReturn: boolean;
  returnDate: LocalDate | null;
  passengerCount: number;
}

export type FlightSearchForm = UseFormReturn<FlightSearchValues, unknown, FlightSearch>;

function createFlightSearchSchema(t: TFunction) {
  return z
    .object({
      origin: createRequiredSchema<Airport>(t('booking.errors.originRequired')),
      destination: createRequiredSchema<Airport>(t('booking.errors.destinationRequired')),
      departureDate: createRequiredSchema<LocalDate>(t('booking.errors.dateRequired')),
      isReturn: z.boolean(),
      returnDate: z.string().nullable(),
      passengerCount: z.number(),
    })
    .refine(({ origin, destination }) => !origin || origin.iata !== destination?.iata, {
      path: ['destination'],
      error: t('booking.errors.sameAirport'),
    })
    .refine(({ isReturn, returnDate }) => !isReturn || returnDate !== null, {
      path: ['returnDate'],
      error: t('booking.errors.dateRequired'),
    })
    .refine(
      ({ isReturn, departureDate, returnDate }) =>
        !isReturn || !departureDate || !returnDate || returnDate >= departureDate,
      { path: ['returnDate'], error: t('booking.errors.returnBeforeDeparture') },
    )
    .transform(({ isReturn, returnDate, ...values }): FlightSearch => ({
      kind: 'flight',
      ...values,
      returnDate: isReturn ? returnDate : null,
    }));
}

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
