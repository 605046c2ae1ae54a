"""Unlinks bookings from a record that is being deleted, so that the change reaches devices."""

from uuid import UUID

from sqlalchemy import update

from gatefold.bookings.models import Booking
from gatefold.database import db


def detach_trip(trip_id: UUID, revision: int) -> None:
    db.session.execute(
        update(Booking)
        .where(Booking.trip_id == trip_id)
        .values(trip_id=None, segment_id=None, revision=revision)
    )


def detach_segment(segment_id: UUID, revision: int) -> None:
    db.session.execute(
        update(Booking)
        .where(Booking.segment_id == segment_id)
        .values(segment_id=None, revision=revision)
    )
