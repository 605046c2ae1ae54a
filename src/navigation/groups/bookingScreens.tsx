import type { Booking } from '../../domain/models';
import type { OfferSelection } from '../../hooks/booking/useCheckout';
import type { FlightSearchRequest } from '../../hooks/booking/useFlightSearchForm';
import type { TaxiRequest } from '../../hooks/booking/useTaxiForm';
import { BookingConfirmationScreen } from '../../screens/BookingConfirmationScreen';
import { BookingDetailScreen } from '../../screens/BookingDetailScreen';
import { BookingListScreen } from '../../screens/BookingListScreen';
import { CheckoutScreen } from '../../screens/CheckoutScreen';
import { TaxiBookingScreen } from '../../screens/TaxiBookingScreen';
import { Stack } from '../stack';

export type BookTabParams = { flightSearch?: FlightSearchRequest };

export type BookingParamList = {
  TaxiBooking: TaxiRequest;
  Checkout: OfferSelection;
  /** Carries the booking itself, which the next sync has yet to store. */
  BookingConfirmation: { booking: Booking };
  BookingList: undefined;
  BookingDetail: { bookingId: string };
};

export const bookingScreens = (
  <Stack.Group>
    <Stack.Screen name="TaxiBooking" component={TaxiBookingScreen} />
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="BookingConfirmation" component={BookingConfirmationScreen} />
    <Stack.Screen name="BookingList" component={BookingListScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
  </Stack.Group>
);
