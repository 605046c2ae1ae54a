"""Airport lookup by IATA code, over the list bundled by `airportsdata` (MIT)."""

from functools import cache

import airportsdata

from gatefold.locations.schemas import Airport

# Where the list names a suburb or uses a spelling other than the usual English one.
CITY_NAME_OVERRIDES = {
    "DPS": "Denpasar",
    "EZE": "Buenos Aires",
    "FLR": "Florence",
    "FRA": "Frankfurt",
    "IST": "Istanbul",
    "NAP": "Naples",
    "TFN": "Tenerife",
    "TFS": "Tenerife",
    "VCE": "Venice",
}


def find_airport(iata: str) -> Airport | None:
    return load_airports().get(iata.upper())


@cache
def load_airports() -> dict[str, Airport]:
    return {
        iata: Airport(
            iata=iata,
            name=" ".join(row["name"].split()),
            city=CITY_NAME_OVERRIDES.get(iata) or row["city"] or row["name"],
            country_code=row["country"],
            lat=row["lat"],
            lng=row["lon"],
            time_zone=row["tz"],
        )
        for iata, row in airportsdata.load("IATA").items()
    }
