from collections.abc import Sequence
from uuid import UUID

from gatefold.bookings.errors import BookingFailureCode, BookingRefusedError
from gatefold.bookings.offer_provider import FlightSearch, HotelSearch, ProviderOffer, TaxiSearch
from gatefold.bookings.samples.flights import generate_flight_offers
from gatefold.bookings.samples.hotels import generate_hotel_offers
from gatefold.bookings.samples.taxis import generate_taxi_offers


class SampleOfferProvider:
    """Offers that can be searched and never bought."""

    is_sample = True

    def search_flights(self, search: FlightSearch) -> Sequence[ProviderOffer]:
        return generate_flight_offers(search)

    def search_hotels(self, search: HotelSearch) -> Sequence[ProviderOffer]:
        return generate_hotel_offers(search)

    def search_taxis(self, search: TaxiSearch) -> Sequence[ProviderOffer]:
        return generate_taxi_offers(search)

    def check_offer(self, offer_ref: str) -> None:
        raise BookingRefusedError(BookingFailureCode.PROVIDER_UNAVAILABLE)

    def reserve_offer(
        self, booking_id: UUID, offer_ref: str, traveller_names: Sequence[str]
    ) -> str:
        raise BookingRefusedError(BookingFailureCode.PROVIDER_UNAVAILABLE)

    def release_reservation(self, booking_id: UUID) -> None:
        """A sample is never reserved, so there is nothing to release."""
