"""Decides whether a geocoder's result is certain enough to become a pin without the user."""

from gatefold.locations.geometry import calculate_distance_meters, is_in_local_area
from gatefold.locations.schemas import Address, Position
from gatefold.locations.search_index import split_words

SAME_LOCATION_METERS = 250


def select_certain_match(
    text: str, candidates: list[Address], near: Position | None
) -> Address | None:
    """Return the candidate that `text` names, or None if it names none or several."""
    words = set(split_words(text))
    if any(_is_area_named(candidate, words) for candidate in candidates):
        return None
    matches = [
        candidate
        for candidate in candidates
        if _is_building_named(candidate, words)
        and (_is_locality_named(candidate, words) or (near and is_in_local_area(candidate, near)))
    ]
    matches = [match for match in matches if _is_locality_named(match, words)] or matches
    if matches and all(
        calculate_distance_meters(match, matches[0]) <= SAME_LOCATION_METERS for match in matches
    ):
        return matches[0]
    return None


def _is_area_named(candidate: Address, words: set[str]) -> bool:
    """Return whether `words` say no more than the area does, as in "Lisbon, Portugal"."""
    return candidate.is_approximate and words <= set(split_words(candidate.address))


def _is_building_named(candidate: Address, words: set[str]) -> bool:
    """Return whether `words` hold the candidate's whole name, or its street and number."""
    if candidate.is_approximate:
        return False
    street_line = candidate.address.partition(",")[0]
    has_house_number = any(character.isdigit() for character in street_line)
    labels = [candidate.name, street_line if has_house_number else None]
    return any(set(split_words(label)) <= words for label in labels if label)


def _is_locality_named(candidate: Address, words: set[str]) -> bool:
    """Return whether `words` hold the candidate's postcode, city or country."""
    street_line, _, locality = candidate.address.partition(",")
    building_words = split_words(f"{candidate.name or ''} {street_line}")
    return bool(words.difference(building_words).intersection(split_words(locality)))
