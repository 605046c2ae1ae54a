from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import Text

from gatefold.bookings.errors import BookingFailureCode
from gatefold.database import Base


class BookingKind(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    TAXI = "taxi"


class BookingState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Offer(Base):
    """A search result, at the price that a booking of it is charged."""

    __tablename__ = "offers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    offer_ref: Mapped[str]
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    tax_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(index=True)


class Booking(Base):
    """One attempt to pay for an offer. It copies the offer and outlives its trip."""

    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "user_id", "revision"),
        Index(None, "reconcile_at", postgresql_where=text("reconcile_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    idempotency_key: Mapped[UUID]
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="SET NULL"), index=True
    )
    segment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("segments.id", ondelete="SET NULL"), index=True
    )
    offer_id: Mapped[UUID]
    offer_ref: Mapped[str]
    kind: Mapped[BookingKind]
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    traveller_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    state: Mapped[BookingState]
    failure_code: Mapped[BookingFailureCode | None]
    provider_ref: Mapped[str | None]
    # Kept only while the booking is pending, so that the authorization can be repeated.
    payment_token: Mapped[str | None]
    # When the worker next completes a pending booking or reverses a failed or cancelled one.
    reconcile_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
