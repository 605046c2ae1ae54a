from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from gatefold.flights.flight_key import FlightKey
from gatefold.flights.status import FlightStatus
from gatefold.notifications.models import DevicePlatform, NotificationKind
from gatefold.schemas import InputSchema, Schema

MAX_IDS_PER_REQUEST = 1000


class StatusChange(Schema):
    previous: FlightStatus
    current: FlightStatus


class AssignmentChange(Schema):
    """A gate or a terminal. `previous` is null on the first assignment."""

    previous: str | None
    current: str


class DelayChange(Schema):
    """`previous_minutes` is the delay of the last alert; under 15 minutes a delay has cleared."""

    previous_minutes: int
    current_minutes: int
    estimated_departure_at: AwareDatetime


class FlightChanges(Schema):
    """What one poll changed. A field is null if it did not change."""

    status: StatusChange | None
    gate: AssignmentChange | None
    terminal: AssignmentChange | None
    delay: DelayChange | None


NO_CHANGES = FlightChanges(status=None, gate=None, terminal=None, delay=None)


class NotifiedFlight(Schema):
    """The flight as it was when the alert was created; the user may edit the segment later."""

    carrier_code: str
    flight_number: str
    departure_date: date
    dep_iata: str
    arr_city: str

    @property
    def key(self) -> FlightKey:
        return FlightKey(self.carrier_code, self.flight_number, self.departure_date, self.dep_iata)


class NotificationSchema(Schema):
    id: UUID
    segment_id: UUID
    kind: NotificationKind
    key: str = Field(description="Unique per alert. A device displays each key once.")
    flight: NotifiedFlight
    changes: FlightChanges
    sent_at: AwareDatetime
    suppressed: bool = Field(description="True for the cancellation of a waitlisted flight.")
    should_display: bool = Field(
        description="False if suppressed or disabled in the settings: no alert, no unread mark."
    )
    read_at: AwareDatetime | None


class NotificationIds(InputSchema):
    ids: Annotated[list[UUID], Field(max_length=MAX_IDS_PER_REQUEST)]


class NotificationSettingsSchema(Schema):
    is_status_change_enabled: bool
    is_gate_change_enabled: bool
    is_checkin_open_enabled: bool
    is_cancellation_enabled: bool
    is_email_enabled: bool


class DeviceTokenInput(InputSchema):
    token: Annotated[str, Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")]
    platform: DevicePlatform
