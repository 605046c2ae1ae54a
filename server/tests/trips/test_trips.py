from uuid import uuid4

import pytest

from tests.factories import build_trip, create_flight, create_hotel, create_trip

NO_DESTINATION_DETAILS = dict.fromkeys(
    ["destinationLat", "destinationLng", "destinationCountryCode", "destinationTimeZone"]
)


def test_created_trip_is_returned_with_every_field(client):
    body = build_trip()

    client.post("/trips", json=body)

    assert client.get(f"/trips/{body['id']}").json == {
        **body,
        "cover": None,
        "createdAt": "2027-04-01T12:00:00Z",
        "updatedAt": "2027-04-01T12:00:00Z",
    }


def test_trips_are_listed_by_start_date(client):
    later_trip = create_trip(client)
    earlier_trip = create_trip(client, startDate="2027-05-01")

    assert client.get("/trips").json == {"items": [earlier_trip, later_trip]}


def test_whole_record_can_be_sent_back_as_an_update(client):
    trip = {**create_trip(client), "title": "Porto", "cover": "old-town"}

    client.put(f"/trips/{trip['id']}", json=trip)

    assert client.get(f"/trips/{trip['id']}").json == trip


def test_end_before_start_is_rejected(client):
    response = client.post("/trips", json=build_trip(endDate="2027-05-09"))

    assert response.status_code == 422
    assert response.json == {
        "code": "validation_failed",
        "message": "endDate: End date must be after start",
        "fields": {"endDate": "end_before_start"},
    }


def test_same_day_trip_is_valid(client):
    assert client.post("/trips", json=build_trip(endDate="2027-05-10")).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"title": " "}, {"title": "string_too_short"}),
        ({"title": "x" * 81}, {"title": "string_too_long"}),
        ({"destinationLat": 91}, {"destinationLat": "less_than_equal"}),
        ({"destinationLng": None}, {"body": "incomplete_coordinates"}),
        ({"destinationTimeZone": "Europe/Atlantis"}, {"destinationTimeZone": "unknown_time_zone"}),
        ({"startDate": "0001-01-01"}, {"startDate": "date_out_of_range"}),
        ({"updatedAt": "2027-04-01T09:00:00"}, {"updatedAt": "timezone_aware"}),
    ],
)
def test_invalid_field_is_named(client, overrides, expected_fields):
    assert client.post("/trips", json=build_trip(**overrides)).json["fields"] == expected_fields


def test_city_typed_offline_gets_its_position(client):
    trip = create_trip(client, destinationCity="kyoto", **NO_DESTINATION_DETAILS)

    assert (trip["destinationCountryCode"], trip["destinationTimeZone"]) == ("JP", "Asia/Tokyo")
    assert trip["destinationLat"] == pytest.approx(35.0, abs=0.1)


def test_unknown_city_is_saved_without_a_position(client):
    trip = create_trip(client, destinationCity="The lake house", **NO_DESTINATION_DETAILS)

    assert (trip["destinationCity"], trip["destinationLat"]) == ("The lake house", None)


def test_update_rejects_a_body_with_another_id(client):
    response = client.put(f"/trips/{create_trip(client)['id']}", json=build_trip())

    assert response.json["fields"] == {"id": "id_mismatch"}


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_unknown_trip_is_not_found(client, method):
    trip_id = str(uuid4())

    response = client.open(f"/trips/{trip_id}", method=method, json=build_trip(id=trip_id))

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_delete_removes_the_trip_and_only_its_segments(client):
    trip = create_trip(client)
    create_flight(client, trip["id"])
    unrelated_hotel = create_hotel(client)

    client.delete(f"/trips/{trip['id']}")

    assert client.get(f"/trips/{trip['id']}").status_code == 404
    assert client.get("/segments").json["items"] == [unrelated_hotel]
