"""Reads and writes trips. Every write starts by taking the user's row lock."""

from uuid import UUID

from sqlalchemy import delete, func, select

from gatefold.bookings.detachment import detach_trip
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError, IdMismatchError, NotFoundError
from gatefold.locations.cities import find_city
from gatefold.sync.conflicts import clamp_edit_time, reject_stale_edit
from gatefold.sync.models import RecordType
from gatefold.sync.revisions import increment_revision
from gatefold.sync.tombstones import (
    add_tombstones,
    has_tombstone,
    raise_missing_record,
    reject_deleted_record,
)
from gatefold.trips.limits import MAX_TRIPS_PER_USER
from gatefold.trips.models import Segment, Trip
from gatefold.trips.queries import load_trips
from gatefold.trips.schemas import DeleteQuery, TripInput, TripList, TripSchema


def list_trips(user_id: UUID) -> TripList:
    return TripList(items=load_trips(Trip.user_id == user_id))


def get_trip(user_id: UUID, trip_id: UUID) -> TripSchema:
    trips = load_trips(Trip.user_id == user_id, Trip.id == trip_id)
    if not trips:
        raise NotFoundError(RecordType.TRIP, trip_id)
    return trips[0]


def create_trip(user_id: UUID, trip_input: TripInput) -> TripSchema:
    """A repeated request succeeds, and changes the trip only if its `updatedAt` is later."""
    revision = increment_revision(user_id)
    trip = _find_trip(user_id, trip_input.id)
    if trip is None:
        trip = add_trip(user_id, trip_input, revision)
    elif clamp_edit_time(trip_input.updated_at) > trip.updated_at:
        _apply_input(trip, trip_input, revision)
    return _commit_trip(trip)


def add_trip(user_id: UUID, trip_input: TripInput, revision: int) -> Trip:
    """Add a new trip to the transaction that `increment_revision` returned `revision` in."""
    reject_deleted_record(user_id, RecordType.TRIP, trip_input.id)
    trip_count = db.session.execute(select(func.count()).where(Trip.user_id == user_id))
    if trip_count.scalar_one() >= MAX_TRIPS_PER_USER:
        raise ApiError(
            422, "trip_limit_reached", f"A user can have at most {MAX_TRIPS_PER_USER} trips"
        )
    trip = Trip(id=trip_input.id, user_id=user_id, created_at=get_current_time())
    _apply_input(trip, trip_input, revision)
    db.session.add(trip)
    return trip


def update_trip(user_id: UUID, trip_id: UUID, trip_input: TripInput) -> TripSchema:
    revision = increment_revision(user_id)
    trip = _find_trip(user_id, trip_id)
    if trip is None:
        raise_missing_record(user_id, RecordType.TRIP, trip_id)
    if trip_input.id != trip_id:
        raise IdMismatchError(trip_id)
    edit_time = clamp_edit_time(trip_input.updated_at)
    reject_stale_edit(RecordType.TRIP, trip_id, edit_time, trip.updated_at)
    _apply_input(trip, trip_input, revision)
    return _commit_trip(trip)


def delete_trip(user_id: UUID, trip_id: UUID, query: DeleteQuery) -> None:
    """Delete the trip and its segments, unless one of them was edited after the delete."""
    revision = increment_revision(user_id)
    trip = _find_trip(user_id, trip_id)
    if trip is None:
        if has_tombstone(user_id, RecordType.TRIP, trip_id):
            return
        raise NotFoundError(RecordType.TRIP, trip_id)

    segments = db.session.execute(
        select(Segment.id, Segment.updated_at).where(Segment.trip_id == trip_id)
    ).all()
    last_edit_time = max([trip.updated_at, *(segment.updated_at for segment in segments)])
    reject_stale_edit(RecordType.TRIP, trip_id, clamp_edit_time(query.updated_at), last_edit_time)

    detach_trip(trip_id, revision)
    add_tombstones(user_id, RecordType.TRIP, [trip_id], revision)
    add_tombstones(user_id, RecordType.SEGMENT, [segment.id for segment in segments], revision)
    db.session.execute(delete(Trip).where(Trip.id == trip_id))
    db.session.commit()


def _find_trip(user_id: UUID, trip_id: UUID) -> Trip | None:
    """Return None if the id is unused; raise NotFoundError if it is another user's."""
    trip = db.session.get(Trip, trip_id)
    if trip and trip.user_id != user_id:
        raise NotFoundError(RecordType.TRIP, trip_id)
    return trip


def _apply_input(trip: Trip, trip_input: TripInput, revision: int) -> None:
    for name, value in trip_input:
        setattr(trip, name, value)
    trip.updated_at = clamp_edit_time(trip_input.updated_at)
    trip.revision = revision
    if trip.destination_lat is None and (city := find_city(trip.destination_city)):
        trip.destination_lat = city.lat
        trip.destination_lng = city.lng
        trip.destination_country_code = city.country_code
        trip.destination_time_zone = city.time_zone


def _commit_trip(trip: Trip) -> TripSchema:
    # Read before the commit, which expires the row's attributes.
    saved_trip = TripSchema.model_validate(trip)
    db.session.commit()
    return saved_trip
