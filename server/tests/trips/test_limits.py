from uuid import UUID, uuid4

import pytest
from sqlalchemy import insert, select

from gatefold.database import db
from gatefold.trips.models import Segment, Trip
from tests.factories import build_hotel, build_trip, create_hotel, create_trip


def duplicate_row(model, record, total_count):
    row = db.session.execute(select(model.__table__).where(model.id == UUID(record["id"]))).one()
    copies = [{**row._asdict(), "id": uuid4()} for _ in range(total_count - 1)]
    db.session.execute(insert(model), copies)
    db.session.commit()


def test_user_can_have_2000_trips(client):
    duplicate_row(Trip, create_trip(client), 1999)
    create_trip(client)

    response = client.post("/trips", json=build_trip())

    assert (response.status_code, response.json["code"]) == (422, "trip_limit_reached")
    assert "2000 trips" in response.json["message"]


def test_replayed_create_succeeds_at_the_trip_limit(client):
    trip = create_trip(client)
    duplicate_row(Trip, trip, 2000)

    assert client.post("/trips", json=trip).status_code == 201


def test_trip_can_have_500_segments(client):
    hotel = create_hotel(client)
    duplicate_row(Segment, hotel, 499)
    create_hotel(client, hotel["tripId"])

    response = client.post("/segments", json=build_hotel(hotel["tripId"]))

    assert (response.status_code, response.json["code"]) == (422, "segment_limit_reached")
    assert "500 segments" in response.json["message"]


def test_segment_of_a_full_trip_can_be_edited(client):
    hotel = create_hotel(client)
    duplicate_row(Segment, hotel, 500)

    assert client.put(f"/segments/{hotel['id']}", json=hotel).status_code == 200


def test_segment_cannot_move_into_a_full_trip(client):
    first_hotel = create_hotel(client)
    duplicate_row(Segment, first_hotel, 500)
    moved_hotel = {**create_hotel(client), "tripId": first_hotel["tripId"]}

    response = client.put(f"/segments/{moved_hotel['id']}", json=moved_hotel)

    assert response.json["code"] == "segment_limit_reached"


def test_trip_can_span_366_days(client):
    create_trip(client, startDate="2027-01-01", endDate="2028-01-01")

    response = client.post("/trips", json=build_trip(startDate="2027-01-01", endDate="2028-01-02"))

    assert response.json["fields"] == {"endDate": "trip_too_long"}
    assert "366 days" in response.json["message"]


@pytest.mark.parametrize("character", ["x", "🧳"])
def test_notes_can_have_10000_characters(client, character):
    hotel = create_hotel(client, notes=character * 10_000)

    response = client.put(f"/segments/{hotel['id']}", json={**hotel, "notes": character * 10_001})

    assert response.json["fields"] == {"notes": "string_too_long"}
    assert "10000 characters" in response.json["message"]


def test_request_over_256_kilobytes_is_rejected(client):
    response = client.post("/trips", json=build_trip(padding="x" * 256 * 1024))

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
    assert "256 KB" in response.json["message"]
