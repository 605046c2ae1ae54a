import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, type LocalDate } from '../../domain/time';
import { countTripDays, type TripDates } from '../../domain/trips/tripDates';
import { useToday } from '../../hooks/useNow';
import { Badge } from '../ui';

/** Returns "Starts in 12 days" or "Day 1 of 5" for a trip that is not past. */
export function describeTripProgress(t: TFunction, trip: TripDates, today: LocalDate): string {
  const daysToStart = countDaysBetween(today, trip.startDate);
  if (daysToStart === 1) return t('trips.progress.startsTomorrow');
  if (daysToStart > 1) return t('trips.progress.startsIn', { count: daysToStart });
  const total = countTripDays(trip);
  return total === 1
    ? t('trips.progress.singleDay')
    : t('trips.progress.day', { day: 1 - daysToStart, total });
}

export function TripProgressBadge({ trip }: { trip: TripDates }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="onImage" label={describeTripProgress(t, trip, useToday())} />;
}
