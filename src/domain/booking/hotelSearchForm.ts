import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CitySelection } from '../search/selections';
import { countDaysBetween } from '../time';
import type { TripDates } from '../trips/tripDates';
import type { HotelSearch } from './offers';

const MAX_NIGHT_COUNT = 90;

export interface HotelSearchValues {
  city: CitySelection | null;
  dates: TripDates | null;
  guestCount: number;
}

function isLocatedCity(city: CitySelection | null): city is HotelSearch['city'] {
  return city !== null && Object.values(city).every((value) => value !== null);
}

function isBookableStay(dates: TripDates | null): boolean {
  const nightCount = dates ? countDaysBetween(dates.startDate, dates.endDate) : 1;
  return nightCount >= 1 && nightCount <= MAX_NIGHT_COUNT;
}

/** Validates the form, with messages in the user's language, and converts it to a search. */
export function createHotelSearchSchema(t: TFunction): z.ZodType<HotelSearch, HotelSearchValues> {
  return z
    .object({
      city: z
        .custom<CitySelection | null>()
        .refine(isLocatedCity, t('booking.errors.cityRequired')),
      dates: z
        .custom<TripDates | null>()
        .refine(isBookableStay, t('booking.errors.nightCount', { max: MAX_NIGHT_COUNT }))
        .refine((dates) => dates !== null, t('booking.errors.stayRequired')),
      guestCount: z.number(),
    })
    .transform((values): HotelSearch => ({ kind: 'hotel', ...values }));
}
