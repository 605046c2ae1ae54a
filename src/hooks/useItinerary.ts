import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Booking, Notification, Segment, Trip } from '../domain/models';
import { toEpochMs } from '../domain/time';
import type { ItineraryState } from '../services/sync/itineraryState';
import { useAppRuntime } from '../stores/AppRuntimeProvider';
import type { ItineraryActions } from '../stores/itineraryStore';

const NO_SEGMENTS: Segment[] = [];

/** `selectValue` must return a primitive or a value held in the state. */
export function useItinerary<Value>(selectValue: (state: ItineraryState) => Value): Value {
  return useStore(useAppRuntime().itinerary.store, selectValue);
}

export function useItineraryActions(): ItineraryActions {
  return useAppRuntime().itinerary.actions;
}

/** In no particular order. */
export function useTrips(): Trip[] {
  const trips = useItinerary(({ records }) => records.trips);
  return useMemo(() => Object.values(trips), [trips]);
}

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useItinerary(({ records }) => (tripId ? records.trips[tripId] : undefined));
}

/** The segments of every trip, in no particular order. */
export function useSegments(): Segment[] {
  const segments = useItinerary(({ records }) => records.segments);
  return useMemo(() => Object.values(segments), [segments]);
}

export function useSegment(segmentId: string | undefined): Segment | undefined {
  return useItinerary(({ records }) => (segmentId ? records.segments[segmentId] : undefined));
}

/** In order of start instant. */
export function useTripSegments(tripId: string | undefined): Segment[] {
  return useItinerary((state) => (tripId && state.segmentsByTripId[tripId]) || NO_SEGMENTS);
}

/** Newest first. */
export function useBookings(): Booking[] {
  const bookings = useItinerary(({ records }) => records.bookings);
  return useMemo(
    () =>
      Object.values(bookings).sort(
        (first, second) => toEpochMs(second.createdAt) - toEpochMs(first.createdAt),
      ),
    [bookings],
  );
}

/** Newest first, suppressed ones included. */
export function useNotifications(): Notification[] {
  const notifications = useItinerary(({ records }) => records.notifications);
  return useMemo(
    () =>
      Object.values(notifications).sort(
        (first, second) => toEpochMs(second.sentAt) - toEpochMs(first.sentAt),
      ),
    [notifications],
  );
}
