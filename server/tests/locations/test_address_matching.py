import pytest

from gatefold.locations.address_matching import select_certain_match
from tests.locations.fakes import LISBON, PORTO, build_address

HOTEL = build_address()
NAMESAKE_HOTEL = build_address(address="Rua Nova 3, Sintra, Portugal", lat=38.8, lng=-9.38)
CITY = build_address(name=None, address="Lisbon, Portugal", is_approximate=True)


@pytest.mark.parametrize(
    "text", ["rua de sao tome 52", "Casa do Miradouro", "52 Rua de São Tomé, Lisbon"]
)
def test_name_or_street_near_the_trip_matches(text):
    assert select_certain_match(text, [CITY, HOTEL], LISBON) == HOTEL


@pytest.mark.parametrize("text", ["Rua de São Tomé 5", "Rua de São Tomé", "Casa"])
def test_partial_or_different_text_does_not_match(text):
    assert select_certain_match(text, [HOTEL], LISBON) is None


@pytest.mark.parametrize("near", [PORTO, None])
def test_result_away_from_the_trip_needs_its_locality(near):
    assert select_certain_match("Casa do Miradouro", [HOTEL], near) is None
    assert select_certain_match("Casa do Miradouro, Lisboa", [HOTEL], near) == HOTEL


def test_two_different_buildings_are_ambiguous():
    assert select_certain_match("Casa do Miradouro", [HOTEL, NAMESAKE_HOTEL], LISBON) is None


def test_locality_resolves_an_ambiguity():
    match = select_certain_match("Casa do Miradouro, Sintra", [HOTEL, NAMESAKE_HOTEL], LISBON)

    assert match == NAMESAKE_HOTEL


def test_city_name_matches_neither_the_centre_nor_a_business_of_that_name():
    assert select_certain_match("Lisbon", [build_address(name="Lisbon"), CITY], LISBON) is None
