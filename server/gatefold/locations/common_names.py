"""What travellers call airports and cities, where the bundled lists say otherwise."""

import csv
from functools import cache
from pathlib import Path
from typing import NamedTuple


class CommonNames(NamedTuple):
    """An empty `name` or `city` keeps the bundled list's. `aliases` only serve the search."""

    name: str = ""
    city: str = ""
    aliases: tuple[str, ...] = ()


def get_airport_names(iata: str) -> CommonNames:
    return load_common_names("airport_names.csv").get(iata, CommonNames())


def find_city_names(geoname_id: int) -> CommonNames | None:
    return load_common_names("city_names.csv").get(str(geoname_id))


@cache
def load_common_names(file_name: str) -> dict[str, CommonNames]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as csv_file:
        return {
            row["key"]: CommonNames(
                name=row["name"],
                city=row.get("city", ""),
                aliases=tuple(filter(None, row["aliases"].split(";"))),
            )
            for row in csv.DictReader(csv_file)
        }
