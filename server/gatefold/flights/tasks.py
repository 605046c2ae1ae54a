from celery import shared_task

from gatefold.flights.checkin_reminders import create_due_reminders
from gatefold.flights.polling import poll_due_flights
from gatefold.providers import get_providers

SCAN_INTERVAL_SECONDS = 15


@shared_task
def poll_flights() -> None:
    feed = get_providers().flight_feed
    if feed is not None:
        poll_due_flights(feed)


@shared_task
def create_checkin_reminders() -> None:
    create_due_reminders()


# A scan expires when the next one is due, so a stopped worker does not return to a backlog.
BEAT_SCHEDULE = {
    task.name: {
        "task": task.name,
        "schedule": SCAN_INTERVAL_SECONDS,
        "options": {"expires": SCAN_INTERVAL_SECONDS},
    }
    for task in (poll_flights, create_checkin_reminders)
}
