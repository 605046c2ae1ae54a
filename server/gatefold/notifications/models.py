from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gatefold.database import Base


class NotificationKind(StrEnum):
    STATUS_CHANGE = "status_change"
    GATE_CHANGE = "gate_change"
    CHECKIN_OPEN = "checkin_open"
    CANCELLATION = "cancellation"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Base):
    """An alert and its delivery state. The table is also the outbox of the delivery task."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_user_id_revision", "user_id", "revision"),
        Index(
            "ix_notifications_signal_due_at",
            "signal_due_at",
            postgresql_where=text("signal_due_at IS NOT NULL"),
        ),
        Index(
            "ix_notifications_email_due_at",
            "email_due_at",
            postgresql_where=text("email_due_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    revision: Mapped[int] = mapped_column(BigInteger)
    segment_id: Mapped[UUID] = mapped_column(
        ForeignKey("segments.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    key: Mapped[str] = mapped_column(unique=True)
    flight: Mapped[dict[str, Any]] = mapped_column(JSONB)
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB)
    sent_at: Mapped[datetime]
    suppressed: Mapped[bool]
    should_display: Mapped[bool]
    read_at: Mapped[datetime | None]

    acknowledged_at: Mapped[datetime | None]
    signal_due_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(default=0)


class NotificationSettings(Base):
    """A user who has no row has everything enabled."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    is_status_change_enabled: Mapped[bool]
    is_gate_change_enabled: Mapped[bool]
    is_checkin_open_enabled: Mapped[bool]
    is_cancellation_enabled: Mapped[bool]
    is_email_enabled: Mapped[bool]


class DeviceToken(Base):
    """The push token of one signed-in device. Deleting the session deletes its token."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    updated_at: Mapped[datetime]
