from datetime import UTC, datetime, timedelta

from gatefold.flights.tasks import create_checkin_reminders
from tests.factories import create_flight
from tests.flights.support import (
    DEPARTURE_AT,
    list_notifications,
    poll_next_tick,
    run_task,
    update_flight,
)


def run_reminders_at(clock, now):
    clock.now = now
    run_task(create_checkin_reminders)


def test_one_reminder_is_sent_24_hours_before_across_a_clock_change(client, clock):
    reminder_at = datetime(2027, 3, 27, 8, tzinfo=UTC)
    clock.now = reminder_at - timedelta(days=7)
    create_flight(
        client,
        flight={"depIata": "BER"},
        startAt="2027-03-28T10:00:00+02:00",
        endAt="2027-03-28T12:30:00+01:00",
    )

    for minutes in (-1, 0, 1):
        run_reminders_at(clock, reminder_at + timedelta(minutes=minutes))

    [reminder] = list_notifications(client)
    assert (reminder["kind"], reminder["sentAt"]) == ("checkin_open", "2027-03-27T08:00:00Z")


def test_flight_added_5_hours_before_departure_gets_the_reminder(client, clock):
    clock.now = DEPARTURE_AT - timedelta(hours=5)
    segment = create_flight(client)

    run_task(create_checkin_reminders)

    [reminder] = list_notifications(client)
    assert reminder["key"] == f"checkin:{segment['id']}:{int(DEPARTURE_AT.timestamp())}"


def test_editing_the_flight_does_not_repeat_the_reminder(client, clock):
    segment = create_flight(client)
    run_reminders_at(clock, DEPARTURE_AT - timedelta(hours=5))
    update_flight(client, clock, segment, notes="Seat 12A")

    run_task(create_checkin_reminders)

    assert len(list_notifications(client)) == 1


def test_reminder_moves_with_the_departure(client, clock):
    segment = create_flight(client)
    update_flight(client, clock, segment, startAt="2027-05-10T14:35:00+02:00")

    run_reminders_at(clock, DEPARTURE_AT - timedelta(hours=24))
    run_reminders_at(clock, DEPARTURE_AT - timedelta(hours=23))

    assert [item["sentAt"] for item in list_notifications(client)] == ["2027-05-09T12:35:00Z"]


def test_cancelled_flight_gets_no_reminder(feed, client, clock, observed_segment):
    poll_next_tick(feed, status="cancelled")

    run_reminders_at(clock, DEPARTURE_AT - timedelta(hours=24))

    assert [item["kind"] for item in list_notifications(client)] == ["cancellation"]


def test_reminder_that_is_late_past_departure_is_dropped(client, clock):
    create_flight(client)

    run_reminders_at(clock, DEPARTURE_AT + timedelta(minutes=1))

    assert list_notifications(client) == []
