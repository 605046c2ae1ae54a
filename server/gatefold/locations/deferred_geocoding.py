"""Finds the pins of segments that were saved with only an address."""

import logging
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from celery import shared_task
from sqlalchemy import select, update

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.locations.address_matching import select_certain_match
from gatefold.locations.geocoder import GeocoderUnavailableError
from gatefold.locations.schemas import Address, Position, create_position
from gatefold.locations.service import search_addresses
from gatefold.sync.revisions import increment_revision
from gatefold.trips.models import Segment
from gatefold.worker import enqueue_after_commit

BATCH_SIZE = 50
RETRY_INTERVAL = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class UnresolvedAddresses(NamedTuple):
    start: str | None
    end: str | None


def _get_unresolved_addresses(segment: Segment) -> UnresolvedAddresses:
    return UnresolvedAddresses(
        start=segment.address if segment.lat is None else None,
        end=segment.end_address if segment.end_lat is None else None,
    )


def schedule_geocoding(segment: Segment) -> None:
    """Have the worker geocode `segment` after the commit, if an address of it has no pin."""
    is_unresolved = any(_get_unresolved_addresses(segment))
    segment.geocode_at = get_current_time() if is_unresolved else None
    if is_unresolved:
        enqueue_after_commit(geocode_segment, str(segment.id))


@shared_task
def geocode_segment(segment_id: str) -> None:
    segment = db.session.get(Segment, UUID(segment_id))
    if segment is None or segment.geocode_at is None:
        return
    addresses = _get_unresolved_addresses(segment)
    near = create_position(segment.trip.destination_lat, segment.trip.destination_lng)
    user_id = segment.user_id
    # No transaction stays open while the geocoder answers.
    db.session.rollback()

    try:
        start, end = (_find_certain_address(text, near) for text in addresses)
    except GeocoderUnavailableError as error:
        logger.warning("Segment %s was not geocoded: %s", segment_id, error.message)
        return

    revision = increment_revision(user_id)
    segment = db.session.get(Segment, UUID(segment_id))
    if segment is None or _get_unresolved_addresses(segment) != addresses:
        # An edit or a delete came first; an edit has scheduled its own geocoding.
        db.session.rollback()
        return
    segment.geocode_at = None
    if start or end:
        _apply_addresses(segment, start, end)
        segment.revision = revision
    db.session.commit()


def enqueue_due_segments() -> None:
    """Retry the segments whose task was lost or failed with GeocoderUnavailableError."""
    now = get_current_time()
    due_ids = (
        select(Segment.id)
        .where(Segment.geocode_at <= now)
        .order_by(Segment.geocode_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for segment_id in db.session.scalars(
        update(Segment)
        .where(Segment.id.in_(due_ids))
        .values(geocode_at=now + RETRY_INTERVAL)
        .returning(Segment.id)
    ):
        enqueue_after_commit(geocode_segment, str(segment_id))
    db.session.commit()


def _find_certain_address(text: str | None, near: Position | None) -> Address | None:
    return select_certain_match(text, search_addresses(text, near), near) if text else None


def _apply_addresses(segment: Segment, start: Address | None, end: Address | None) -> None:
    """Set the pins and their time zones. The address text and `updated_at` stay the user's."""
    if start:
        segment.lat, segment.lng = start.lat, start.lng
    if end:
        segment.end_lat, segment.end_lng = end.lat, end.lng

    start_zone = (start and start.time_zone) or segment.start_time_zone
    start_at = _replace_time_zone(segment.start_at, segment.start_time_zone, start_zone)
    if segment.end_at and segment.end_time_zone:
        end_address = end if segment.end_address else start
        end_zone = (end_address and end_address.time_zone) or segment.end_time_zone
        end_at = _replace_time_zone(segment.end_at, segment.end_time_zone, end_zone)
        if end_at < start_at:
            return
        segment.end_at, segment.end_time_zone = end_at, end_zone
    segment.start_at, segment.start_time_zone = start_at, start_zone


def _replace_time_zone(instant: datetime, source_zone: str, target_zone: str) -> datetime:
    """Return the instant at which `target_zone` shows the wall time that `source_zone` shows."""
    return (
        instant.astimezone(ZoneInfo(source_zone))
        .replace(tzinfo=ZoneInfo(target_zone))
        .astimezone(UTC)
    )
