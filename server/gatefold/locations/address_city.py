"""Finds the city in a typed or pasted address, without a geocoder."""

import re
from collections.abc import Iterator

from gatefold.locations.cities import find_cities, find_city
from gatefold.locations.countries import get_country_search_text, is_country_name
from gatefold.locations.geometry import is_in_local_area
from gatefold.locations.schemas import City, Position
from gatefold.locations.search_index import split_words

MAX_CITY_WORD_COUNT = 4
WORD_WITH_DIGIT_PATTERN = re.compile(r"[^\s\d,]*\d[^\s,]*")


def find_city_in_address(address: str, near: Position | None) -> City | None:
    text = WORD_WITH_DIGIT_PATTERN.sub("", address)
    return _find_trailing_city(text) or _find_embedded_city(split_words(text), near)


def _find_trailing_city(text: str) -> City | None:
    """Find Lisbon in "Rua Augusta, Lisboa, Portugal" by dropping leading parts."""
    parts = text.split(",")
    endings = (" ".join(parts[part_index:]) for part_index in range(len(parts)))
    # Cuba has a town called Australia.
    cities = (find_city(ending) for ending in endings if not is_country_name(ending))
    return next(filter(None, cities), None)


def _find_embedded_city(words: list[str], near: Position | None) -> City | None:
    """Return the last city in `words` that is around `near` or in the country that ends them."""
    for name in _iterate_phrases_backwards(words):
        for city in find_cities(name):
            is_in_country = words[-1] in split_words(get_country_search_text(city.country_code))
            if is_in_country or (near and is_in_local_area(city, near)):
                return city
    return None


def _iterate_phrases_backwards(words: list[str]) -> Iterator[str]:
    """Yield "new york", "york" and "new" for ["new", "york"]."""
    for end in range(len(words), 0, -1):
        for start in range(max(0, end - MAX_CITY_WORD_COUNT), end):
            yield " ".join(words[start:end])
