import pytest

from gatefold.locations.cities import (
    find_city,
    find_nearest_city,
    load_city_index,
)
from gatefold.locations.common_names import load_common_names
from gatefold.locations.schemas import Position
from gatefold.schemas import TIME_ZONE_NAMES


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_country_code"),
    [
        ("lisb", "Lisbon", "PT"),
        ("Lisboa", "Lisbon", "PT"),
        ("porto", "Porto", "PT"),
        ("sao paulo", "São Paulo", "BR"),
        ("tromso", "Tromsø", "NO"),
        ("lodz", "Łódź", "PL"),
        ("東京", "Tokyo", "JP"),
        ("서울", "Seoul", "KR"),
        ("wien", "Vienna", "AT"),
        ("zermatt", "Zermatt", "CH"),
        ("bali", "Denpasar", "ID"),
        ("paris", "Paris", "FR"),
        ("Paris, Texas", "Paris", "US"),
        ("london can", "London", "CA"),
        ("Paris, Frankreich", "Paris", "FR"),
        ("Sydney NSW", "Sydney", "AU"),
        ("LA", "Los Angeles", "US"),
        ("brugge", "Bruges", "BE"),
        ("valencia", "Valencia", "ES"),
        ("santorini", "Santorini", "GR"),
        ("malta", "Valletta", "MT"),
    ],
)
def test_best_match_is_first(client, query, expected_name, expected_country_code):
    city = client.get("/cities", query_string={"query": query}).json["items"][0]

    assert (city["name"], city["countryCode"]) == (expected_name, expected_country_code)


def test_city_in_the_united_states_has_its_state():
    assert find_city("Portland, ME").region == "Maine"


@pytest.mark.parametrize("name", ["Lisbon", " lisboa ", "Lisbon, Portugal"])
def test_exact_name_finds_the_city(name):
    assert find_city(name).time_zone == "Europe/Lisbon"


@pytest.mark.parametrize("name", ["", "Lisb", "Portugal", "Lisbon, Japan"])
def test_other_text_finds_no_city(name):
    assert find_city(name) is None


def test_nearest_city_is_the_closest_of_several_nearby():
    assert find_nearest_city(Position(lat=38.697, lng=-9.42)).name == "Cascais"


def test_nearest_city_is_found_far_from_any():
    assert find_nearest_city(Position(lat=-60, lng=-68)).name == "Ushuaia"


def test_nearest_city_is_found_across_the_antimeridian():
    assert find_nearest_city(Position(lat=-16.5, lng=-179.9)).country_code == "FJ"


def test_every_common_name_belongs_to_a_listed_city():
    common_names = {names.name for names in load_common_names("city_names.csv").values()}

    assert common_names <= {city.name for city in load_city_index().records}


def test_every_city_has_a_known_time_zone():
    assert {city.time_zone for city in load_city_index().records} <= TIME_ZONE_NAMES
