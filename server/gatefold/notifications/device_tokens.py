"""Keeps one push token per session."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from gatefold.auth.models import UserSession
from gatefold.auth.sessions import AuthenticatedSession
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.notifications.models import DeviceToken
from gatefold.notifications.schemas import DeviceTokenInput


def save_device_token(session: AuthenticatedSession, token_input: DeviceTokenInput) -> None:
    """Replace the session's token. A token that another session held moves to this one."""
    # The lock serializes two registrations of one session, which would both insert otherwise.
    db.session.execute(select(UserSession.id).filter_by(id=session.id).with_for_update())
    db.session.execute(delete(DeviceToken).filter_by(session_id=session.id))
    values = {
        "user_id": session.user_id,
        "session_id": session.id,
        "platform": token_input.platform,
        "updated_at": get_current_time(),
    }
    db.session.execute(
        insert(DeviceToken)
        .values(token=token_input.token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )
    db.session.commit()


def remove_device_token(session_id: UUID) -> None:
    db.session.execute(delete(DeviceToken).filter_by(session_id=session_id))
    db.session.commit()
