"""The statements of the change feed, built once.

Each takes `user_id` and `cursor`; those that read a page also take `page_end`, a revision.
"""

from sqlalchemy import ColumnElement, and_, bindparam, select, union_all

from gatefold.bookings.models import Booking
from gatefold.notifications.models import Notification
from gatefold.sync.models import Tombstone
from gatefold.trips.models import Segment, Trip
from gatefold.trips.queries import SELECT_SEGMENTS, SELECT_TRIPS

SyncedModel = type[Trip | Segment | Notification | Booking | Tombstone]
SYNCED_MODELS: tuple[SyncedModel, ...] = (Trip, Segment, Notification, Booking, Tombstone)


def _is_after_cursor(model: SyncedModel) -> ColumnElement[bool]:
    columns = model.__table__.c
    return and_(columns.user_id == bindparam("user_id"), columns.revision > bindparam("cursor"))


def _is_in_page(model: SyncedModel) -> ColumnElement[bool]:
    return and_(_is_after_cursor(model), model.__table__.c.revision <= bindparam("page_end"))


# The revision of the change at `offset` after the cursor, across all synced tables.
SELECT_PAGE_END = (
    union_all(*(select(model.revision).where(_is_after_cursor(model)) for model in SYNCED_MODELS))
    .order_by("revision")
    .offset(bindparam("offset"))
    .limit(1)
)

SELECT_PAGE_TRIPS = SELECT_TRIPS.where(_is_in_page(Trip))
SELECT_PAGE_SEGMENTS = SELECT_SEGMENTS.where(_is_in_page(Segment))
SELECT_PAGE_NOTIFICATIONS = (
    select(Notification.__table__).where(_is_in_page(Notification)).order_by(Notification.revision)
)
SELECT_PAGE_BOOKINGS = select(Booking.__table__).where(_is_in_page(Booking))
SELECT_PAGE_TOMBSTONES = select(Tombstone.__table__).where(_is_in_page(Tombstone))
