"""The change feed. A cursor is the highest revision that a device has received."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, bindparam, select, union_all

from gatefold.auth.sessions import AuthenticatedSession
from gatefold.bookings.models import Booking
from gatefold.bookings.schemas import BookingSchema
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.notifications.models import Notification
from gatefold.notifications.schemas import NotificationSchema
from gatefold.sync.models import RecordType, Tombstone
from gatefold.sync.schemas import SyncPage, SyncQuery
from gatefold.trips.models import Segment, Trip
from gatefold.trips.queries import select_segments, select_trips

PAGE_SIZE = 500

SyncedModel = type[Trip | Segment | Notification | Booking | Tombstone]
SYNCED_MODELS: tuple[SyncedModel, ...] = (Trip, Segment, Notification, Booking, Tombstone)

# The revision of the change at `offset` after the cursor, across all synced tables.
SELECT_PAGE_END = (
    union_all(
        *(
            select(model.revision).where(
                model.user_id == bindparam("user_id"), model.revision > bindparam("cursor")
            )
            for model in SYNCED_MODELS
        )
    )
    .order_by("revision")
    .offset(bindparam("offset"))
    .limit(1)
)


@dataclass(frozen=True)
class RevisionRange:
    """One user's revisions from `start`, exclusive, to `end`, inclusive."""

    user_id: UUID
    start: int
    end: int

    def build_condition(self, model: SyncedModel) -> ColumnElement[bool]:
        return and_(model.user_id == self.user_id, model.revision.between(self.start + 1, self.end))


def get_changes(session: AuthenticatedSession, query: SyncQuery) -> SyncPage:
    """Return the next page of changes. With none, no query follows the session lookup.

    A row that changes while the page is read moves to a revision past the page's end, so the
    statements need no shared snapshot: the row comes with a later page.
    """
    cursor = int(query.cursor or 0)
    latest_revision = session.user_revision
    if cursor > latest_revision:
        raise ApiError(
            410, "cursor_expired", f"cursor {cursor} is ahead of the server; sync without a cursor"
        )
    if cursor == latest_revision:
        return SyncPage(cursor=str(cursor), has_more=False, server_time=get_current_time())

    revisions = _find_page_range(session.user_id, cursor, latest_revision)
    tombstones = _select_rows(Tombstone, revisions)
    return SyncPage(
        cursor=str(revisions.end),
        has_more=revisions.end < latest_revision,
        trips=select_trips(revisions.build_condition(Trip)),
        segments=select_segments(revisions.build_condition(Segment)),
        notifications=[
            NotificationSchema.model_validate(row._asdict())
            for row in _select_rows(Notification, revisions)
        ],
        bookings=[
            BookingSchema.model_validate(row._asdict()) for row in _select_rows(Booking, revisions)
        ],
        deleted_trip_ids=_get_deleted_ids(tombstones, RecordType.TRIP),
        deleted_segment_ids=_get_deleted_ids(tombstones, RecordType.SEGMENT),
        server_time=get_current_time(),
    )


def _find_page_range(user_id: UUID, cursor: int, latest_revision: int) -> RevisionRange:
    """A page ends on a whole revision, so it can exceed PAGE_SIZE by one transaction's rows."""
    parameters = {"user_id": user_id, "cursor": cursor, "offset": PAGE_SIZE - 1}
    page_end = db.session.connection().scalar(SELECT_PAGE_END, parameters)
    return RevisionRange(user_id, cursor, min(page_end or latest_revision, latest_revision))


def _select_rows(model: SyncedModel, revisions: RevisionRange) -> Sequence[Row[Any]]:
    statement = select(model.__table__).where(revisions.build_condition(model))
    return db.session.connection().execute(statement.order_by(model.revision)).all()


def _get_deleted_ids(tombstones: Sequence[Row[Any]], record_type: RecordType) -> list[UUID]:
    return [row.record_id for row in tombstones if row.record_type is record_type]
