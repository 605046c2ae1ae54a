import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../domain/time';
import { isOutsideTripDates, type TripDates } from '../domain/trips/tripDates';
import { useFormat } from './useFormat';

/** Returns the editors' warning if any of `dates` is outside the trip's dates ±1 day, else null. */
export function useOutsideTripWarning(
  trip: TripDates | undefined,
  dates: readonly (LocalDate | null | undefined)[],
): string | null {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  if (!trip || !dates.some((date) => date && isOutsideTripDates(date, trip))) return null;
  return t('trips.outsideDatesWarning', { dates: formatDateRange(trip.startDate, trip.endDate) });
}
