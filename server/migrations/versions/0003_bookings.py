"""Offers and bookings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003_bookings"
down_revision = "0002_flights"


def upgrade() -> None:
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("offer_ref", sa.Text, nullable=False),
        sa.Column("amount_minor", sa.BigInteger, nullable=False),
        sa.Column("tax_minor", sa.BigInteger, nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("details", JSONB, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("idempotency_key", sa.Uuid, nullable=False),
        sa.Column("trip_id", sa.Uuid, sa.ForeignKey("trips.id", ondelete="SET NULL"), index=True),
        sa.Column(
            "segment_id", sa.Uuid, sa.ForeignKey("segments.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("offer_id", sa.Uuid, nullable=False),
        sa.Column("offer_ref", sa.Text, nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("details", JSONB, nullable=False),
        sa.Column("traveller_names", ARRAY(sa.Text), nullable=False),
        sa.Column("amount_minor", sa.BigInteger, nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("failure_code", sa.String(32)),
        sa.Column("provider_ref", sa.Text),
        sa.Column("payment_token", sa.Text),
        sa.Column("reconcile_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index("ix_bookings_user_id_revision", "bookings", ["user_id", "revision"])
    op.create_index(
        "ix_bookings_reconcile_at",
        "bookings",
        ["reconcile_at"],
        postgresql_where=sa.text("reconcile_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("bookings")
    op.drop_table("offers")
