import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createHotelSearchSchema,
  type HotelSearchValues,
} from '../../domain/booking/hotelSearchForm';
import type { HotelSearch } from '../../domain/booking/offers';
import { getRemainingStay } from '../../domain/booking/searchDefaults';
import { listSavedCities } from '../../domain/search/savedLocations';
import { useToday } from '../useNow';
import { useNextTrip } from './useNextTrip';

export type HotelSearchForm = UseFormReturn<HotelSearchValues, unknown, HotelSearch>;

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
