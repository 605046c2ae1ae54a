"""Creates the check-in reminder 24 hours before departure. It needs no feed."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.notifications.alerts import add_notifications, create_checkin_alert
from gatefold.notifications.models import Notification
from gatefold.sync.revisions import increment_revisions
from gatefold.trips.models import Segment

CHECKIN_LEAD_TIME = timedelta(hours=24)
USERS_PER_TRANSACTION = 100


def create_due_reminders() -> None:
    now = get_current_time()
    due_flights = (
        select(FlightInfo)
        .join(FlightInfo.segment)
        .options(contains_eager(FlightInfo.segment))
        .where(FlightInfo.checkin_reminder_at <= now)
    )
    due_user_ids = due_flights.with_only_columns(Segment.user_id).limit(USERS_PER_TRANSACTION)
    while user_ids := set(db.session.scalars(due_user_ids)):
        revisions = increment_revisions(user_ids)
        flights = db.session.scalars(due_flights.where(Segment.user_id.in_(revisions))).all()
        alerts = [
            create_checkin_alert(flight)
            for flight in flights
            if flight.status.is_before_departure and flight.segment.start_at > now
        ]
        # Every edit of the segment schedules the reminder again; its key prevents a repeat.
        existing_keys = set(
            db.session.scalars(
                select(Notification.key).where(Notification.key.in_(alert.key for alert in alerts))
            )
        )
        add_notifications([alert for alert in alerts if alert.key not in existing_keys], revisions)
        for flight in flights:
            flight.checkin_reminder_at = None
        db.session.commit()
