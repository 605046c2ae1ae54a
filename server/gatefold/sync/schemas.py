from datetime import datetime
from uuid import UUID

from pydantic import Field

from gatefold.bookings.schemas import BookingSchema
from gatefold.notifications.schemas import NotificationSchema
from gatefold.schemas import InputSchema, Schema
from gatefold.trips.schemas import SegmentSchema, TripSchema


class SyncQuery(InputSchema):
    cursor: str = Field(
        "", pattern=r"^[0-9]{0,18}$", description="From the previous page; empty for everything."
    )


class SyncPage(Schema):
    """A segment can come on an earlier page than its trip."""

    cursor: str
    has_more: bool
    server_time: datetime
    trips: list[TripSchema] = Field(default_factory=list)
    segments: list[SegmentSchema] = Field(default_factory=list)
    notifications: list[NotificationSchema] = Field(default_factory=list)
    bookings: list[BookingSchema] = Field(default_factory=list)
    deleted_trip_ids: list[UUID] = Field(default_factory=list)
    deleted_segment_ids: list[UUID] = Field(default_factory=list)
