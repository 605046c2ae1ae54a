"""Composes an alert's e-mail in the user's language."""

from collections.abc import Iterator
from functools import partial

from babel.dates import format_date

from gatefold.flights.status import DELAY_THRESHOLD_MINUTES, FlightStatus
from gatefold.mail import MailMessage
from gatefold.messages import format_message, resolve_language
from gatefold.notifications.schemas import FlightChanges, NotificationSchema

FEATURE = "notifications"


def compose_alert_email(
    notification: NotificationSchema, recipient: str, locale: str
) -> MailMessage:
    format_text = partial(format_message, FEATURE)
    flight = notification.flight
    language = resolve_language(FEATURE, locale).replace("-", "_")
    flight_values = {
        "flight": f"{flight.carrier_code} {flight.flight_number}",
        "city": flight.arr_city,
        "airport": flight.dep_iata,
        "date": format_date(flight.departure_date, "full", language),
    }
    descriptions = list(_describe_changes(notification.changes))
    main_key, main_values = descriptions[0]
    paragraphs = [
        format_text("introduction", locale, **flight_values),
        "\n".join(format_text(f"{key}.body", locale, **values) for key, values in descriptions),
        format_text("footer", locale),
    ]
    return MailMessage(
        recipient=recipient,
        subject=format_text(f"{main_key}.subject", locale, **flight_values, **main_values),
        body="\n\n".join(paragraphs),
    )


def _describe_changes(changes: FlightChanges) -> Iterator[tuple[str, dict[str, object]]]:
    """Yield a message key and its values for each change, the most important first."""
    for name, assignment in (("gate", changes.gate), ("terminal", changes.terminal)):
        if assignment:
            key = f"{name}_changed" if assignment.previous else f"{name}_assigned"
            yield key, {"previous": assignment.previous, "current": assignment.current}

    # A move to delayed or scheduled is not repeated beside the delay that caused it.
    delay_statuses = (FlightStatus.DELAYED, FlightStatus.SCHEDULED)
    if changes.status and not (changes.delay and changes.status.current in delay_statuses):
        yield f"status_{changes.status.current}", {}

    if changes.delay:
        minutes = changes.delay.current_minutes
        key = "delay" if minutes >= DELAY_THRESHOLD_MINUTES else "delay_cleared"
        yield key, {"minutes": minutes, "time": f"{changes.delay.estimated_departure_at:%H:%M}"}
