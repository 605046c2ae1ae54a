from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from gatefold.database import db
from gatefold.flights.models import FlightInfo
from tests.factories import build_flight, build_hotel, create_flight, create_hotel, create_trip


def update_segment(client, segment, **changes):
    return client.put(f"/segments/{segment['id']}", json={**segment, **changes})


@pytest.mark.parametrize("create_segment", [create_hotel, create_flight])
def test_saved_segment_reads_back_unchanged(client, create_segment):
    segment = create_segment(client)

    assert client.get(f"/segments/{segment['id']}").json == segment


def test_instants_carry_the_offset_of_their_own_zone(client):
    hotel = create_hotel(
        client,
        startAt="2027-05-11T06:00:00Z",
        startTimeZone="Pacific/Honolulu",
        endAt="2027-05-12T01:00:00Z",
        endTimeZone="Asia/Bangkok",
    )

    assert hotel["startAt"] == "2027-05-10T20:00:00-10:00"
    assert hotel["endAt"] == "2027-05-12T08:00:00+07:00"


def test_repeated_local_hour_survives_a_second_save(client):
    hotel = create_hotel(
        client, startAt="2027-10-31T01:30:00Z", startTimeZone="Europe/Berlin", endAt=None
    )

    assert update_segment(client, hotel).json["startAt"] == "2027-10-31T02:30:00+01:00"


def test_end_zone_defaults_to_the_start_zone(client):
    assert create_hotel(client, endTimeZone=None)["endTimeZone"] == "Europe/Lisbon"


def test_flight_takes_zones_and_positions_from_its_airports(client):
    flight = create_flight(client, startTimeZone="UTC", endTimeZone="UTC", lat=0, lng=0)

    assert (flight["startTimeZone"], flight["endTimeZone"]) == ("Europe/Berlin", "Europe/Lisbon")
    assert flight["lat"] == pytest.approx(50.03, abs=0.05)


def test_estimates_carry_their_airports_offsets(client):
    segment_id = create_flight(client)["id"]
    flight_info = db.session.get(FlightInfo, UUID(segment_id))
    flight_info.estimated_departure_at = datetime(2027, 5, 10, 12, tzinfo=UTC)
    flight_info.estimated_arrival_at = datetime(2027, 5, 10, 15, 15, tzinfo=UTC)
    db.session.commit()

    flight = client.get(f"/segments/{segment_id}").json["flight"]

    assert flight["estimatedDepartureAt"] == "2027-05-10T14:00:00+02:00"
    assert flight["estimatedArrivalAt"] == "2027-05-10T16:15:00+01:00"


def test_edit_cannot_set_the_flight_status(client):
    segment = create_flight(client)
    edited_flight = {**segment["flight"], "status": "cancelled", "gate": "Z9"}

    assert update_segment(client, segment, flight=edited_flight).json["flight"] == segment["flight"]


def test_zero_longitude_is_a_position(client):
    hotel = create_hotel(client, lat=51.48, lng=0.0)

    assert (hotel["lat"], hotel["lng"]) == (51.48, 0.0)


def test_blank_text_is_stored_as_null(client):
    assert create_hotel(client, notes=" \n")["notes"] is None


def test_segment_outside_the_trip_dates_is_saved(client):
    hotel = create_hotel(client, startAt="2027-05-16T15:00:00+01:00", endAt=None)

    assert hotel["startAt"] == "2027-05-16T15:00:00+01:00"


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"endAt": "2027-05-10T14:59:00+01:00"}, {"endAt": "end_before_start"}),
        ({"startTimeZone": "../zone"}, {"startTimeZone": "unknown_time_zone"}),
        ({"endLat": 1}, {"body": "incomplete_coordinates"}),
        ({"type": "flight"}, {"body": "flight_mismatch"}),
        ({"type": "train"}, {"type": "enum"}),
    ],
)
def test_invalid_field_is_named(client, overrides, expected_fields):
    body = build_hotel(create_trip(client)["id"], **overrides)

    assert client.post("/segments", json=body).json["fields"] == expected_fields


def test_rejected_update_changes_nothing(client):
    segment = create_flight(client)
    body = build_flight(segment["tripId"], {"arrIata": "QQQ"}, id=segment["id"], notes="Changed")

    response = update_segment(client, body)

    assert response.json["fields"] == {"flight.arrIata": "unknown_airport"}
    assert client.get(f"/segments/{segment['id']}").json == segment


def test_type_cannot_change(client):
    response = update_segment(client, create_hotel(client), type="car")

    assert response.json["fields"] == {"type": "type_immutable"}


def test_segment_needs_an_existing_trip(client):
    assert client.post("/segments", json=build_hotel(str(uuid4()))).status_code == 404


def test_segment_can_move_to_another_trip(client):
    trip_id = create_trip(client)["id"]

    assert update_segment(client, create_hotel(client), tripId=trip_id).json["tripId"] == trip_id


def test_list_of_one_trip_is_sorted_by_instant(client):
    hotel = create_hotel(client, startAt="2027-05-10T13:00:00+01:00")
    flight = create_flight(client, hotel["tripId"], startAt="2027-05-10T13:35:00+02:00")
    create_hotel(client)

    response = client.get("/segments", query_string={"tripId": hotel["tripId"]})

    assert response.json["items"] == [flight, hotel]
