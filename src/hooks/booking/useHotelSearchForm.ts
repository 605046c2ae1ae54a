import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { HotelSearch } from '../../domain/booking/offers';
import { getRemainingStay } from '../../domain/booking/searchDefaults';
import { listSavedCities } from '../../domain/search/savedLocations';
import type { CitySelection } from '../../domain/search/selections';
import { countDaysBetween } from '../../domain/time';
import type { TripDates } from '../../domain/trips/tripDates';
import { useToday } from '../useNow';
import { useNextTrip } from './useNextTrip';

const MAX_NIGHT_COUNT = 90;

export interface HotelSearchValues {
  city: CitySelection | null;
  dates: TripDates | null;
  guestCount: number;
}

export type HotelSearchForm = UseFormReturn<HotelSearchValues, unknown, HotelSearch>;

function isLocatedCity(city: CitySelection | null): city is HotelSearch['city'] {
  return city !== null && Object.values(city).every((value) => value !== null);
}

function isBookableStay(dates: TripDates | null): boolean {
  const nightCount = dates ? countDaysBetween(dates.startDate, dates.endDate) : 1;
  return nightCount >= 1 && nightCount <= MAX_NIGHT_COUNT;
}

function createHotelSearchSchema(t: TFunction) {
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

/** The form is prefilled from the next trip. */
export function useHotelSearchForm(): HotelSearchForm {
  const { t } = useTranslation();
  const today = useToday();
  const trip = useNextTrip();
  return useForm<HotelSearchValues, unknown, HotelSearch>({
    resolver: zodResolver(createHotelSearchSchema(t)),
    values: {
      city: (trip && listSavedCities([trip])[0]) ?? null,
      dates: trip ? getRemainingStay(trip, today) : null,
      guestCount: 1,
    },
    resetOptions: { keepDirtyValues: true },
  });
}
