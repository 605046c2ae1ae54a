"""Airport lookup by IATA code, over the list bundled by `airportsdata` (MIT)."""

from functools import cache

import airportsdata

from gatefold.errors import FieldError
from gatefold.locations.common_names import get_airport_names
from gatefold.locations.schemas import Airport


def find_airport(iata: str) -> Airport | None:
    return load_airports().get(iata.upper())


def require_airport(field: str, iata: str) -> Airport:
    """Return the airport, or raise a FieldError for the request's `field`."""
    airport = find_airport(iata)
    if airport is None:
        raise FieldError(field, "unknown_airport", f"{iata} is not a known IATA airport code")
    return airport


@cache
def load_airports() -> dict[str, Airport]:
    return {
        iata: Airport(
            iata=iata,
            name=get_airport_names(iata).name or _shorten_airport_name(row["name"]),
            city=get_airport_names(iata).city or _shorten_city_name(row["city"] or row["name"]),
            country_code=row["country"],
            lat=row["lat"],
            lng=row["lon"],
            time_zone=row["tz"],
        )
        for iata, row in airportsdata.load("IATA").items()
    }


def _shorten_airport_name(name: str) -> str:
    return " ".join(name.split()).replace(" International Airport", " Airport")


def _shorten_city_name(name: str) -> str:
    """Return "Lille" for "Lille/Lesquin", and "Kiruna" for "Kiruna Airport"."""
    return _shorten_airport_name(name.partition("/")[0]).removesuffix(" Airport")
