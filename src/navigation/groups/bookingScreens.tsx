import { Stack } from '../stack';

export type BookTabParams = {
  flightSearch?: { originIata: string; destinationIata: string; departureDate: string };
};

type TaxiStop = { name: string; address: string; lat: number; lng: number };

export type BookingParamList = {
  TaxiBooking: {
    tripId?: string;
    segmentId?: string;
    pickup?: TaxiStop;
    dropOff?: TaxiStop;
    pickupAt?: string;
  };
  BookingList: undefined;
};

export const bookingScreens = <Stack.Group>{null}</Stack.Group>;
