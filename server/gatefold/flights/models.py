from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatefold.database import Base
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.status import FlightStatus

if TYPE_CHECKING:
    from gatefold.trips.models import Segment


class SeatPreference(StrEnum):
    WINDOW = "window"
    AISLE = "aisle"
    NONE = "none"


class FlightInfo(Base):
    """The flight of one segment. Every write happens under the owning user's row lock."""

    __tablename__ = "flight_infos"
    __table_args__ = (
        Index(
            "ix_flight_infos_flight_key",
            "carrier_code",
            "flight_number",
            "departure_date",
            "dep_iata",
        ),
        Index(
            "ix_flight_infos_checkin_reminder_at",
            "checkin_reminder_at",
            postgresql_where=text("checkin_reminder_at IS NOT NULL"),
        ),
    )

    segment_id: Mapped[UUID] = mapped_column(
        ForeignKey("segments.id", ondelete="CASCADE"), primary_key=True
    )
    segment: Mapped["Segment"] = relationship(back_populates="flight")

    # Entered by the user.
    carrier_code: Mapped[str]
    flight_number: Mapped[str]
    dep_iata: Mapped[str]
    arr_iata: Mapped[str]
    seat_pref: Mapped[SeatPreference]
    meal_pref: Mapped[str | None]
    waitlisted: Mapped[bool]
    checkin_url: Mapped[str | None]

    # Derived from the airports and the segment's times.
    departure_date: Mapped[date]
    dep_city: Mapped[str]
    arr_city: Mapped[str]
    dep_country_code: Mapped[str]
    arr_country_code: Mapped[str]

    # Reported by the feed.
    status: Mapped[FlightStatus] = mapped_column(default=FlightStatus.SCHEDULED)
    delay_minutes: Mapped[int] = mapped_column(default=0)
    terminal: Mapped[str | None]
    gate: Mapped[str | None]
    previous_terminal: Mapped[str | None]
    previous_gate: Mapped[str | None]
    estimated_departure_at: Mapped[datetime | None]
    estimated_arrival_at: Mapped[datetime | None]
    status_updated_at: Mapped[datetime | None]

    # Alert state.
    observed_at: Mapped[datetime | None]
    alerted_delay_minutes: Mapped[int] = mapped_column(default=0)
    alert_count: Mapped[int] = mapped_column(default=0)
    checkin_reminder_at: Mapped[datetime | None]

    @property
    def key(self) -> FlightKey:
        return FlightKey(self.carrier_code, self.flight_number, self.departure_date, self.dep_iata)


class TrackedFlight(Base):
    """One entry of the poll queue, shared by every FlightInfo with the same FlightKey."""

    __tablename__ = "tracked_flights"

    carrier_code: Mapped[str] = mapped_column(primary_key=True)
    flight_number: Mapped[str] = mapped_column(primary_key=True)
    departure_date: Mapped[date] = mapped_column(primary_key=True)
    dep_iata: Mapped[str] = mapped_column(primary_key=True)
    next_poll_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def key(self) -> FlightKey:
        return FlightKey(self.carrier_code, self.flight_number, self.departure_date, self.dep_iata)
