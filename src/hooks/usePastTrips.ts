import { useMemo } from 'react';

import { listPastTrips, type PastTrip } from '../domain/history/travelHistory';
import { useItinerary, useTrips } from './useItinerary';
import { useToday } from './useNow';

export function usePastTrips(): PastTrip[] {
  const trips = useTrips();
  const segmentsByTripId = useItinerary((state) => state.segmentsByTripId);
  const today = useToday();
  return useMemo(
    () => listPastTrips(trips, segmentsByTripId, today),
    [trips, segmentsByTripId, today],
  );
}
