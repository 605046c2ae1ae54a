"""The queue of flights to poll, shared by all workers through `tracked_flights`."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import UTC, datetime

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.models import FlightInfo, TrackedFlight
from gatefold.flights.poll_schedule import PollSchedule

INSERT_ENTRY = insert(TrackedFlight)
UPSERT_ENTRY = INSERT_ENTRY.on_conflict_do_update(
    index_elements=FlightKey._fields,
    set_={
        "next_poll_at": func.least(TrackedFlight.next_poll_at, INSERT_ENTRY.excluded.next_poll_at)
    },
)


def select_subscribers(keys: Collection[FlightKey]) -> Select[FlightInfo]:
    """Select every FlightInfo that has one of `keys`, with its segment."""
    key_columns = tuple_(
        FlightInfo.carrier_code,
        FlightInfo.flight_number,
        FlightInfo.departure_date,
        FlightInfo.dep_iata,
    )
    return (
        select(FlightInfo)
        .join(FlightInfo.segment)
        .options(contains_eager(FlightInfo.segment))
        .where(key_columns.in_(keys))
    )


def get_poll_schedule(flight: FlightInfo) -> PollSchedule:
    departure_at = flight.estimated_departure_at or flight.segment.start_at
    arrival_at = flight.estimated_arrival_at or flight.segment.end_at or departure_at
    return PollSchedule(
        departure_at=departure_at.astimezone(UTC),
        arrival_at=arrival_at.astimezone(UTC),
        is_before_departure=flight.status.is_before_departure,
    )


def enqueue_flight(key: FlightKey, poll_at: datetime) -> None:
    """Have `key` polled at `poll_at`, or earlier if another subscriber already needs that."""
    db.session.connection().execute(UPSERT_ENTRY, {**key._asdict(), "next_poll_at": poll_at})


def claim_due_flights(limit: int) -> list[FlightKey]:
    """Return up to `limit` flights to poll now, and commit their next poll times.

    No lock is held during the feed request, and a poll that fails or whose worker dies is
    repeated at the next tick. The list is empty only if no flight is due.
    """
    now = get_current_time()
    select_due_entries = (
        select(TrackedFlight)
        .where(TrackedFlight.next_poll_at <= now)
        .order_by(TrackedFlight.next_poll_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    keys: list[FlightKey] = []
    while not keys and (entries := db.session.scalars(select_due_entries).all()):
        keys = _reschedule_entries(entries, now)
    db.session.commit()
    return keys


def _reschedule_entries(entries: Sequence[TrackedFlight], now: datetime) -> list[FlightKey]:
    """Advance each entry, or delete it if no subscriber needs it. Return the keys to poll now."""
    schedules_by_key: defaultdict[FlightKey, list[PollSchedule]] = defaultdict(list)
    for flight in db.session.scalars(select_subscribers([entry.key for entry in entries])):
        schedules_by_key[flight.key].append(get_poll_schedule(flight))

    keys: list[FlightKey] = []
    for entry in entries:
        schedules = schedules_by_key[entry.key]
        poll_times = (schedule.calculate_next_poll_at(now) for schedule in schedules)
        next_poll_at = min(filter(None, poll_times), default=None)
        if next_poll_at is None:
            db.session.delete(entry)
        else:
            entry.next_poll_at = next_poll_at
        if any(schedule.is_in_window(now) for schedule in schedules):
            keys.append(entry.key)
    return keys
