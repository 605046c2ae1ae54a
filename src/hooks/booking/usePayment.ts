import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { CardDetails } from '../../domain/booking/paymentCard';
import type { Booking, Schemas } from '../../domain/models';
import { usePlatform } from '../../platform/PlatformContext';
import { unwrapResponse } from '../../services/api/apiClient';
import { isApiError } from '../../services/api/ApiError';
import { tokenizeCard } from '../../services/api/tokenizeCard';
import { useAppRuntime } from '../../stores/AppRuntimeProvider';
import { useItineraryActions } from '../useItinerary';

const POLL_INTERVAL_MS = 2000;

/** The API answers with these only if the key has no booking. After any other, one may exist. */
const NO_BOOKING_ERROR_CODES = [
  'booking_unavailable',
  'duplicate_booking',
  'not_found',
  'offer_not_found',
  'validation_failed',
];

type BookingInput = Schemas['BookingInput'];

export interface PaymentOrder {
  offerId: string;
  travellerNames: string[];
  /** The user has been told that the same details are already booked. */
  allowsDuplicate: boolean;
  card: CardDetails;
  /** Absolute, or a path on the API. */
  tokenizationUrl: string;
  /** Resolves to the trip's id, after creating the trip if it is new. */
  resolveTripId: () => Promise<string>;
}

export type PaymentStatus =
  | { name: 'idle' | 'submitting' }
  /** The request may have reached the server. Paying again repeats it under the same key. */
  | { name: 'unanswered' }
  /** The server is still waiting for the gateway. */
  | { name: 'pending' }
  | { name: 'offerExpired' }
  /** The server has a pending or paid booking of the same details, and made no other. */
  | { name: 'duplicate' }
  | { name: 'failed'; failureCode: Booking['failureCode'] }
  /** The attempt ended before a booking was made. */
  | { name: 'error'; error: unknown }
  | { name: 'paid'; booking: Booking };

function getBookingStatus(booking: Booking): PaymentStatus {
  if (booking.state === 'pending') return { name: 'pending' };
  if (booking.state === 'paid') return { name: 'paid', booking };
  if (booking.failureCode === 'offer_expired') return { name: 'offerExpired' };
  return { name: 'failed', failureCode: booking.failureCode };
}

/** Returns `booking`, and while it is pending polls the server for its outcome. */
function useSettledBooking(booking: Booking | undefined): Booking | undefined {
  const { api } = useAppRuntime();
  const path = booking?.state === 'pending' && { booking_id: booking.id };
  const { data } = useQuery({
    queryKey: ['booking', booking?.id],
    queryFn: path
      ? ({ signal }) =>
          unwrapResponse(api.GET('/bookings/{booking_id}', { params: { path }, signal }))
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data ?? booking)?.state === 'pending' && POLL_INTERVAL_MS,
  });
  return data ?? booking;
}

/** Pays at most once for each outcome that the user has seen. */
export function usePayment(): {
  status: PaymentStatus;
  submitPayment: (order: PaymentOrder) => void;
} {
  const { api, fetch } = useAppRuntime();
  const { apiUrl } = usePlatform();
  const { flushEdits } = useItineraryActions();
  const isInFlight = useRef(false);
  const [unansweredInput, setUnansweredInput] = useState<BookingInput | null>(null);

  async function prepareInput({ card, tokenizationUrl, resolveTripId, ...order }: PaymentOrder) {
    const paymentToken = await tokenizeCard(fetch, new URL(tokenizationUrl, apiUrl).href, card);
    const tripId = await resolveTripId();
    await flushEdits();
    return { ...order, tripId, paymentToken, idempotencyKey: randomUUID() };
  }

  const mutation = useMutation({
    // The variables hold the card, so the cache must not keep them after unmount.
    gcTime: 0,
    mutationFn: async (order: PaymentOrder) => {
      const body = unansweredInput ?? (await prepareInput(order));
      setUnansweredInput(body);
      const booking = await unwrapResponse(api.POST('/bookings', { body }));
      setUnansweredInput(null);
      return booking;
    },
    onError: (error) => {
      if (NO_BOOKING_ERROR_CODES.some((code) => isApiError(error, code))) setUnansweredInput(null);
    },
    onSettled: () => {
      isInFlight.current = false;
    },
  });
  const booking = useSettledBooking(mutation.data);

  function getStatus(): PaymentStatus {
    if (mutation.isPending) return { name: 'submitting' };
    if (booking) return getBookingStatus(booking);
    if (!mutation.isError) return { name: 'idle' };
    if (unansweredInput) return { name: 'unanswered' };
    if (isApiError(mutation.error, 'offer_not_found')) return { name: 'offerExpired' };
    if (isApiError(mutation.error, 'duplicate_booking')) return { name: 'duplicate' };
    return { name: 'error', error: mutation.error };
  }

  function submitPayment(order: PaymentOrder): void {
    if (isInFlight.current || booking?.state === 'pending' || booking?.state === 'paid') return;
    isInFlight.current = true;
    mutation.mutate(order);
  }

  return { status: getStatus(), submitPayment };
}
