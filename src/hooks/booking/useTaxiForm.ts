import { useState } from 'react';

import type { TaxiSearch, TaxiStop } from '../../domain/booking/offers';
import {
  findRideSegment,
  fromTaxiStop,
  getEarliestPickup,
  suggestRide,
  toTaxiStop,
  type TaxiRide,
} from '../../domain/booking/taxiRide';
import type { Trip } from '../../domain/models';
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
import { useTimeZoneAt } from '../useTimeZoneAt';

const DEFAULT_PICKUP_TIME = '12:00';

/** What the screen that opened the form knows of the ride. */
export interface TaxiRequest {
  tripId?: string;
  segmentId?: string;
  pickup?: TaxiStop;
  dropOff?: TaxiStop;
  pickupAt?: Timestamp;
  pickupTimeZone?: string;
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

function useSuggestedRide(request: TaxiRequest, tripId: string | undefined): Partial<TaxiRide> {
  const now = useNow();
  const segments = useTripSegments(tripId);
  const segment = useSegment(request.segmentId) ?? findRideSegment(segments, now);
  const { pickup, dropOff, pickupAt, pickupTimeZone = null } = request;
  if (segment && !pickup && !dropOff) return suggestRide(segments, segment, now);
  return {
    pickup: pickup && { ...fromTaxiStop(pickup), timeZone: pickupTimeZone },
    dropOff: dropOff && fromTaxiStop(dropOff),
    pickupAt: pickupAt ? toEpochMs(pickupAt) : undefined,
  };
}

/** Returns `suggestedAt`, or the earliest possible pickup, as the local time at `pickup`. */
function useDefaultPickupTime(
  pickup: AddressSelection | null,
  suggestedAt: number | undefined,
  trip: Trip | undefined,
): Pick<TaxiValues, 'date' | 'time'> {
  const pickupMs = Math.max(suggestedAt ?? 0, getEarliestPickup(useNow()));
  const positionTimeZone = useTimeZoneAt(pickup && !pickup.timeZone ? pickup.coordinates : null);
  const timeZone =
    pickup?.timeZone ?? positionTimeZone ?? trip?.destinationTimeZone ?? getDeviceTimeZone();
  const pickupAt = toZonedTimestamp(pickupMs, timeZone) ?? toDeviceTimestamp(pickupMs);
  if (trip && suggestedAt === undefined && getLocalDate(pickupAt) < trip.startDate) {
    return { date: trip.startDate, time: DEFAULT_PICKUP_TIME };
  }
  return { date: getLocalDate(pickupAt), time: getLocalTime(pickupAt) };
}

/** Each value follows the itinerary until the user edits it. */
export function useTaxiForm(request: TaxiRequest): TaxiForm {
  const segmentTripId = useSegment(request.segmentId)?.tripId;
  const tripId = request.tripId ?? segmentTripId;
  const ride = useSuggestedRide(request, tripId);
  const [edits, setEdits] = useState<Partial<TaxiValues>>({});
  const stops = { pickup: ride.pickup ?? null, dropOff: ride.dropOff ?? null };
  const pickupTime = useDefaultPickupTime(
    { ...stops, ...edits }.pickup,
    ride.pickupAt,
    useTrip(tripId),
  );
  const values = { ...stops, ...pickupTime, passengerCount: 1, ...edits };
  const pickup = toTaxiStop(values.pickup);
  const dropOff = toTaxiStop(values.dropOff);
  return {
    tripId,
    values,
    updateValues: (changes) => setEdits((previous) => ({ ...previous, ...changes })),
    search: pickup && dropOff && { kind: 'taxi', ...values, pickup, dropOff },
  };
}
