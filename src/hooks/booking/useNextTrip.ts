import { findNextTrip } from '../../domain/booking/searchDefaults';
import type { Trip } from '../../domain/models';
import { useTrips } from '../useItinerary';
import { useToday } from '../useNow';

/** The trip from which the Book tab prefills its flight and hotel forms. */
export function useNextTrip(): Trip | undefined {
  return findNextTrip(useTrips(), useToday());
}
