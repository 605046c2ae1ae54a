import { addDays, countDaysBetween, type LocalDate } from '../time';

export interface TripDates {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type TripBucket = 'upcoming' | 'current' | 'past';

const TOLERANCE_DAYS = 1;

/** `today` is the date in the device's time zone. */
export function getTripBucket({ startDate, endDate }: TripDates, today: LocalDate): TripBucket {
  if (endDate < today) return 'past';
  return startDate > today ? 'upcoming' : 'current';
}

/** Counts the first and the last day, so a same-day trip has 1. */
export function countTripDays({ startDate, endDate }: TripDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns true if a segment's local `date` is more than one day before or after the trip. */
export function isOutsideTripDates(date: LocalDate, { startDate, endDate }: TripDates): boolean {
  return date < addDays(startDate, -TOLERANCE_DAYS) || date > addDays(endDate, TOLERANCE_DAYS);
}

/** Returns the date that an editor offers first: `today` during the trip, else its first day. */
export function getDefaultSegmentDate(trip: TripDates, today: LocalDate): LocalDate {
  return getTripBucket(trip, today) === 'current' ? today : trip.startDate;
}
