import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { OfferSearch } from '../../domain/booking/offers';
import { playHaptic } from '../../components/ui';
import type { Booking } from '../../domain/models';
import { useItineraryActions } from '../useItinerary';
import { useOfferExpiryReport } from './useOffers';
import type { PaymentStatus } from './usePayment';

const COMPLETED_ROUTE_NAMES = ['TaxiBooking', 'Checkout'];

/** Leaves Checkout: to the confirmation once paid, or to fresh results if the offer has expired. */
export function useCheckoutExit(search: OfferSearch, status: PaymentStatus): void {
  const navigation = useNavigation();
  const { synchronize } = useItineraryActions();
  const reportOfferExpiry = useOfferExpiryReport(search);

  function openConfirmation(booking: Booking): void {
    navigation.dispatch((state) => {
      const earlierRoutes = state.routes.filter(
        ({ name }) => !COMPLETED_ROUTE_NAMES.includes(name),
      );
      const confirmation = { key: booking.id, name: 'BookingConfirmation', params: { booking } };
      const routes = [...earlierRoutes, confirmation];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  const handleOutcome = useEffectEvent(() => {
    if (status.name === 'offerExpired') {
      reportOfferExpiry(true);
      navigation.goBack();
    } else if (status.name === 'paid') {
      reportOfferExpiry(false);
      playHaptic();
      void synchronize();
      openConfirmation(status.booking);
    }
  });

  useEffect(() => handleOutcome(), [status.name]);
}
