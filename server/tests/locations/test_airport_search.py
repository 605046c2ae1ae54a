import pytest

from gatefold.locations.airports import find_airport, load_airports
from gatefold.locations.common_names import load_common_names
from gatefold.locations.search_index import RESULT_LIMIT
from gatefold.schemas import TIME_ZONE_NAMES


def search_codes(client, query):
    response = client.get("/airports", query_string={"query": query})
    assert response.status_code == 200
    return [airport["iata"] for airport in response.json["items"]]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("san", "SAN"),
        (" fra\n", "FRA"),
        ("ＦＲＡ", "FRA"),
        ("tromso", "TOS"),
        ("lon", "LHR"),
        ("london", "LHR"),
        ("paris", "CDG"),
        ("new york", "JFK"),
        ("rome", "FCO"),
        ("chicago", "ORD"),
        ("porto", "OPO"),
        ("MÜNCHEN", "MUC"),
        ("Lissabon", "LIS"),
        ("москва", "SVO"),
        ("heathrow", "LHR"),
        ("haneda", "HND"),
        ("bali", "DPS"),
        ("london gatwick", "LGW"),
        ("Lisbon (LIS)", "LIS"),
        ("Lisbon airport", "LIS"),
        ("Portland, Maine", "PWM"),
        ("Barcelona, Spanien", "BCN"),
        ("aeropuerto de madrid", "MAD"),
        ("Aéroport d'Orly", "ORY"),
        ("London Heathrow Terminal 5", "LHR"),
        ("羽田空港", "HND"),
        ("인천국제공항", "ICN"),
        ("basel", "BSL"),
        ("maldives", "MLE"),
        ("Leonardo da Vinci", "FCO"),
    ],
)
def test_best_match_is_first(client, query, expected_code):
    assert search_codes(client, query)[0] == expected_code


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("sao paulo", {"GRU", "CGH"}),
        ("São-Paulo", {"GRU", "CGH"}),
        ("東京", {"HND", "NRT"}),
        ("istanbul", {"IST", "SAW"}),
    ],
)
def test_city_name_finds_its_main_airports(client, query, expected_codes):
    assert set(search_codes(client, query)[:2]) == expected_codes


def test_one_letter_returns_a_full_page_without_duplicates(client):
    assert len(set(search_codes(client, "l"))) == RESULT_LIMIT


def test_code_match_is_listed_once(client):
    assert search_codes(client, "lis").count("LIS") == 1


@pytest.mark.parametrize("query", ["", "  ", "%_'", "qqqqzzzz", "🛫"])
def test_query_without_a_match_returns_no_items(client, query):
    assert search_codes(client, query) == []


def test_overlong_query_is_refused(client):
    response = client.get("/airports", query_string={"query": "a" * 501})

    assert response.json["fields"] == {"query": "string_too_long"}


def test_lookup_ignores_case():
    assert find_airport("lis").time_zone == "Europe/Lisbon"


@pytest.mark.parametrize(
    ("iata", "expected_name", "expected_city"),
    [
        ("YYZ", "Toronto Pearson Airport", "Toronto"),
        ("HND", "Tokyo Haneda Airport", "Tokyo"),
        ("MUC", "Munich Airport", "Munich"),
        ("LIL", "Lille-Lesquin Airport", "Lille"),
        ("KRN", "Kiruna Airport", "Kiruna"),
    ],
)
def test_airport_has_the_names_that_travellers_use(iata, expected_name, expected_city):
    airport = find_airport(iata)

    assert (airport.name, airport.city) == (expected_name, expected_city)


def test_every_common_name_belongs_to_a_listed_airport():
    assert load_common_names("airport_names.csv").keys() <= load_airports().keys()


def test_lookup_of_an_unknown_code_returns_none():
    assert find_airport("ZZZ") is None


def test_every_airport_has_a_known_time_zone():
    assert {airport.time_zone for airport in load_airports().values()} <= TIME_ZONE_NAMES
