"""Validates searches and passes them to the offer provider."""

import logging
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from gatefold.bookings.errors import BookingRefusedError, ProviderUnavailableError
from gatefold.bookings.offer_details import FlightDetails, TaxiStop
from gatefold.bookings.offer_provider import FlightSearch, HotelSearch, ProviderOffer, TaxiSearch
from gatefold.bookings.offer_storage import store_offers
from gatefold.bookings.schemas import (
    FlightOfferQuery,
    HotelOfferQuery,
    OfferList,
    TaxiOfferQuery,
)
from gatefold.clock import get_current_time
from gatefold.errors import ApiError, FieldError
from gatefold.locations.airports import require_airport
from gatefold.locations.cities import find_city, find_nearest_city
from gatefold.locations.geometry import calculate_distance_meters
from gatefold.locations.schemas import Airport, City, Position
from gatefold.locations.time_zones import find_time_zone
from gatefold.providers import get_providers

MAX_AIRPORT_CITY_METERS = 150_000
MAX_NIGHT_COUNT = 90
MIN_RIDE_METERS = 50

SearchT = TypeVar("SearchT")

logger = logging.getLogger(__name__)


def search_flight_offers(user_id: UUID, query: FlightOfferQuery) -> OfferList:
    origin = require_airport("origin", query.origin)
    destination = require_airport("destination", query.destination)
    if origin.iata == destination.iata:
        raise FieldError("destination", "same_as_origin", "must differ from origin")
    _reject_past_date("departureDate", query.departure_date, origin.time_zone)
    if query.return_date and query.return_date < query.departure_date:
        raise FieldError("returnDate", "end_before_start", "must not be before departureDate")

    search = FlightSearch(
        origin=origin,
        destination=destination,
        departure_date=query.departure_date,
        return_date=query.return_date,
        passenger_count=query.passenger_count,
    )
    offers = _fetch_offers(get_providers().offer_provider.search_flights, search)
    future_offers = [offer for offer in offers if not _has_departed(offer)]
    return store_offers(user_id, future_offers, _find_airport_city(destination))


def search_hotel_offers(user_id: UUID, query: HotelOfferQuery) -> OfferList:
    _reject_past_date("checkInDate", query.check_in_date, query.time_zone)
    if not 1 <= (query.check_out_date - query.check_in_date).days <= MAX_NIGHT_COUNT:
        message = f"must be 1 to {MAX_NIGHT_COUNT} days after checkInDate"
        raise FieldError("checkOutDate", "invalid_night_count", message)

    city = City(
        name=query.city,
        region=None,
        country_code=query.country_code,
        lat=query.lat,
        lng=query.lng,
        time_zone=query.time_zone,
    )
    search = HotelSearch(
        city=city,
        check_in_date=query.check_in_date,
        check_out_date=query.check_out_date,
        guest_count=query.guest_count,
    )
    offers = _fetch_offers(get_providers().offer_provider.search_hotels, search)
    return store_offers(user_id, offers, city)


def search_taxi_offers(user_id: UUID, query: TaxiOfferQuery) -> OfferList:
    start = Position(lat=query.pickup_lat, lng=query.pickup_lng)
    end = Position(lat=query.drop_off_lat, lng=query.drop_off_lng)
    if calculate_distance_meters(start, end) < MIN_RIDE_METERS:
        message = f"must be at least {MIN_RIDE_METERS} m from the pickup"
        raise FieldError("dropOffAddress", "same_as_origin", message)

    city = find_nearest_city(start)
    pickup = _create_taxi_stop(query.pickup_name, query.pickup_address, start, city)
    search = TaxiSearch(
        pickup=pickup,
        drop_off=_create_taxi_stop(query.drop_off_name, query.drop_off_address, end, city),
        country_code=city.country_code,
        pickup_at=_resolve_pickup_time(query, ZoneInfo(pickup.time_zone)),
        passenger_count=query.passenger_count,
    )
    offers = _fetch_offers(get_providers().offer_provider.search_taxis, search)
    return store_offers(user_id, offers, city)


def _find_airport_city(airport: Airport) -> City:
    """Return the city that `airport` is named for, which need not be the nearest one."""
    city = find_city(airport.city)
    if city and calculate_distance_meters(city, airport) <= MAX_AIRPORT_CITY_METERS:
        return city
    return find_nearest_city(airport)


def _reject_past_date(field: str, local_date: date, time_zone: str) -> None:
    if local_date < get_current_time().astimezone(ZoneInfo(time_zone)).date():
        raise FieldError(field, "in_past", f"{local_date} has passed in {time_zone}")


def _has_departed(offer: ProviderOffer) -> bool:
    details = offer.details
    return isinstance(details, FlightDetails) and details.outbound.departure_at < get_current_time()


def _create_taxi_stop(name: str, address: str, position: Position, nearest_city: City) -> TaxiStop:
    return TaxiStop(
        name=name,
        address=address,
        lat=position.lat,
        lng=position.lng,
        time_zone=find_time_zone(position) or nearest_city.time_zone,
    )


def _resolve_pickup_time(query: TaxiOfferQuery, time_zone: ZoneInfo) -> datetime:
    requested_at = datetime.combine(query.pickup_date, query.pickup_time, time_zone)
    pickup_at = requested_at.astimezone(UTC).astimezone(time_zone)
    if pickup_at.time() != requested_at.time():
        raise FieldError("pickupTime", "skipped_time", f"does not occur on that day in {time_zone}")
    if pickup_at < get_current_time():
        raise FieldError("pickupTime", "in_past", f"has passed in {time_zone}")
    return pickup_at


def _fetch_offers(
    search_offers: Callable[[SearchT], Sequence[ProviderOffer]], search: SearchT
) -> Sequence[ProviderOffer]:
    try:
        return search_offers(search)
    except (ProviderUnavailableError, BookingRefusedError) as error:
        logger.warning("Offer search failed: %s", error)
        raise ApiError(503, "offers_unavailable", "The offer provider is unavailable") from error
