"""The change feed. A cursor is the highest revision that a device has received."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row

from gatefold.auth.sessions import AuthenticatedSession
from gatefold.bookings.schemas import BookingSchema
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.notifications.schemas import NotificationSchema
from gatefold.sync import queries
from gatefold.sync.models import RecordType
from gatefold.sync.schemas import SyncPage, SyncQuery
from gatefold.trips.queries import parse_segments, parse_trips

PAGE_SIZE = 500


def get_changes(session: AuthenticatedSession, query: SyncQuery) -> SyncPage:
    """Return the next page of changes. With none, no query follows the session lookup."""
    cursor = int(query.cursor or 0)
    latest_revision = session.user_revision
    if cursor > latest_revision:
        raise ApiError(
            410, "cursor_expired", f"cursor {cursor} is ahead of the server; sync without a cursor"
        )
    if cursor == latest_revision:
        return SyncPage(cursor=str(cursor), has_more=False, server_time=get_current_time())

    page_end = _find_page_end(session.user_id, cursor, latest_revision)
    return _read_page(session.user_id, cursor, page_end, has_more=page_end < latest_revision)


def _find_page_end(user_id: UUID, cursor: int, latest_revision: int) -> int:
    """A page ends on a whole revision, so it can exceed PAGE_SIZE by one transaction's rows."""
    parameters = {"user_id": user_id, "cursor": cursor, "offset": PAGE_SIZE - 1}
    page_end: int | None = db.session.connection().scalar(queries.SELECT_PAGE_END, parameters)
    return min(page_end or latest_revision, latest_revision)


def _read_page(user_id: UUID, cursor: int, page_end: int, *, has_more: bool) -> SyncPage:
    """The statements need no shared snapshot.

    A row that changes meanwhile moves to a revision past `page_end`, and comes with a later page.
    """
    connection = db.session.connection()
    parameters = {"user_id": user_id, "cursor": cursor, "page_end": page_end}

    def select_rows(statement: Executable) -> Sequence[Row[Any]]:
        return connection.execute(statement, parameters).all()

    notifications = select_rows(queries.SELECT_PAGE_NOTIFICATIONS)
    bookings = select_rows(queries.SELECT_PAGE_BOOKINGS)
    tombstones = select_rows(queries.SELECT_PAGE_TOMBSTONES)
    return SyncPage(
        cursor=str(page_end),
        has_more=has_more,
        trips=parse_trips(select_rows(queries.SELECT_PAGE_TRIPS)),
        segments=parse_segments(select_rows(queries.SELECT_PAGE_SEGMENTS)),
        notifications=[NotificationSchema.model_validate(row._asdict()) for row in notifications],
        bookings=[BookingSchema.model_validate(row._asdict()) for row in bookings],
        deleted_trip_ids=_get_deleted_ids(tombstones, RecordType.TRIP),
        deleted_segment_ids=_get_deleted_ids(tombstones, RecordType.SEGMENT),
        server_time=get_current_time(),
    )


def _get_deleted_ids(tombstones: Sequence[Row[Any]], record_type: RecordType) -> list[UUID]:
    return [row.record_id for row in tombstones if row.record_type is record_type]
