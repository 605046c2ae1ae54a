from datetime import datetime

import pytest

from gatefold.bookings.errors import ProviderUnavailableError
from gatefold.bookings.tasks import delete_old_offers
from tests.bookings.factories import build_booking, list_offers, search_offers


def test_offers_are_sorted_by_price(client):
    amounts = [offer["amountMinor"] for offer in list_offers(client, "flights")]

    assert len(amounts) > 1
    assert amounts == sorted(amounts)


@pytest.mark.parametrize("category", ["flights", "hotels", "taxis"])
def test_samples_are_labelled(client, category):
    assert search_offers(client, category).json["isSample"] is True


@pytest.mark.parametrize("category", ["flights", "hotels", "taxis"])
def test_the_same_search_gives_the_same_offers(client, category):
    first, second = (
        [{**offer, "id": None} for offer in list_offers(client, category)] for _ in range(2)
    )

    assert first
    assert first == second


def test_flight_destination_is_the_city_that_the_airport_serves(client):
    destination = search_offers(client, "flights", destination="CDG").json["destination"]

    assert (destination["name"], destination["countryCode"]) == ("Paris", "FR")


def test_departed_flights_are_not_offered(client, clock):
    offers = list_offers(client, "flights", departureDate=clock.now.date().isoformat())

    departures = [offer["details"]["outbound"]["departureAt"] for offer in offers]
    assert min(map(datetime.fromisoformat, departures)) > clock.now


def test_pickup_time_is_local_to_the_pickup(client):
    offer = list_offers(client, "taxis")[0]

    assert offer["details"]["pickupAt"] == "2027-05-10T16:30:00+01:00"


@pytest.mark.parametrize(
    ("category", "overrides", "expected_fields"),
    [
        ("flights", {"origin": "QQQ"}, {"origin": "unknown_airport"}),
        ("flights", {"destination": "fra"}, {"destination": "same_as_origin"}),
        ("flights", {"departureDate": "2027-03-31"}, {"departureDate": "in_past"}),
        ("flights", {"returnDate": "2027-05-09"}, {"returnDate": "end_before_start"}),
        ("flights", {"passengerCount": 10}, {"passengerCount": "less_than_equal"}),
        ("hotels", {"checkOutDate": "2027-05-10"}, {"checkOutDate": "invalid_night_count"}),
        ("hotels", {"checkOutDate": "2027-09-10"}, {"checkOutDate": "invalid_night_count"}),
        ("taxis", {"pickupDate": "2027-04-01", "pickupTime": "12:59"}, {"pickupTime": "in_past"}),
        (
            "taxis",
            {"pickupDate": "2028-03-26", "pickupTime": "01:30"},
            {"pickupTime": "skipped_time"},
        ),
        (
            "taxis",
            {"dropOffLat": 38.7813, "dropOffLng": -9.1359},
            {"dropOffAddress": "same_as_origin"},
        ),
    ],
)
def test_invalid_search_names_the_field(client, category, overrides, expected_fields):
    response = search_offers(client, category, **overrides)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


def test_provider_outage_is_reported(client, hooks):
    hooks.add_failure("before", "search", ProviderUnavailableError())

    response = search_offers(client, "flights")

    assert (response.status_code, response.json["code"]) == (503, "offers_unavailable")


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 201), (25, 404)])
def test_offers_are_stored_for_a_day(client, clock, age_hours, expected_status):
    body = build_booking(client)
    clock.advance(hours=age_hours)

    delete_old_offers()

    assert client.post("/bookings", json=body).status_code == expected_status
