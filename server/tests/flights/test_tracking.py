import pytest

from gatefold.flights.tasks import poll_flights
from gatefold.locations.airports import load_airports
from tests.factories import build_flight, create_flight, create_trip
from tests.flights.support import (
    FLIGHT_KEY,
    list_notifications,
    poll_next_tick,
    run_task,
    update_flight,
)


def post_flight(client, **flight):
    return client.post("/segments", json=build_flight(create_trip(client)["id"], flight))


def test_airports_set_the_zones_cities_and_positions(client):
    segment = create_flight(client, startTimeZone="UTC", endTimeZone="UTC", lat=0, lng=0)

    assert (segment["startTimeZone"], segment["endTimeZone"]) == ("Europe/Berlin", "Europe/Lisbon")
    assert (segment["flight"]["depCity"], segment["flight"]["arrCity"]) == ("Frankfurt", "Lisbon")
    assert (round(segment["lat"]), round(segment["endLng"])) == (50, -9)


def test_flight_code_is_normalized(client):
    flight = post_flight(client, carrierCode=" lh", flightNumber="0042").json["flight"]

    assert (flight["carrierCode"], flight["flightNumber"]) == ("LH", "42")


def test_checkin_link_without_a_scheme_is_saved_as_https(client):
    flight = post_flight(client, checkinUrl=" flytap.com/check-in ").json["flight"]

    assert flight["checkinUrl"] == "https://flytap.com/check-in"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("flightNumber", "0"),
        ("flightNumber", "12345"),
        ("carrierCode", "L"),
        ("depIata", "QQQ"),
        ("arrIata", "QQQ"),
        ("checkinUrl", "javascript:alert(1)"),
        ("checkinUrl", "https://flytap.com@example.com"),
        ("checkinUrl", "check in"),
        ("checkinUrl", "http://["),
    ],
)
def test_invalid_field_is_named_in_the_error(client, field, value):
    response = post_flight(client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [f"flight.{field}"])


def test_flight_saves_after_its_airport_has_left_the_list(client, clock, monkeypatch):
    segment = create_flight(client)
    monkeypatch.delitem(load_airports(), "FRA")

    saved_segment = update_flight(client, clock, segment, notes="Seat 12A")

    assert (saved_segment["notes"], saved_segment["lat"]) == ("Seat 12A", segment["lat"])


def test_edit_cannot_overwrite_the_gate_or_status(client, clock, observed_segment):
    segment = update_flight(client, clock, observed_segment, {"gate": "Z9", "status": "landed"})

    assert (segment["flight"]["gate"], segment["flight"]["status"]) == ("B12", "scheduled")


def test_editing_the_key_resets_the_status(feed, client, clock, observed_segment):
    poll_next_tick(feed, status="cancelled")

    flight = update_flight(client, clock, observed_segment, {"flightNumber": "575"})["flight"]

    assert (flight["status"], flight["gate"], flight["statusUpdatedAt"]) == (
        "scheduled",
        None,
        None,
    )


def test_replacement_flight_alerts_again(feed, client, clock, observed_segment):
    poll_next_tick(feed, status="cancelled")
    update_flight(client, clock, observed_segment, {"flightNumber": "575"})

    poll_next_tick(feed, FLIGHT_KEY._replace(flight_number="575"), status="cancelled")

    notifications = list_notifications(client)
    assert [item["flight"]["flightNumber"] for item in notifications] == ["573", "575"]


def test_editing_the_time_moves_the_estimate(feed, client, clock, observed_segment):
    poll_next_tick(feed, delay_minutes=20)

    segment = update_flight(client, clock, observed_segment, startAt="2027-05-10T13:00:00+02:00")

    assert segment["flight"]["estimatedDepartureAt"] == "2027-05-10T13:20:00+02:00"


def test_editing_the_notes_keeps_the_reported_estimate(feed, client, clock, observed_segment):
    poll_next_tick(feed, delay_minutes=20, estimated_arrival_at="2027-05-10T15:55:00+01:00")

    segment = update_flight(client, clock, observed_segment, notes="Seat 12A")

    assert segment["flight"]["estimatedArrivalAt"] == "2027-05-10T15:55:00+01:00"


def test_key_has_the_local_departure_date(feed, client):
    create_flight(client, startAt="2027-05-09T22:30:00Z")

    poll_next_tick(feed)

    assert feed.polled_keys == [FLIGHT_KEY]


def test_editing_the_notes_causes_no_poll(feed, client, clock, observed_segment):
    feed.polled_keys.clear()

    update_flight(client, clock, observed_segment, notes="Seat 12A")
    run_task(poll_flights)

    assert feed.polled_keys == []
