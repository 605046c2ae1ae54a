import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Airport } from '../models';
import type { LocalDate } from '../time';
import { createRequiredSchema } from '../validation';
import type { FlightSearch } from './offers';

export interface FlightSearchValues {
  origin: Airport | null;
  destination: Airport | null;
  departureDate: LocalDate | null;
  isReturn: boolean;
  returnDate: LocalDate | null;
  passengerCount: number;
}

/** Validates the form, with messages in the user's language, and converts it to a search. */
export function createFlightSearchSchema(
  t: TFunction,
): z.ZodType<FlightSearch, FlightSearchValues> {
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
