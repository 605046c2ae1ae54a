import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Schemas, Segment, Trip } from '../domain/models';
import { isEditInTrip } from '../domain/sync/edits';
import { unwrapResponse } from '../services/api/apiClient';
import { useApi } from './useApi';
import { useItinerary, useTripSegments } from './useItinerary';

/** Geocoding and flight polls change what a ride depends on, but not `updatedAt`. */
function getSegmentVersion({ updatedAt, lat, flight }: Segment): unknown[] {
  return [updatedAt, lat, flight?.status, flight?.estimatedDepartureAt, flight?.estimatedArrivalAt];
}

/** The server derives rides from the trip's segments, so the query waits until it has every edit. */
export function useSuggestions(trip: Trip): UseQueryResult<Schemas['SuggestionList']> {
  const api = useApi();
  const segmentVersions = useTripSegments(trip.id).map(getSegmentVersion);
  const hasUnsentEdit = useItinerary(({ pendingEdits }) =>
    pendingEdits.some((edit) => isEditInTrip(edit, trip.id)),
  );
  return useQuery({
    queryKey: ['suggestions', trip.id, trip.updatedAt, segmentVersions],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/trips/{id}/suggestions', { params: { path: { id: trip.id } }, signal }),
      ),
    enabled: !hasUnsentEdit,
    placeholderData: keepPreviousData,
  });
}
