"""Delivers committed notifications. All state is in their rows, so any worker can resume."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from gatefold.auth.models import User
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import FlightStatus
from gatefold.mail import MailDeliveryError, MailMessage
from gatefold.notifications.email_text import compose_alert_email
from gatefold.notifications.models import Notification, NotificationKind
from gatefold.notifications.schemas import NotificationSchema, NotifiedFlight
from gatefold.notifications.settings import load_settings
from gatefold.providers import get_providers
from gatefold.sync.socket import signal_change

FIRST_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_EMAIL_ATTEMPTS = 30  # about 24 hours

logger = logging.getLogger(__name__)


def repeat_unacknowledged_signals() -> None:
    """Signal each new notification once more, in case its worker died right after the commit."""
    due_ids = (
        select(Notification.id)
        .where(Notification.signal_due_at <= get_current_time())
        .with_for_update(skip_locked=True)
    )
    rows = db.session.execute(
        update(Notification)
        .where(Notification.id.in_(due_ids))
        .values(signal_due_at=None)
        .returning(Notification.user_id, Notification.acknowledged_at)
    )
    # Signals precede the commit, so an interruption here repeats them instead of losing them.
    for user_id in {row.user_id for row in rows if row.acknowledged_at is None}:
        signal_change(user_id)
    db.session.commit()


def send_due_emails() -> None:
    """Send until no e-mail is due, or until one fails; the next scan continues from there."""
    while notification := _lock_next_due_notification():
        notification_id = notification.id
        message = _create_message(notification)
        _schedule_retry(notification)
        db.session.commit()
        try:
            if message:
                get_providers().mailer.send(message)
        except MailDeliveryError as error:
            logger.warning("E-mail for notification %s failed: %s", notification_id, error)
            return
        _cancel_retry(notification_id)
        db.session.commit()


def _lock_next_due_notification() -> Notification | None:
    return db.session.scalar(
        select(Notification)
        .where(Notification.email_due_at <= get_current_time())
        .order_by(Notification.email_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def _create_message(notification: Notification) -> MailMessage | None:
    """Return None if the alert is superseded or the user has turned e-mail off."""
    if _is_superseded(notification) or not load_settings(notification.user_id).is_email_enabled:
        return None
    user = db.session.get_one(User, notification.user_id)
    return compose_alert_email(
        NotificationSchema.model_validate(notification), user.email, user.locale
    )


def _is_superseded(notification: Notification) -> bool:
    """A delay or gate e-mail misleads once its flight is cancelled or the user has replaced it."""
    if notification.kind is NotificationKind.CANCELLATION:
        return False
    flight = db.session.get_one(FlightInfo, notification.segment_id)
    notified_key = NotifiedFlight.model_validate(notification.flight).key
    return flight.status is FlightStatus.CANCELLED or flight.key != notified_key


def _schedule_retry(notification: Notification) -> None:
    """Called before the attempt, so that the retry also covers a worker that dies during it."""
    retry_delay = min(FIRST_RETRY_DELAY * 2**notification.email_attempt_count, MAX_RETRY_DELAY)
    notification.email_attempt_count += 1
    is_last_attempt = notification.email_attempt_count >= MAX_EMAIL_ATTEMPTS
    notification.email_due_at = None if is_last_attempt else get_current_time() + retry_delay


def _cancel_retry(notification_id: UUID) -> None:
    db.session.execute(update(Notification).filter_by(id=notification_id).values(email_due_at=None))
