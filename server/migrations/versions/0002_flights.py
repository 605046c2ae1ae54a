"""Flight tracking and notifications."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002_flights"
down_revision = "0001_core"

TIMESTAMP = sa.DateTime(timezone=True)
ENUMERATION = sa.String(32)


def upgrade() -> None:
    create_flight_tables()
    create_notification_tables()


def downgrade() -> None:
    op.drop_table("device_tokens")
    op.drop_table("notification_settings")
    op.drop_table("notifications")
    op.drop_table("tracked_flights")
    op.drop_table("flight_infos")


def create_flight_tables() -> None:
    op.create_table(
        "flight_infos",
        sa.Column(
            "segment_id",
            sa.Uuid,
            sa.ForeignKey("segments.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("carrier_code", sa.Text, nullable=False),
        sa.Column("flight_number", sa.Text, nullable=False),
        sa.Column("dep_iata", sa.Text, nullable=False),
        sa.Column("arr_iata", sa.Text, nullable=False),
        sa.Column("seat_pref", ENUMERATION, nullable=False),
        sa.Column("meal_pref", sa.Text),
        sa.Column("waitlisted", sa.Boolean, nullable=False),
        sa.Column("checkin_url", sa.Text),
        sa.Column("departure_date", sa.Date, nullable=False),
        sa.Column("dep_city", sa.Text, nullable=False),
        sa.Column("arr_city", sa.Text, nullable=False),
        sa.Column("dep_country_code", sa.Text, nullable=False),
        sa.Column("arr_country_code", sa.Text, nullable=False),
        sa.Column("status", ENUMERATION, nullable=False),
        sa.Column("delay_minutes", sa.Integer, nullable=False),
        sa.Column("terminal", sa.Text),
        sa.Column("gate", sa.Text),
        sa.Column("previous_terminal", sa.Text),
        sa.Column("previous_gate", sa.Text),
        sa.Column("estimated_departure_at", TIMESTAMP),
        sa.Column("estimated_arrival_at", TIMESTAMP),
        sa.Column("status_updated_at", TIMESTAMP),
        sa.Column("observed_at", TIMESTAMP),
        sa.Column("alerted_delay_minutes", sa.Integer, nullable=False),
        sa.Column("alert_count", sa.Integer, nullable=False),
        sa.Column("checkin_reminder_at", TIMESTAMP),
        sa.Index(
            "ix_flight_infos_flight_key",
            "carrier_code",
            "flight_number",
            "departure_date",
            "dep_iata",
        ),
        sa.Index(
            "ix_flight_infos_checkin_reminder_at",
            "checkin_reminder_at",
            postgresql_where=sa.text("checkin_reminder_at IS NOT NULL"),
        ),
    )
    op.create_table(
        "tracked_flights",
        sa.Column("carrier_code", sa.Text, primary_key=True),
        sa.Column("flight_number", sa.Text, primary_key=True),
        sa.Column("departure_date", sa.Date, primary_key=True),
        sa.Column("dep_iata", sa.Text, primary_key=True),
        sa.Column("next_poll_at", TIMESTAMP, nullable=False),
        sa.Index("ix_tracked_flights_next_poll_at", "next_poll_at"),
    )


def create_notification_tables() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column(
            "segment_id", sa.Uuid, sa.ForeignKey("segments.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("kind", ENUMERATION, nullable=False),
        sa.Column("key", sa.Text, nullable=False, unique=True),
        sa.Column("flight", JSONB, nullable=False),
        sa.Column("changes", JSONB, nullable=False),
        sa.Column("sent_at", TIMESTAMP, nullable=False),
        sa.Column("suppressed", sa.Boolean, nullable=False),
        sa.Column("should_display", sa.Boolean, nullable=False),
        sa.Column("read_at", TIMESTAMP),
        sa.Column("acknowledged_at", TIMESTAMP),
        sa.Column("signal_due_at", TIMESTAMP),
        sa.Column("email_due_at", TIMESTAMP),
        sa.Column("email_attempt_count", sa.Integer, nullable=False),
        sa.Index("ix_notifications_user_id_revision", "user_id", "revision"),
        sa.Index("ix_notifications_segment_id", "segment_id"),
        sa.Index(
            "ix_notifications_signal_due_at",
            "signal_due_at",
            postgresql_where=sa.text("signal_due_at IS NOT NULL"),
        ),
        sa.Index(
            "ix_notifications_email_due_at",
            "email_due_at",
            postgresql_where=sa.text("email_due_at IS NOT NULL"),
        ),
    )
    op.create_table(
        "notification_settings",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("is_status_change_enabled", sa.Boolean, nullable=False),
        sa.Column("is_gate_change_enabled", sa.Boolean, nullable=False),
        sa.Column("is_checkin_open_enabled", sa.Boolean, nullable=False),
        sa.Column("is_cancellation_enabled", sa.Boolean, nullable=False),
        sa.Column("is_email_enabled", sa.Boolean, nullable=False),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "session_id",
            sa.Uuid,
            sa.ForeignKey("sessions.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("platform", ENUMERATION, nullable=False),
        sa.Column("updated_at", TIMESTAMP, nullable=False),
        sa.Index("ix_device_tokens_user_id", "user_id"),
    )
