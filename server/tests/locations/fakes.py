"""Geocoder and Router fakes, and the values that the location tests share."""

from gatefold.locations.geocoder import GeocoderUnavailableError
from gatefold.locations.schemas import Address, Position, Route, RouteMode

LISBON = Position(lat=38.72, lng=-9.13)
LISBON_AIRPORT = Position(lat=38.7813, lng=-9.1359)
PORTO = Position(lat=41.15, lng=-8.61)


def build_address(**overrides):
    fields = {
        "name": "Casa do Miradouro",
        "address": "Rua de São Tomé 52, 1100-563 Lisboa, Portugal",
        "lat": 38.7133,
        "lng": -9.1303,
        "time_zone": "Europe/Lisbon",
        "country_code": "PT",
        "is_approximate": False,
    }
    return Address(**fields | overrides)


class FakeGeocoder:
    """Answers every query with `addresses`."""

    def __init__(self, addresses=()):
        self.addresses = list(addresses)
        self.queries = []
        self.is_failing = False
        self.on_search = lambda: None

    def search_addresses(self, query, near):
        self.queries.append((query, near))
        self.on_search()
        if self.is_failing:
            raise GeocoderUnavailableError("FakeGeocoder.is_failing is set")
        return self.addresses


class FakeRouter:
    modes = tuple(RouteMode)

    def __init__(self):
        self.requests = []
        self.error = None

    def find_route(self, start, end, mode, language):
        self.requests.append((start, end, mode, language))
        if self.error:
            raise self.error
        return Route(
            duration_seconds=1080,
            distance_meters=7100,
            points=[start, end],
            steps=[],
            summary="Av. Almirante Reis",
            is_estimate=False,
        )
