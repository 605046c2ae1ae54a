"""Records that a device displayed an alert, or that the user read it.

Unknown ids are ignored, because a segment's deletion removes its notifications at any time.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, update

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.notifications.models import Notification, NotificationKind
from gatefold.sync.revisions import increment_revision


def acknowledge_notifications(user_id: UUID, notification_ids: Collection[UUID]) -> None:
    _stop_delivery(user_id, notification_ids)
    db.session.commit()


def mark_notifications_read(user_id: UUID, notification_ids: Collection[UUID]) -> None:
    revision = increment_revision(user_id)
    _stop_delivery(user_id, notification_ids)
    db.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.id.in_(notification_ids),
            Notification.read_at.is_(None),
        )
        .values(read_at=get_current_time(), revision=revision)
    )
    db.session.commit()


def _stop_delivery(user_id: UUID, notification_ids: Collection[UUID]) -> None:
    """Cancel the pending e-mails, except those for cancellations, which are always sent."""
    is_cancellation = Notification.kind == NotificationKind.CANCELLATION
    db.session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.id.in_(notification_ids),
            Notification.acknowledged_at.is_(None),
        )
        .values(
            acknowledged_at=get_current_time(),
            email_due_at=case((is_cancellation, Notification.email_due_at), else_=None),
        )
    )
