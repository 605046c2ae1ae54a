import csv
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from gatefold.database import db
from gatefold.destinations.schemas import ArtworkUrl
from gatefold.destinations.sights import SIGHTS_PATH, BundledSightProvider, load_sights
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import FlightStatus
from gatefold.locations.cities import find_city
from tests.factories import create_flight, create_hotel, create_taxi, create_trip


@pytest.fixture
def trip_id(client):
    return create_trip(client)["id"]


def list_suggestions(client, trip_id, kind):
    items = client.get(f"/trips/{trip_id}/suggestions").json["items"]
    return [item for item in items if item["kind"] == kind]


def update_flights(**values):
    db.session.execute(update(FlightInfo).values(**values))
    db.session.commit()


def test_sights_are_sorted_by_distance_from_the_hotel(client, trip_id):
    create_hotel(client, trip_id, lat=38.6970, lng=-9.2060)

    sights = list_suggestions(client, trip_id, "activity")

    assert sights[0]["title"] == "Mosteiro dos Jerónimos"


def test_unlisted_city_has_no_sights(client):
    trip = create_trip(client, destinationLat=69.65, destinationLng=18.96)

    assert list_suggestions(client, trip["id"], "activity") == []


def test_arrival_suggests_a_ride_to_the_hotel(client, trip_id):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)

    [taxi] = list_suggestions(client, trip_id, "taxi")

    assert (taxi["title"], taxi["ride"]["pickupAt"]) == (
        "Casa do Miradouro",
        "2027-05-10T16:30:00+01:00",
    )


def test_suggested_fare_is_in_whole_units(client, trip_id):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)

    [taxi] = list_suggestions(client, trip_id, "taxi")

    assert taxi["priceHint"] == {"amountMinor": 1600, "currency": "EUR"}


def test_delay_moves_the_suggested_pickup(client, trip_id):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)
    update_flights(estimated_arrival_at=datetime.fromisoformat("2027-05-10T17:50:00+01:00"))

    [taxi] = list_suggestions(client, trip_id, "taxi")

    assert taxi["ride"]["pickupAt"] == "2027-05-10T18:30:00+01:00"


def test_cancelled_flight_has_no_suggested_ride(client, trip_id):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)
    update_flights(status=FlightStatus.CANCELLED)

    assert list_suggestions(client, trip_id, "taxi") == []


def test_departure_suggests_a_ride_from_the_hotel(client, trip_id):
    create_hotel(client, trip_id)
    create_flight(
        client,
        trip_id,
        startAt="2027-05-14T16:00:00+01:00",
        endAt="2027-05-14T20:10:00+02:00",
        flight={"depIata": "LIS", "arrIata": "FRA"},
    )

    [taxi] = list_suggestions(client, trip_id, "taxi")

    assert (taxi["ride"]["pickup"]["name"], taxi["ride"]["pickupAt"]) == (
        "Casa do Miradouro",
        "2027-05-14T13:00:00+01:00",
    )


def test_arranged_taxi_removes_the_suggested_ride(client, trip_id):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)
    create_taxi(client, trip_id, startAt="2027-05-10T16:30:00+01:00", endAt=None, endTimeZone=None)

    assert list_suggestions(client, trip_id, "taxi") == []


def test_past_ride_is_not_suggested(client, create_client, user, trip_id, providers):
    create_flight(client, trip_id)
    create_hotel(client, trip_id)
    providers.clock = lambda: datetime(2027, 5, 11, tzinfo=UTC)

    assert list_suggestions(create_client(user), trip_id, "taxi") == []


def test_suggestions_of_another_users_trip_are_not_found(other_client, trip_id):
    assert other_client.get(f"/trips/{trip_id}/suggestions").status_code == 404


def test_every_sight_has_bundled_artwork():
    assert {f"artwork:{sight.artwork}" for sight in load_sights()} <= set(ArtworkUrl)


def test_every_sight_is_listed_for_its_city():
    provider = BundledSightProvider()

    for row in csv.DictReader(SIGHTS_PATH.read_text(encoding="utf-8").splitlines()):
        assert row["title"] in [
            sight.title for sight in provider.list_sights(find_city(row["city"]))
        ]
