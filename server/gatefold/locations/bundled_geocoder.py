"""The Geocoder of a deployment without PHOTON_URL: airports and city centres."""

from gatefold.locations.address_city import find_city_in_address
from gatefold.locations.airport_search import search_airports
from gatefold.locations.countries import get_country_name
from gatefold.locations.schemas import Address, Airport, City, Position

AIRPORT_LIMIT = 4


class BundledGeocoder:
    def search_addresses(self, query: str, near: Position | None) -> list[Address]:
        city = find_city_in_address(query, near)
        city_addresses = [_convert_city(city)] if city else []
        return [*map(_convert_airport, search_airports(query)[:AIRPORT_LIMIT]), *city_addresses]


def _convert_airport(airport: Airport) -> Address:
    return Address(
        name=airport.name,
        address=f"{airport.name}, {airport.city}, {get_country_name(airport.country_code)}",
        lat=airport.lat,
        lng=airport.lng,
        time_zone=airport.time_zone,
        country_code=airport.country_code,
        is_approximate=False,
    )


def _convert_city(city: City) -> Address:
    parts = [city.name, city.region, get_country_name(city.country_code)]
    return Address(
        name=None,
        address=", ".join(filter(None, parts)),
        lat=city.lat,
        lng=city.lng,
        time_zone=city.time_zone,
        country_code=city.country_code,
        is_approximate=True,
    )
