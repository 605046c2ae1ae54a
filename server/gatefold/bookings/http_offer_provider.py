"""OfferProvider over the JSON contract in docs/bookings.md."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from gatefold.bookings.offer_provider import FlightSearch, HotelSearch, ProviderOffer, TaxiSearch
from gatefold.bookings.provider_client import ProviderClient, parse_response
from gatefold.schemas import InputSchema, ItemList, Schema


class Reservation(InputSchema):
    provider_ref: Annotated[str, StringConstraints(min_length=1, max_length=40)]


class HttpOfferProvider:
    is_sample = False

    def __init__(self, base_url: str, api_key: str) -> None:
        self._client = ProviderClient(base_url, api_key)

    def search_flights(self, search: FlightSearch) -> Sequence[ProviderOffer]:
        return self._search_offers("/searches/flights", search)

    def search_hotels(self, search: HotelSearch) -> Sequence[ProviderOffer]:
        return self._search_offers("/searches/hotels", search)

    def search_taxis(self, search: TaxiSearch) -> Sequence[ProviderOffer]:
        return self._search_offers("/searches/taxis", search)

    def check_offer(self, offer_ref: str) -> None:
        self._client.send_request("POST", "/offer-checks", {"offerRef": offer_ref})

    def reserve_offer(
        self, booking_id: UUID, offer_ref: str, traveller_names: Sequence[str]
    ) -> str:
        body = {"offerRef": offer_ref, "travellerNames": list(traveller_names)}
        response = self._client.send_request("PUT", f"/reservations/{booking_id}", body)
        return parse_response(response, Reservation).provider_ref

    def release_reservation(self, booking_id: UUID) -> None:
        self._client.send_request("POST", f"/reservations/{booking_id}/release")

    def _search_offers(self, path: str, search: Schema) -> Sequence[ProviderOffer]:
        response = self._client.send_request("POST", path, search.model_dump(mode="json"))
        return parse_response(response, ItemList[ProviderOffer]).items
