import gzip
import json

import pytest

from gatefold.sync import service
from tests.factories import create_flight, create_hotel, create_trip


def get_page(client, cursor=""):
    return client.get("/sync", query_string={"cursor": cursor}).json


def get_remaining_pages(client, cursor=""):
    pages = [get_page(client, cursor)]
    while pages[-1]["hasMore"]:
        pages.append(get_page(client, pages[-1]["cursor"]))
    return pages


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)


def test_new_account_gets_an_empty_page(client):
    assert client.get("/sync").json == {
        "cursor": "0",
        "hasMore": False,
        "serverTime": "2027-04-01T12:00:00Z",
        "trips": [],
        "segments": [],
        "notifications": [],
        "bookings": [],
        "deletedTripIds": [],
        "deletedSegmentIds": [],
    }


def test_no_cursor_returns_everything(client):
    trip = create_trip(client)
    segments = [create_flight(client, trip["id"]), create_hotel(client, trip["id"])]

    page = get_page(client)

    assert (page["trips"], page["segments"]) == ([trip], segments)


def test_cursor_returns_only_later_changes(client):
    trip = create_trip(client)
    cursor = get_page(client)["cursor"]
    hotel = create_hotel(client, trip["id"])

    page = get_page(client, cursor)

    assert (page["trips"], page["segments"]) == ([], [hotel])


def test_change_to_only_the_flight_details_is_synced(client):
    segment = create_flight(client)
    cursor = get_page(client)["cursor"]
    segment["flight"]["seatPref"] = "aisle"
    client.put(f"/segments/{segment['id']}", json=segment)

    assert get_page(client, cursor)["segments"] == [segment]


def test_trip_delete_reports_the_trip_and_its_segments(client):
    hotel = create_hotel(client)
    cursor = get_page(client)["cursor"]
    client.delete(f"/trips/{hotel['tripId']}")

    page = get_page(client, cursor)

    assert (page["deletedTripIds"], page["deletedSegmentIds"]) == ([hotel["tripId"]], [hotel["id"]])


def test_cursor_from_before_a_database_restore_has_expired(client):
    response = client.get("/sync?cursor=7")

    assert (response.status_code, response.json["code"]) == (410, "cursor_expired")


@pytest.mark.usefixtures("page_size_of_two")
def test_pages_hold_each_record_once(client):
    trip_ids = [create_trip(client)["id"] for _ in range(5)]

    pages = get_remaining_pages(client)

    assert [len(page["trips"]) for page in pages] == [2, 2, 1]
    assert sorted(trip["id"] for page in pages for trip in page["trips"]) == sorted(trip_ids)


@pytest.mark.usefixtures("page_size_of_two")
def test_page_does_not_split_a_revision(client):
    trip = create_trip(client)
    hotel_ids = {create_hotel(client, trip["id"])["id"] for _ in range(3)}
    client.delete(f"/trips/{trip['id']}")

    assert set(get_page(client)["deletedSegmentIds"]) == hotel_ids


@pytest.mark.usefixtures("page_size_of_two")
def test_record_edited_between_pages_comes_again(client):
    trips = [create_trip(client) for _ in range(3)]
    cursor = get_page(client)["cursor"]
    edited_trip = client.put(f"/trips/{trips[0]['id']}", json={**trips[0], "title": "Porto"}).json

    pages = get_remaining_pages(client, cursor)

    assert edited_trip in [trip for page in pages for trip in page["trips"]]


def test_large_page_is_compressed(client):
    for _ in range(5):
        create_hotel(client)

    response = client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data)) == get_page(client)


def test_unchanged_sync_is_one_statement_and_under_300_bytes(client, sql_statements):
    create_hotel(client)
    cursor = get_page(client)["cursor"]
    sql_statements.clear()

    response = client.get("/sync", query_string={"cursor": cursor})

    assert len(sql_statements) == 1
    assert len(response.data) < 300


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/sync"), ("GET", "/trips"), ("GET", "/segments"), ("DELETE", "/trips/{id}")],
)
def test_statement_count_does_not_grow_with_rows(client, sql_statements, method, path):
    def count_statements(flight_count):
        trip = create_trip(client)
        for _ in range(flight_count):
            create_flight(client, trip["id"])
        sql_statements.clear()
        client.open(path.format(id=trip["id"]), method=method)
        return len(sql_statements)

    assert count_statements(1) == count_statements(10)
