from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gatefold.database import Base

if TYPE_CHECKING:
    from gatefold.flights.models import FlightInfo


class TripCover(StrEnum):
    ALPINE = "alpine"
    ANDES = "andes"
    COAST = "coast"
    DESERT = "desert"
    EAST_ASIA = "east-asia"
    MEDITERRANEAN = "mediterranean"
    METROPOLIS = "metropolis"
    NORDIC = "nordic"
    OLD_TOWN = "old-town"
    SAVANNA = "savanna"
    SOUTH_ASIA = "south-asia"
    TROPICAL = "tropical"


class SegmentType(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    CAR = "car"
    TAXI = "taxi"


class Trip(Base):
    __tablename__ = "trips"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    title: Mapped[str]
    destination_city: Mapped[str]
    destination_lat: Mapped[float | None]
    destination_lng: Mapped[float | None]
    destination_country_code: Mapped[str | None]
    destination_time_zone: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    cover: Mapped[TripCover | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class Segment(Base):
    __tablename__ = "segments"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    trip_id: Mapped[UUID] = mapped_column(ForeignKey("trips.id", ondelete="CASCADE"), index=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    type: Mapped[SegmentType]
    title: Mapped[str]
    start_at: Mapped[datetime]
    start_time_zone: Mapped[str]
    end_at: Mapped[datetime | None]
    end_time_zone: Mapped[str | None]
    address: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_pin_manual: Mapped[bool] = mapped_column(default=False)
    end_address: Mapped[str | None]
    end_lat: Mapped[float | None]
    end_lng: Mapped[float | None]
    is_end_pin_manual: Mapped[bool] = mapped_column(default=False)
    booking_ref: Mapped[str | None]
    notes: Mapped[str | None]
    geocode_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]

    trip: Mapped[Trip] = relationship()
    flight: Mapped["FlightInfo | None"] = relationship(
        back_populates="segment", cascade="all, delete-orphan", passive_deletes=True
    )
