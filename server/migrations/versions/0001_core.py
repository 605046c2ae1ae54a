"""Create accounts, trips, segments and tombstones."""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0001_core"
down_revision = None


def build_user_id_column() -> sa.Column[Any]:
    return sa.Column(
        "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
    )


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("locale", sa.Text, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_sessions_user_id", "user_id"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("email_hash", sa.Text, nullable=False),
        sa.Column("client_hash", sa.Text, nullable=False),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("failed_attempt_count", sa.Integer, nullable=False),
        sa.Column("is_consumed", sa.Boolean, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_sign_in_codes_email_hash_id", "email_hash", "id"),
        sa.Index("ix_sign_in_codes_client_hash_created_at", "client_hash", "created_at"),
    )
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("destination_city", sa.Text, nullable=False),
        sa.Column("destination_lat", sa.Double),
        sa.Column("destination_lng", sa.Double),
        sa.Column("destination_country_code", sa.Text),
        sa.Column("destination_time_zone", sa.Text),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date, nullable=False),
        sa.Column("cover", sa.String(32)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_trips_user_id_revision", "user_id", "revision"),
    )
    op.create_table(
        "segments",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_user_id_column(),
        sa.Column(
            "trip_id", sa.Uuid, sa.ForeignKey("trips.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_time_zone", sa.Text, nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True)),
        sa.Column("end_time_zone", sa.Text),
        sa.Column("address", sa.Text),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("is_pin_manual", sa.Boolean, nullable=False),
        sa.Column("end_address", sa.Text),
        sa.Column("end_lat", sa.Double),
        sa.Column("end_lng", sa.Double),
        sa.Column("is_end_pin_manual", sa.Boolean, nullable=False),
        sa.Column("booking_ref", sa.Text),
        sa.Column("notes", sa.Text),
        sa.Column("geocode_at", sa.DateTime(timezone=True)),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index("ix_segments_geocode_at", "geocode_at"),
        sa.Index("ix_segments_trip_id", "trip_id"),
        sa.Index("ix_segments_user_id_revision", "user_id", "revision"),
    )
    op.create_table(
        "tombstones",
        build_user_id_column(),
        sa.Column("record_type", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.PrimaryKeyConstraint("user_id", "record_type", "record_id"),
        sa.Index("ix_tombstones_user_id_revision", "user_id", "revision"),
    )


def downgrade() -> None:
    for table_name in ("tombstones", "segments", "trips", "sign_in_codes", "sessions", "users"):
        op.drop_table(table_name)
