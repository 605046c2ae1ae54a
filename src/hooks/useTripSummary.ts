import { useTranslation } from 'react-i18next';

import type { Trip } from '../domain/models';
import { useFormat } from './useFormat';

/** Returns the destination and the dates: ["Lisbon, Portugal", "10–14 May"]. */
export function useTripSummary(trip: Trip, dateOptions?: { includeYear?: boolean }): string[] {
  const { t } = useTranslation();
  const { formatCountry, formatDateRange } = useFormat();
  const city = trip.destinationCity;
  const country = trip.destinationCountryCode && formatCountry(trip.destinationCountryCode);
  const destination =
    country && country !== city ? t('trips.destination', { city, country }) : city;
  return [destination, formatDateRange(trip.startDate, trip.endDate, dateOptions)];
}
