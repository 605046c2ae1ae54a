"""Turns flight events into Notification rows and decides which channels each one takes."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import FlightStatus
from gatefold.notifications.models import Notification, NotificationKind
from gatefold.notifications.schemas import NO_CHANGES, FlightChanges, NotifiedFlight
from gatefold.notifications.settings import is_any_kind_enabled, load_settings_by_user

# How long a device has to acknowledge an alert before it is e-mailed. A check-in reminder is not
# e-mailed: the device shows it from its own schedule, even offline, without acknowledging it.
EMAIL_DELAYS = {
    NotificationKind.CANCELLATION: timedelta(0),
    NotificationKind.GATE_CHANGE: timedelta(minutes=2),
    NotificationKind.STATUS_CHANGE: timedelta(minutes=2),
}


@dataclass(frozen=True)
class Alert:
    """`kinds` lists every kind that `changes` contains, the most important first."""

    flight: FlightInfo
    key: str
    kinds: Sequence[NotificationKind]
    changes: FlightChanges


def create_change_alert(flight: FlightInfo, changes: FlightChanges) -> Alert:
    key = f"change:{flight.segment_id}:{flight.alert_count}"
    return Alert(flight, key, _classify_changes(changes), changes)


def create_checkin_alert(flight: FlightInfo) -> Alert:
    """The app derives the same key for its locally scheduled reminder."""
    key = f"checkin:{flight.segment_id}:{int(flight.segment.start_at.timestamp())}"
    return Alert(flight, key, [NotificationKind.CHECKIN_OPEN], NO_CHANGES)


def _is_suppressed(alert: Alert) -> bool:
    """The waitlist rule. Every channel follows it through `Notification.should_display`."""
    return alert.flight.waitlisted and NotificationKind.CANCELLATION in alert.kinds


def add_notifications(alerts: Sequence[Alert], revisions: Mapping[UUID, int]) -> None:
    """Add one Notification per alert to the transaction that holds the users' `revisions`."""
    if not alerts:
        return
    now = get_current_time()
    settings_by_user = load_settings_by_user({alert.flight.segment.user_id for alert in alerts})
    for alert in alerts:
        user_id = alert.flight.segment.user_id
        kind = alert.kinds[0]
        suppressed = _is_suppressed(alert)
        is_enabled = is_any_kind_enabled(settings_by_user[user_id], alert.kinds)
        should_display = is_enabled and not suppressed
        should_email = should_display and kind in EMAIL_DELAYS
        db.session.add(
            Notification(
                user_id=user_id,
                revision=revisions[user_id],
                segment_id=alert.flight.segment_id,
                kind=kind,
                key=alert.key,
                flight=NotifiedFlight.model_validate(alert.flight).model_dump(mode="json"),
                changes=alert.changes.model_dump(mode="json"),
                sent_at=now,
                suppressed=suppressed,
                should_display=should_display,
                signal_due_at=now,
                email_due_at=now + EMAIL_DELAYS[kind] if should_email else None,
            )
        )


def _classify_changes(changes: FlightChanges) -> list[NotificationKind]:
    if changes.status and changes.status.current is FlightStatus.CANCELLED:
        return [NotificationKind.CANCELLATION]
    kinds = []
    if changes.gate or changes.terminal:
        kinds.append(NotificationKind.GATE_CHANGE)
    if changes.status or changes.delay:
        kinds.append(NotificationKind.STATUS_CHANGE)
    return kinds
