import type { OfferList, OfferSearch } from '../../domain/booking/offers';
import { unwrapResponse, type ApiClient } from './apiClient';

export function fetchOffers(
  api: ApiClient,
  search: OfferSearch,
  signal: AbortSignal,
): Promise<OfferList> {
  switch (search.kind) {
    case 'flight': {
      const query = {
        origin: search.origin.iata,
        destination: search.destination.iata,
        departureDate: search.departureDate,
        returnDate: search.returnDate ?? undefined,
        passengerCount: search.passengerCount,
      };
      return unwrapResponse(api.GET('/offers/flights', { params: { query }, signal }));
    }
    case 'hotel': {
      const { name, ...location } = search.city;
      const query = {
        ...location,
        city: name,
        checkInDate: search.dates.startDate,
        checkOutDate: search.dates.endDate,
        guestCount: search.guestCount,
      };
      return unwrapResponse(api.GET('/offers/hotels', { params: { query }, signal }));
    }
    case 'taxi': {
      const { pickup, dropOff } = search;
      const query = {
        pickupName: pickup.name,
        pickupAddress: pickup.address,
        pickupLat: pickup.lat,
        pickupLng: pickup.lng,
        dropOffName: dropOff.name,
        dropOffAddress: dropOff.address,
        dropOffLat: dropOff.lat,
        dropOffLng: dropOff.lng,
        pickupDate: search.date,
        pickupTime: search.time,
        passengerCount: search.passengerCount,
      };
      return unwrapResponse(api.GET('/offers/taxis', { params: { query }, signal }));
    }
  }
}
