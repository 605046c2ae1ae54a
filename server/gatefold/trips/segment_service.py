"""Reads and writes segments. Every write starts by taking the user's row lock."""

from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import joinedload

from gatefold.bookings.detachment import detach_segment
from gatefold.database import db
from gatefold.errors import ApiError, FieldError, IdMismatchError, NotFoundError
from gatefold.flights.tracking import apply_flight_input
from gatefold.locations.deferred_geocoding import schedule_geocoding
from gatefold.sync.conflicts import clamp_edit_time, reject_stale_edit
from gatefold.sync.models import RecordType
from gatefold.sync.revisions import increment_revision
from gatefold.sync.tombstones import (
    add_tombstones,
    has_tombstone,
    raise_missing_record,
    reject_deleted_record,
)
from gatefold.trips.limits import MAX_SEGMENTS_PER_TRIP
from gatefold.trips.models import Segment, Trip
from gatefold.trips.queries import load_segments
from gatefold.trips.schemas import (
    DeleteQuery,
    SegmentInput,
    SegmentList,
    SegmentQuery,
    SegmentSchema,
)

COMMON_FIELDS = ("trip_id", "title", "start_at", "end_at", "booking_ref", "notes")
LOCATION_FIELDS = (
    *("address", "lat", "lng", "is_pin_manual"),
    *("end_address", "end_lat", "end_lng", "is_end_pin_manual"),
)

SELECT_SEGMENT = (
    select(Segment).options(joinedload(Segment.flight)).where(Segment.id == bindparam("segment_id"))
)
COUNT_TRIP_SEGMENTS = select(
    select(func.count()).where(Segment.trip_id == Trip.id).scalar_subquery()
).where(Trip.id == bindparam("trip_id"), Trip.user_id == bindparam("user_id"))


def list_segments(user_id: UUID, query: SegmentQuery) -> SegmentList:
    conditions = [Segment.user_id == user_id]
    if query.trip_id:
        conditions.append(Segment.trip_id == query.trip_id)
    return SegmentList(items=load_segments(*conditions))


def get_segment(user_id: UUID, segment_id: UUID) -> SegmentSchema:
    segments = load_segments(Segment.user_id == user_id, Segment.id == segment_id)
    if not segments:
        raise NotFoundError(RecordType.SEGMENT, segment_id)
    return segments[0]


def create_segment(user_id: UUID, segment_input: SegmentInput) -> SegmentSchema:
    """A repeated request succeeds, and changes the segment only if its `updatedAt` is later."""
    revision = increment_revision(user_id)
    segment = _find_segment(user_id, segment_input.id)
    if segment is None:
        segment = add_segment(user_id, segment_input, revision)
    elif clamp_edit_time(segment_input.updated_at) > segment.updated_at:
        _edit_segment(segment, segment_input, revision)
    return _commit_segment(segment)


def add_segment(user_id: UUID, segment_input: SegmentInput, revision: int) -> Segment:
    """Add a new segment to the transaction that `increment_revision` returned `revision` in."""
    reject_deleted_record(user_id, RecordType.SEGMENT, segment_input.id)
    _check_trip_capacity(user_id, segment_input.trip_id)
    segment = Segment(id=segment_input.id, user_id=user_id, type=segment_input.type, flight=None)
    _apply_input(segment, segment_input, revision)
    db.session.add(segment)
    return segment


def update_segment(user_id: UUID, segment_id: UUID, segment_input: SegmentInput) -> SegmentSchema:
    revision = increment_revision(user_id)
    segment = _find_segment(user_id, segment_id)
    if segment is None:
        raise_missing_record(user_id, RecordType.SEGMENT, segment_id)
    if segment_input.id != segment_id:
        raise IdMismatchError(segment_id)
    edit_time = clamp_edit_time(segment_input.updated_at)
    reject_stale_edit(RecordType.SEGMENT, segment_id, edit_time, segment.updated_at)
    _edit_segment(segment, segment_input, revision)
    return _commit_segment(segment)


def delete_segment(user_id: UUID, segment_id: UUID, query: DeleteQuery) -> None:
    revision = increment_revision(user_id)
    segment = _find_segment(user_id, segment_id)
    if segment is None:
        if has_tombstone(user_id, RecordType.SEGMENT, segment_id):
            return
        raise NotFoundError(RecordType.SEGMENT, segment_id)

    edit_time = clamp_edit_time(query.updated_at)
    reject_stale_edit(RecordType.SEGMENT, segment_id, edit_time, segment.updated_at)
    detach_segment(segment_id, revision)
    add_tombstones(user_id, RecordType.SEGMENT, [segment_id], revision)
    db.session.execute(delete(Segment).where(Segment.id == segment_id))
    db.session.commit()


def _check_trip_capacity(user_id: UUID, trip_id: UUID) -> None:
    """Raise ApiError unless the user has this trip and it can take one more segment."""
    segment_count = db.session.scalar(COUNT_TRIP_SEGMENTS, {"user_id": user_id, "trip_id": trip_id})
    if segment_count is None:
        raise_missing_record(user_id, RecordType.TRIP, trip_id)
    if segment_count >= MAX_SEGMENTS_PER_TRIP:
        raise ApiError(
            422,
            "segment_limit_reached",
            f"A trip can have at most {MAX_SEGMENTS_PER_TRIP} segments",
        )


def _find_segment(user_id: UUID, segment_id: UUID) -> Segment | None:
    """Return None if the id is unused; raise NotFoundError if it is another user's."""
    segment = db.session.scalar(SELECT_SEGMENT, {"segment_id": segment_id})
    if segment and segment.user_id != user_id:
        raise NotFoundError(RecordType.SEGMENT, segment_id)
    return segment


def _edit_segment(segment: Segment, segment_input: SegmentInput, revision: int) -> None:
    if segment_input.type is not segment.type:
        raise FieldError("type", "type_immutable", f"cannot change from {segment.type}")
    if segment_input.trip_id != segment.trip_id:
        _check_trip_capacity(segment.user_id, segment_input.trip_id)
    _apply_input(segment, segment_input, revision)


def _apply_input(segment: Segment, segment_input: SegmentInput, revision: int) -> None:
    for name in COMMON_FIELDS:
        setattr(segment, name, getattr(segment_input, name))
    segment.updated_at = clamp_edit_time(segment_input.updated_at)
    segment.revision = revision

    if segment_input.flight:
        apply_flight_input(segment, segment_input.flight)
        return
    for name in LOCATION_FIELDS:
        setattr(segment, name, getattr(segment_input, name))
    segment.start_time_zone = segment_input.start_time_zone
    segment.end_time_zone = segment_input.end_time_zone
    if segment.end_at and not segment.end_time_zone:
        segment.end_time_zone = segment.start_time_zone
    schedule_geocoding(segment)


def _commit_segment(segment: Segment) -> SegmentSchema:
    # The flush applies column defaults; the commit would expire the row's attributes.
    db.session.flush()
    saved_segment = SegmentSchema.model_validate(segment)
    db.session.commit()
    return saved_segment
