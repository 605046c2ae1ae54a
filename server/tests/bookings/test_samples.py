from datetime import date, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from gatefold.bookings.offer_provider import FlightSearch
from gatefold.bookings.samples.flights import generate_flight_offers
from gatefold.bookings.samples.prices import SamplePrice, convert_euros
from gatefold.locations.airports import find_airport, load_airports
from tests.bookings.factories import list_offers

iata_codes = st.sampled_from(sorted(load_airports()))


def generate_offers(origin, destination, departure_date=date(2027, 5, 10), **overrides):
    fields = {"return_date": None, "passenger_count": 1, **overrides}
    return generate_flight_offers(
        FlightSearch(
            origin=find_airport(origin),
            destination=find_airport(destination),
            departure_date=departure_date,
            **fields,
        )
    )


@given(iata_codes, iata_codes, st.dates(date(2027, 1, 1), date(2028, 1, 1)))
def test_any_two_cities_have_flights_in_local_time(origin, destination, departure_date):
    assume(find_airport(origin).city != find_airport(destination).city)
    arrival_zone = ZoneInfo(find_airport(destination).time_zone)

    legs = [
        offer.details.outbound for offer in generate_offers(origin, destination, departure_date)
    ]

    assert {leg.departure_at.date() for leg in legs} == {departure_date}
    assert all(leg.arrival_at.tzinfo == arrival_zone for leg in legs)


@pytest.mark.parametrize(
    ("origin", "destination", "min_hours", "max_hours"),
    [
        ("FRA", "MUC", 0.9, 1.5),
        ("FRA", "LIS", 2.9, 3.5),
        ("LHR", "JFK", 7.3, 8.3),
        ("JFK", "LHR", 6.6, 7.4),
        ("LHR", "SYD", 21, 24),
    ],
)
def test_flight_duration_follows_distance(origin, destination, min_hours, max_hours):
    leg = generate_offers(origin, destination)[0].details.outbound

    assert min_hours <= (leg.arrival_at - leg.departure_at) / timedelta(hours=1) <= max_hours


def test_airports_of_one_city_have_no_flights():
    assert generate_offers("LHR", "LGW") == []


def test_same_day_return_leaves_after_the_outbound_arrives():
    offers = generate_offers("FRA", "LIS", return_date=date(2027, 5, 10))

    assert offers
    assert all(
        offer.details.inbound.departure_at > offer.details.outbound.arrival_at for offer in offers
    )


def test_flight_price_covers_every_passenger():
    single_offer = generate_offers("FRA", "LIS")[0]

    group_offer = generate_offers("FRA", "LIS", passenger_count=3)[0]

    assert group_offer.amount_minor == 3 * single_offer.amount_minor


def test_hotel_price_covers_every_night_and_room(client):
    one_room_night = list_offers(client, "hotels", checkOutDate="2027-05-11")[0]

    two_rooms_for_four_nights = list_offers(client, "hotels", guestCount=3)[0]

    assert two_rooms_for_four_nights["amountMinor"] == 8 * one_room_night["amountMinor"]


def test_sample_hotels_are_named_as_samples(client):
    names = [offer["details"]["name"] for offer in list_offers(client, "hotels")]

    assert {name.split()[0] for name in names} == {"Sample"}


def test_only_vehicles_with_enough_seats_are_offered(client):
    offers = list_offers(client, "taxis", passengerCount=5)

    assert [offer["details"]["vehicleClass"] for offer in offers] == ["van"]


def test_no_taxi_is_offered_across_a_continent(client):
    assert list_offers(client, "taxis", dropOffLat=52.52, dropOffLng=13.4) == []


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [
        ("PT", SamplePrice(10_000, "EUR")),
        ("JP", SamplePrice(16_500, "JPY")),
        ("KW", SamplePrice(35_000, "KWD")),
        ("ID", SamplePrice(180_000_000, "IDR")),
        ("AQ", SamplePrice(11_000, "USD")),
    ],
)
def test_prices_use_the_iso_4217_exponent(country_code, expected):
    assert convert_euros(100, country_code) == expected
