from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from gatefold.auth.codes import RATE_LIMIT_WINDOW
from gatefold.auth.models import SignInCode, UserSession
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.worker import create_beat_entry


@shared_task
def purge_expired_credentials() -> None:
    """Delete expired sessions, and the codes that the rate limits no longer count."""
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.created_at <= now - RATE_LIMIT_WINDOW))
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    db.session.commit()


BEAT_SCHEDULE = create_beat_entry(purge_expired_credentials, timedelta(minutes=30))
