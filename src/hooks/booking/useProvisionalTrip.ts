import { useEffect, useRef } from 'react';

import type { TripDraft } from '../../domain/models';
import { useItineraryActions } from '../useItinerary';
import type { PaymentStatus } from './usePayment';

const UNBOOKED_STATUSES: PaymentStatus['name'][] = ['failed', 'error', 'offerExpired', 'duplicate'];

/**
 * Returns a function that creates the trip for a payment and resolves to its id. The trip is
 * deleted as soon as `status` says that the payment booked nothing.
 */
export function useProvisionalTrip(status: PaymentStatus): (draft: TripDraft) => Promise<string> {
  const { saveTrip, deleteTrip } = useItineraryActions();
  const tripId = useRef<string | null>(null);

  useEffect(() => {
    if (!tripId.current || !UNBOOKED_STATUSES.includes(status.name)) return;
    // If the deletion cannot be stored, the empty trip stays and the user can delete it.
    deleteTrip(tripId.current).catch(() => undefined);
    tripId.current = null;
  }, [deleteTrip, status]);

  return async (draft) => {
    tripId.current = await saveTrip(draft);
    return tripId.current;
  };
}
