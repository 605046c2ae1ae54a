"""Finds, adds, updates and deletes users."""

from uuid import UUID

from sqlalchemy import delete, select

from gatefold.auth.models import User
from gatefold.auth.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    UserSchema,
    UserUpdate,
)
from gatefold.bookings.reconciliation import reject_unsettled_bookings
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.messages import DEFAULT_LANGUAGE
from gatefold.sync.revisions import increment_revision
from gatefold.sync.socket import disconnect_sockets


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def add_user(email: str, locale: str | None) -> User:
    user = User(
        email=email,
        display_name=email.rpartition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
        locale=locale or DEFAULT_LANGUAGE,
        created_at=get_current_time(),
    )
    db.session.add(user)
    db.session.flush()
    return user


def update_user(user: User, changes: UserUpdate) -> UserSchema:
    user.display_name = changes.display_name or user.display_name
    user.locale = changes.locale or user.locale
    updated_user = UserSchema.model_validate(user)
    db.session.commit()
    return updated_user


def delete_user(user_id: UUID) -> None:
    """Foreign keys cascade to the user's sessions, itinerary, alerts and bookings."""
    increment_revision(user_id)
    reject_unsettled_bookings(user_id)
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
    disconnect_sockets(user_id)
