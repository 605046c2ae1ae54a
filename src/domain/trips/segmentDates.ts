import { isOperatingFlight } from '../flights/flightPhase';
import { getScheduledEndAt, type Segment, type SegmentType } from '../models';
import { addDays, getLocalDate, type LocalDate } from '../time';
import { getDefaultSegmentDate, type TripDates } from './tripDates';

/** Moves `date` to the end of `segment` if that is a flight on it, or a stay over its night. */
function advanceDate(date: LocalDate, segment: Segment): LocalDate {
  const startDate = getLocalDate(segment.startAt);
  const endDate = getLocalDate(getScheduledEndAt(segment));
  if (isOperatingFlight(segment)) return startDate === date ? endDate : date;
  return segment.type === 'hotel' && startDate <= date && date < endDate ? endDate : date;
}

function suggestStartDate(
  type: SegmentType,
  trip: TripDates,
  segments: readonly Segment[],
  today: LocalDate,
): LocalDate {
  const defaultDate = getDefaultSegmentDate(trip, today);
  const flights = segments.filter(isOperatingFlight);
  const arrivalDate = flights.reduce(advanceDate, defaultDate);
  const firstUnplannedDate = segments.reduce(advanceDate, defaultDate);
  switch (type) {
    case 'flight':
      return flights.length > 0 ? firstUnplannedDate : defaultDate;
    case 'hotel':
      return firstUnplannedDate < trip.endDate ? firstUnplannedDate : defaultDate;
    case 'car':
      return arrivalDate < trip.endDate ? arrivalDate : defaultDate;
    case 'taxi':
      return defaultDate;
  }
}

/**
 * Returns the dates that a new segment's editor offers: the first that `segments`, sorted by start
 * instant, do not cover. A stay or rental lasts until the next flight or the trip's end.
 */
export function suggestSegmentDates(
  type: SegmentType,
  trip: TripDates,
  segments: readonly Segment[],
  today: LocalDate,
): TripDates {
  const startDate = suggestStartDate(type, trip, segments, today);
  if (type === 'flight' || type === 'taxi') return { startDate, endDate: startDate };

  // Both ends are compared: across the date line, a flight can land the day before it leaves.
  const nextFlight = segments
    .filter(isOperatingFlight)
    .find((flight) =>
      [flight.startAt, getScheduledEndAt(flight)].every(
        (timestamp) => getLocalDate(timestamp) > startDate,
      ),
    );
  const endDate = nextFlight ? getLocalDate(nextFlight.startAt) : trip.endDate;
  const needsNight = type === 'hotel' && endDate === startDate;
  return { startDate, endDate: needsNight ? addDays(startDate, 1) : endDate };
}
