import threading
from datetime import timedelta

from sqlalchemy import select

from gatefold.database import db
from gatefold.flights.models import FlightInfo, TrackedFlight
from gatefold.flights.poll_queue import claim_due_flights
from gatefold.flights.tasks import poll_flights
from tests.factories import create_flight
from tests.flights.support import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    FLIGHT_KEY,
    get_flight,
    list_notifications,
    poll_next_tick,
    run_task,
)
from tests.queries import count_rows

OTHER_KEY = FLIGHT_KEY._replace(flight_number="575")
DEADLOCK_TIMEOUT_SECONDS = 20


def test_gate_change_updates_the_flight(feed, client, observed_segment):
    poll_next_tick(feed, gate="C4")

    flight = get_flight(client, observed_segment)
    assert (flight["gate"], flight["previousGate"]) == ("C4", "B12")


def test_gate_change_creates_a_notification(feed, client, observed_segment):
    poll_next_tick(feed, gate="C4")

    [notification] = list_notifications(client)
    assert notification["kind"] == "gate_change"
    assert notification["changes"]["gate"] == {"previous": "B12", "current": "C4"}


def test_poll_signals_the_user(feed, user, observed_segment, signalled_user_ids):
    poll_next_tick(feed, gate="C4")

    assert signalled_user_ids == [str(user.id)]


def test_polled_change_is_in_the_next_incremental_sync(feed, client, observed_segment):
    cursor = client.get("/sync").json["cursor"]

    poll_next_tick(feed, gate="C4")

    page = client.get("/sync", query_string={"cursor": cursor}).json
    assert (page["segments"][0]["flight"]["gate"], len(page["notifications"])) == ("C4", 1)


def test_poll_leaves_updated_at_unchanged(feed, client, observed_segment):
    poll_next_tick(feed, gate="C4")

    segment = client.get(f"/segments/{observed_segment['id']}").json
    assert segment["updatedAt"] == observed_segment["updatedAt"]


def test_one_poll_creates_one_notification_however_much_changed(feed, client, observed_segment):
    poll_next_tick(feed, gate="C4", terminal="2", delay_minutes=40)

    [notification] = list_notifications(client)
    assert all(notification["changes"].values())


def test_delay_past_midnight_stays_the_same_flight(feed, client):
    segment = create_flight(
        client, startAt="2027-05-10T23:45:00+02:00", endAt="2027-05-11T02:00:00+01:00"
    )

    poll_next_tick(feed, estimated_departure_at="2027-05-11T00:20:00+02:00")
    poll_next_tick(feed, gate="C4")

    flight = get_flight(client, segment)
    assert (flight["delayMinutes"], flight["gate"]) == (35, "C4")
    assert flight["estimatedDepartureAt"] == "2027-05-11T00:20:00+02:00"


def test_cancellation_of_another_leg_changes_nothing(feed, client, other_client, observed_segment):
    create_flight(other_client, flight={"depIata": "MUC"})

    poll_next_tick(feed, FLIGHT_KEY._replace(dep_iata="MUC"), status="cancelled")

    assert get_flight(client, observed_segment)["status"] == "scheduled"
    assert list_notifications(client) == []
    assert len(list_notifications(other_client)) == 1


def test_flight_with_two_subscribers_is_polled_once(feed, client, other_client):
    segment, other_segment = create_flight(client), create_flight(other_client)

    poll_next_tick(feed, gate="B12")

    assert feed.polled_keys == [FLIGHT_KEY]
    assert get_flight(client, segment)["gate"] == "B12"
    assert get_flight(other_client, other_segment)["gate"] == "B12"


def test_later_subscriber_has_its_own_baseline(feed, client, other_client, observed_segment):
    create_flight(other_client)

    poll_next_tick(feed, gate="C4")

    assert (len(list_notifications(client)), len(list_notifications(other_client))) == (1, 0)


def test_saving_a_flight_inside_the_window_polls_it_at_once(feed, client, task_queue):
    create_flight(client)

    task_queue.run_all()

    assert feed.polled_keys == [FLIGHT_KEY]


