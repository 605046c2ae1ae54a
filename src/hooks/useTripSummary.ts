import { useTranslation } from 'react-i18next';

import type { Trip } from '../domain/models';
import { joinDetails, preventWrapping } from '../i18n/format/joinDetails';
import { useFormat } from './useFormat';

/** Returns "Lisbon, Portugal · 10–14 May". */
export function useTripSummary(trip: Trip, dateOptions?: { includeYear?: boolean }): string {
  const { t } = useTranslation();
  const { formatCountry, formatDateRange } = useFormat();
  const city = trip.destinationCity;
  const country = trip.destinationCountryCode && formatCountry(trip.destinationCountryCode);
  const destination =
    country && country !== city ? t('trips.destination', { city, country }) : city;
  const dates = formatDateRange(trip.startDate, trip.endDate, dateOptions);
  return joinDetails(destination, dates.split(' – ').map(preventWrapping).join(' – '));
}
