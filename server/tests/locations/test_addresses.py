import pytest

from tests.locations.fakes import PORTO, build_address


def search_addresses(client, query, **parameters):
    return client.get("/addresses", query_string={"query": query, **parameters})


def test_results_near_the_trip_rank_first(client, geocoder):
    geocoder.addresses = [
        build_address(address="Porto Alegre", lat=-30.03, lng=-51.23),
        build_address(address="Lisbon"),
        build_address(address="Porto", lat=41.148, lng=-8.606),
    ]

    items = search_addresses(client, "hotel porto", **PORTO.model_dump()).json["items"]

    assert [item["address"] for item in items] == ["Porto", "Lisbon", "Porto Alegre"]


def test_pasted_address_reaches_the_geocoder_on_one_line(client, geocoder):
    search_addresses(client, " Rua Augusta 5\n  Lisboa ", **PORTO.model_dump())

    assert geocoder.queries == [("Rua Augusta 5 Lisboa", PORTO)]


def test_query_without_words_does_not_reach_the_geocoder(client, geocoder):
    assert search_addresses(client, " , ").json == {"items": []}
    assert geocoder.queries == []


def test_geocoder_failure_is_reported(client, geocoder):
    geocoder.is_failing = True

    response = search_addresses(client, "hotel")

    assert (response.status_code, response.json["code"]) == (503, "geocoder_unavailable")


@pytest.mark.parametrize("position", [{"lat": 1}, {"lat": 91, "lng": 0}, {"lat": "nan", "lng": 0}])
def test_invalid_position_is_refused(client, position):
    assert search_addresses(client, "hotel", **position).status_code == 422


def test_without_a_geocoder_an_airport_is_an_exact_address(client):
    first_item = search_addresses(client, "Lisbon airport").json["items"][0]

    assert (first_item["name"], first_item["isApproximate"]) == ("Lisbon Airport", False)


@pytest.mark.parametrize(
    ("query", "expected_address"),
    [
        ("Rua Augusta 5, 1100-053 Lisboa, Portugal", "Lisbon, Portugal"),
        ("10 Downing St, London SW1A 2AA, UK", "London, United Kingdom"),
        ("1 Congress St, Portland, ME 04101", "Portland, Maine, United States"),
        ("Unter den Linden 77, 10117 Berlin, Deutschland", "Berlin, Germany"),
        ("Via del Corso 126, 00186 Roma RM, Italy", "Rome, Italy"),
        ("Damrak 1, 1012 LG Amsterdam, Netherlands", "Amsterdam, Netherlands"),
        ("100 Front St W, Toronto, ON M5J 1E3, Canada", "Toronto, Canada"),
        ("199 George St, Sydney NSW 2000, Australia", "Sydney, Australia"),
        ("1 Beach Rd, Singapore 189673", "Singapore, Singapore"),
    ],
)
def test_without_a_geocoder_a_street_gives_only_its_approximate_city(
    client, query, expected_address
):
    (item,) = search_addresses(client, query).json["items"]

    assert (item["address"], item["isApproximate"]) == (expected_address, True)


@pytest.mark.parametrize("query", ["Rua de Lisboa 5 Porto", "Hilton Porto Centro"])
def test_without_a_geocoder_a_city_near_the_trip_needs_no_comma(client, query):
    (item,) = search_addresses(client, query, **PORTO.model_dump()).json["items"]

    assert item["address"] == "Porto, Portugal"


def test_without_a_geocoder_a_street_is_not_read_as_a_distant_city(client):
    assert search_addresses(client, "Rua Augusta 5", **PORTO.model_dump()).json["items"] == []
