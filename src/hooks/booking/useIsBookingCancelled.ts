import type { Segment } from '../../domain/models';
import { useBookings } from '../useItinerary';

/** True if the provider has cancelled the booking that added `segment`, on either of its legs. */
export function useIsBookingCancelled({ tripId, bookingRef }: Segment): boolean {
  return useBookings().some(
    (booking) =>
      booking.state === 'cancelled' &&
      booking.tripId === tripId &&
      booking.providerRef === bookingRef,
  );
}
