"""The same rules hold for trips and segments, so most tests run for both."""

import pytest

from tests.factories import build_hotel, create_hotel, create_trip

EARLIER = "2027-04-01T10:00:00Z"
SAVED = "2027-04-01T11:00:00Z"
LATER = "2027-04-01T11:30:00Z"
TOMORROW = "2027-04-02T12:00:00Z"


@pytest.fixture(params=["/trips", "/segments"])
def collection_path(request):
    return request.param


@pytest.fixture
def record(client, collection_path):
    create = create_trip if collection_path == "/trips" else create_hotel
    return create(client, updatedAt=SAVED)


@pytest.fixture
def path(collection_path, record):
    return f"{collection_path}/{record['id']}"


def rename_record(record, updated_at, title="Renamed"):
    return {**record, "title": title, "updatedAt": updated_at}


def test_repeated_create_stores_one_record(client, collection_path, record):
    response = client.post(collection_path, json=record)

    assert response.status_code == 201
    assert client.get(collection_path).json["items"] == [record]


def test_repeated_create_keeps_a_later_edit(client, collection_path, path, record):
    client.put(path, json=rename_record(record, LATER))

    assert client.post(collection_path, json=record).json["title"] == "Renamed"


def test_repeated_create_with_a_later_time_is_applied(client, collection_path, path, record):
    client.post(collection_path, json=rename_record(record, LATER))

    assert client.get(path).json["title"] == "Renamed"


def test_repeated_update_succeeds(client, path, record):
    client.put(path, json=rename_record(record, LATER))

    assert client.put(path, json=rename_record(record, LATER)).status_code == 200


def test_older_update_conflicts(client, path, record):
    response = client.put(path, json=rename_record(record, EARLIER))

    assert (response.status_code, response.json["code"]) == (409, "edit_conflict")
    assert client.get(path).json == record


def test_future_time_is_clamped_to_the_current_millisecond(client, path, record, clock):
    clock.advance(microseconds=1999)

    response = client.put(path, json=rename_record(record, TOMORROW))

    assert response.json["updatedAt"] == "2027-04-01T12:00:00.001000Z"


def test_later_edit_wins_over_a_device_with_a_fast_clock(client, path, record, clock):
    client.put(path, json=rename_record(record, TOMORROW, "Fast clock"))
    clock.advance(minutes=1)

    client.put(path, json=rename_record(record, clock.now.isoformat(), "Correct clock"))

    assert client.get(path).json["title"] == "Correct clock"


def test_older_delete_conflicts(client, path):
    assert client.delete(path, query_string={"updatedAt": EARLIER}).status_code == 409
    assert client.get(path).status_code == 200


def test_delete_time_defaults_to_now(client, path):
    assert client.delete(path).status_code == 204
    assert client.get(path).status_code == 404


def test_repeated_delete_succeeds(client, path):
    client.delete(path)

    assert client.delete(path).status_code == 204


def test_create_does_not_restore_a_deleted_record(client, collection_path, path, record):
    client.delete(path, query_string={"updatedAt": SAVED})

    response = client.post(collection_path, json=rename_record(record, LATER))

    assert (response.status_code, response.json["code"]) == (410, "record_deleted")


def test_update_does_not_restore_a_deleted_record(client, path, record):
    client.delete(path, query_string={"updatedAt": SAVED})

    assert client.put(path, json=rename_record(record, LATER)).status_code == 410


def test_trip_delete_conflicts_with_a_later_segment_edit(client):
    trip = create_trip(client, updatedAt=EARLIER)
    create_hotel(client, trip["id"], updatedAt=LATER)

    response = client.delete(f"/trips/{trip['id']}", query_string={"updatedAt": SAVED})

    assert response.status_code == 409


def test_segment_cannot_be_added_to_a_deleted_trip(client):
    trip = create_trip(client)
    client.delete(f"/trips/{trip['id']}")

    assert client.post("/segments", json=build_hotel(trip["id"])).json["code"] == "record_deleted"


def test_segment_delete_succeeds_after_its_trip_was_deleted(client):
    hotel = create_hotel(client)
    client.delete(f"/trips/{hotel['tripId']}")

    assert client.delete(f"/segments/{hotel['id']}").status_code == 204
