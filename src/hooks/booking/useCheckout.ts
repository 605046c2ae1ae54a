import { useState } from 'react';

import { createTripDraft, findMatchingTrip, isAlreadyBooked } from '../../domain/booking/checkout';
import type { Offer, OfferSearch } from '../../domain/booking/offers';
import type { City, Trip } from '../../domain/models';
import { collapseWhitespace } from '../../domain/text';
import { listActiveTrips } from '../../domain/trips/activeTrips';
import { useCapabilities } from '../useCapabilities';
import { useBookings, useTrip, useTrips } from '../useItinerary';
import { useToday } from '../useNow';
import { useIsOnline } from '../useSyncStatus';
import { useCardForm, type CardForm } from './useCardForm';
import { usePayment, type PaymentStatus } from './usePayment';
import { useProvisionalTrip } from './useProvisionalTrip';
import { useTravellerForm, type TravellerForm } from './useTravellerForm';

const EDITABLE_STATUSES: PaymentStatus['name'][] = ['idle', 'failed', 'error', 'duplicate'];

/** An offer, with the search and the results that it was chosen from. */
export interface OfferSelection {
  search: OfferSearch;
  offer: Offer;
  destination: City;
  isSample: boolean;
  /** The trip that the search was opened from. */
  tripId?: string;
}

export type PaymentAvailability = 'available' | 'offline' | 'unsupported' | 'loading';

export interface Checkout {
  availability: PaymentAvailability;
  trips: Trip[];
  /** Undefined for a new trip. */
  trip: Trip | undefined;
  selectTrip: (tripId: string | undefined) => void;
  /** The device knew of a booking of the same details when Checkout opened. */
  isDuplicate: boolean;
  travellerForm: TravellerForm;
  cardForm: CardForm;
  status: PaymentStatus;
  /** A payment is under way or has an unknown outcome, so its details can no longer change. */
  isLocked: boolean;
  submitPayment: () => void;
}

function usePaymentAvailability(): PaymentAvailability {
  const capabilities = useCapabilities();
  if (!useIsOnline()) return 'offline';
  if (!capabilities) return 'loading';
  return capabilities.paymentTokenizationUrl ? 'available' : 'unsupported';
}

export function useCheckout({ offer, destination, ...selection }: OfferSelection): Checkout {
  const tokenizationUrl = useCapabilities()?.paymentTokenizationUrl;
  const trips = listActiveTrips(useTrips(), useToday());
  const bookings = useBookings();
  const [isDuplicate] = useState(() => isAlreadyBooked(bookings, offer.details));
  const [tripId, setTripId] = useState(
    () =>
      trips.find(({ id }) => id === selection.tripId)?.id ??
      findMatchingTrip(trips, offer.details, destination)?.id,
  );
  const trip = useTrip(tripId);
  const travellerForm = useTravellerForm(offer.details);
  const cardForm = useCardForm();
  const payment = usePayment();
  const createTrip = useProvisionalTrip(payment.status);

  async function resolveTripId(): Promise<string> {
    return trip?.id ?? createTrip(createTripDraft(offer.details, destination));
  }

  const submitPayment = cardForm.handleSubmit((card) => {
    if (!tokenizationUrl) return;
    const travellerNames = travellerForm.getValues('names').map(collapseWhitespace);
    payment.submitPayment({
      offerId: offer.id,
      travellerNames,
      allowsDuplicate: isDuplicate || payment.status.name === 'duplicate',
      card,
      tokenizationUrl,
      resolveTripId,
    });
  });

  return {
    availability: usePaymentAvailability(),
    trips,
    trip,
    selectTrip: setTripId,
    isDuplicate,
    travellerForm,
    cardForm,
    status: payment.status,
    isLocked: !EDITABLE_STATUSES.includes(payment.status.name),
    submitPayment: () => void submitPayment(),
  };
}
