import { useState } from 'react';

import type { TaxiSearch, TaxiStop } from '../../domain/booking/offers';
import {
  findRideSegment,
  fromTaxiStop,
  getEarliestPickup,
  suggestRide,
  toTaxiStop,
} from '../../domain/booking/taxiRide';
import type { AddressSelection } from '../../domain/search/selections';
import {
  getDeviceTimeZone,
  getLocalDate,
  getLocalTime,
  toDeviceTimestamp,
  toEpochMs,
  toZonedTimestamp,
  type LocalDate,
  type LocalTime,
  type Timestamp,
} from '../../domain/time';
import { useSegment, useTrip, useTripSegments } from '../useItinerary';
import { useNow } from '../useNow';

const DEFAULT_PICKUP_TIME = '12:00';

/** What the screen that opened the form knows of the ride. */
export interface TaxiRequest {
  tripId?: string;
  segmentId?: string;
  pickup?: TaxiStop;
  dropOff?: TaxiStop;
  pickupAt?: Timestamp;
}

export interface TaxiValues {
  pickup: AddressSelection | null;
  dropOff: AddressSelection | null;
  date: LocalDate;
  time: LocalTime;
  passengerCount: number;
}

export interface TaxiForm {
  tripId: string | undefined;
  values: TaxiValues;
  updateValues: (changes: Partial<TaxiValues>) => void;
  /** Null until both stops are chosen. The form has no submit: fares follow each change. */
  search: TaxiSearch | null;
}

function useDefaultValues(request: TaxiRequest, tripId: string | undefined): TaxiValues {
  const now = useNow();
  const trip = useTrip(tripId);
  const segments = useTripSegments(tripId);
  const segment = useSegment(request.segmentId) ?? findRideSegment(segments, now);
  const hasOwnStops = Boolean(request.pickup ?? request.dropOff);
  const ride = segment && !hasOwnStops ? suggestRide(segments, segment, now) : undefined;
  const pickup = request.pickup ? fromTaxiStop(request.pickup) : (ride?.pickup ?? null);
  const dropOff = request.dropOff ? fromTaxiStop(request.dropOff) : (ride?.dropOff ?? null);

  const earliestPickup = getEarliestPickup(now);
  const timeZone = pickup?.timeZone ?? trip?.destinationTimeZone ?? getDeviceTimeZone();
  const pickupMs = Math.max(ride?.pickupAt ?? 0, earliestPickup);
  const pickupAt =
    request.pickupAt && toEpochMs(request.pickupAt) >= earliestPickup
      ? request.pickupAt
      : (toZonedTimestamp(pickupMs, timeZone) ?? toDeviceTimestamp(pickupMs));
  const isBeforeTrip =
    trip && !ride && !request.pickupAt && getLocalDate(pickupAt) < trip.startDate;

  return {
    pickup,
    dropOff,
    date: isBeforeTrip ? trip.startDate : getLocalDate(pickupAt),
    time: isBeforeTrip ? DEFAULT_PICKUP_TIME : getLocalTime(pickupAt),
    passengerCount: 1,
  };
}

export function useTaxiForm(request: TaxiRequest): TaxiForm {
  const segmentTripId = useSegment(request.segmentId)?.tripId;
  const tripId = request.tripId ?? segmentTripId;
  const [edits, setEdits] = useState<Partial<TaxiValues>>({});
  const values = { ...useDefaultValues(request, tripId), ...edits };
  const pickup = toTaxiStop(values.pickup);
  const dropOff = toTaxiStop(values.dropOff);
  return {
    tripId,
    values,
    updateValues: (changes) => setEdits((previous) => ({ ...previous, ...changes })),
    search: pickup && dropOff && { kind: 'taxi', ...values, pickup, dropOff },
  };
}
