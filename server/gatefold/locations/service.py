"""Address search and routing through the configured providers or the bundled defaults."""

from bisect import bisect_left

from gatefold.locations.airport_search import load_airport_index
from gatefold.locations.bundled_geocoder import BundledGeocoder
from gatefold.locations.cities import load_city_index
from gatefold.locations.estimate_router import EstimateRouter
from gatefold.locations.geocoder import Geocoder
from gatefold.locations.geometry import LOCAL_AREA_RADIUS_METERS, calculate_distance_meters
from gatefold.locations.router import ModeUnavailableError, Router
from gatefold.locations.schemas import Address, Position, Route, RouteMode
from gatefold.locations.search_index import split_words
from gatefold.providers import get_providers

DISTANCE_BANDS_METERS = (LOCAL_AREA_RADIUS_METERS, 1_000_000)


def _get_geocoder() -> Geocoder:
    return get_providers().geocoder or BundledGeocoder()


def get_router() -> Router:
    return get_providers().router or EstimateRouter()


def load_search_indexes() -> None:
    """Build the indexes at start-up, so that the first search does not wait for them."""
    load_airport_index()
    load_city_index()


def search_addresses(query: str, near: Position | None) -> list[Address]:
    """Return the matches by distance band from `near`, in the geocoder's order within a band."""
    if not split_words(query):
        return []
    addresses = _get_geocoder().search_addresses(" ".join(query.split()), near)
    if near is None:
        return addresses
    return sorted(addresses, key=lambda address: _get_distance_band(address, near))


def _get_distance_band(address: Address, near: Position) -> int:
    return bisect_left(DISTANCE_BANDS_METERS, calculate_distance_meters(address, near))


def find_route(start: Position, end: Position, mode: RouteMode, language: str) -> Route:
    router = get_router()
    if mode not in router.modes:
        raise ModeUnavailableError(mode)
    return router.find_route(start, end, mode, language)
