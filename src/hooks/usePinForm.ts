import { useMutation } from '@tanstack/react-query';

import type { Endpoint } from '../domain/map/segmentLocations';
import type { Trip } from '../domain/models';
import { createTypedAddress, type AddressSelection } from '../domain/search/selections';
import { relocateSegment } from '../domain/segmentEditor/segmentDraft';
import {
  getSavedLocation,
  toSegmentValues,
  type GroundSegment,
} from '../domain/segmentEditor/segmentValues';
import { getTripCoordinates } from '../domain/trips/destination';
import { useErrorMessage } from './useErrorMessage';
import { useItineraryActions } from './useItinerary';
import { usePinAdjustment, type PinAdjustment } from './usePinAdjustment';

interface PinForm {
  adjustment: PinAdjustment;
  savedLocation: AddressSelection | null;
  isSaving: boolean;
  saveError: string | undefined;
  submit: () => void;
}

interface PinFormOptions {
  segment: GroundSegment;
  trip: Trip;
  endpoint: Endpoint;
  onSaved: () => void;
}

export function usePinForm({ segment, trip, endpoint, onSaved }: PinFormOptions): PinForm {
  const { saveSegment } = useItineraryActions();
  const getErrorMessage = useErrorMessage();
  // A hotel, and a car that is returned where it was picked up, have only a start location.
  const editedEndpoint = toSegmentValues(segment).hasEndLocation ? endpoint : 'start';
  const savedLocation = getSavedLocation(segment, editedEndpoint);
  const adjustment = usePinAdjustment(
    savedLocation ?? createTypedAddress(''),
    getTripCoordinates(trip),
  );
  const mutation = useMutation({
    mutationFn: () => saveSegment(relocateSegment(segment, editedEndpoint, adjustment.selection)),
    onSuccess: onSaved,
  });

  return {
    adjustment,
    savedLocation,
    isSaving: mutation.isPending,
    saveError: mutation.error ? getErrorMessage(mutation.error) : undefined,
    submit: () => mutation.mutate(),
  };
}