def test_first_poll_is_48_hours_before_departure(feed, client, clock):
    clock.now = DEPARTURE_AT - timedelta(hours=48, minutes=1)
    create_flight(client)
    run_task(poll_flights)
    early_poll_count = len(feed.polled_keys)

    clock.advance(minutes=1)
    run_task(poll_flights)

    assert (early_poll_count, len(feed.polled_keys)) == (0, 1)


def test_flight_is_not_polled_again_before_its_next_tick(feed, clock, observed_segment):
    clock.advance(minutes=14)

    run_task(poll_flights)

    assert len(feed.polled_keys) == 1


def test_polling_ends_3_hours_after_arrival(feed, clock, observed_segment):
    clock.now = ARRIVAL_AT + timedelta(hours=3, minutes=1)

    run_task(poll_flights)

    assert len(feed.polled_keys) == 1
    assert count_rows(TrackedFlight) == 0


def test_delay_extends_the_window(feed, clock, observed_segment):
    poll_next_tick(feed, delay_minutes=300)
    clock.now = ARRIVAL_AT + timedelta(hours=7)

    run_task(poll_flights)

    assert len(feed.polled_keys) == 3


def test_deleting_the_trip_stops_polling(feed, client, observed_segment):
    client.delete(f"/trips/{observed_segment['tripId']}")

    poll_next_tick(feed, gate="C4")

    assert len(feed.polled_keys) == 1


def test_polling_continues_for_the_remaining_subscriber(feed, client, other_client):
    segment, other_segment = create_flight(client), create_flight(other_client)
    client.delete(f"/segments/{segment['id']}")

    poll_next_tick(feed, gate="C4")

    assert get_flight(other_client, other_segment)["gate"] == "C4"


def test_failed_poll_keeps_the_last_status(feed, client, observed_segment):
    expected_flight = get_flight(client, observed_segment)
    feed.failing_keys.add(FLIGHT_KEY)

    poll_next_tick(feed, gate="C4")

    assert get_flight(client, observed_segment) == expected_flight


def test_failed_poll_is_repeated_at_the_next_tick(feed, client, observed_segment):
    feed.failing_keys.add(FLIGHT_KEY)
    poll_next_tick(feed, gate="C4")
    feed.failing_keys.clear()

    poll_next_tick(feed, gate="C4")

    assert get_flight(client, observed_segment)["gate"] == "C4"


def test_slow_poll_does_not_delay_another_flight(app, feed, client, monkeypatch):
    create_flight(client)
    create_flight(client, flight={"flightNumber": OTHER_KEY.flight_number})
    feed.set_observation(OTHER_KEY, gate="A1")
    other_flight_committed = threading.Event()
    monkeypatch.setattr(
        app.extensions["socketio"], "emit", lambda *_, **__: other_flight_committed.set()
    )
    wait_results = []
    fetch_observation = feed.fetch_observation

    def fetch_after_other_flight(key):
        if key == FLIGHT_KEY:
            wait_results.append(other_flight_committed.wait(DEADLOCK_TIMEOUT_SECONDS))
        return fetch_observation(key)

    monkeypatch.setattr(feed, "fetch_observation", fetch_after_other_flight)

    run_task(poll_flights)

    assert wait_results == [True]


def test_flight_locked_by_another_worker_is_skipped(feed, client):
    create_flight(client)
    create_flight(client, flight={"flightNumber": OTHER_KEY.flight_number})

    with db.engine.begin() as other_worker:
        other_worker.execute(select(TrackedFlight).filter_by(flight_number="573").with_for_update())
        keys = claim_due_flights(limit=10)

    assert keys == [OTHER_KEY]


def test_claim_continues_past_flights_without_subscribers(feed, client, clock):
    deleted_segment = create_flight(client)
    client.delete(f"/segments/{deleted_segment['id']}")
    clock.advance(seconds=1)
    create_flight(client, flight={"flightNumber": OTHER_KEY.flight_number})

    assert claim_due_flights(limit=1) == [OTHER_KEY]


def test_flight_stays_unobserved_without_a_feed(client, clock):
    clock.now = DEPARTURE_AT - timedelta(hours=5)
    create_flight(client)

    run_task(poll_flights)

    assert db.session.scalars(select(FlightInfo)).one().status_updated_at is None
