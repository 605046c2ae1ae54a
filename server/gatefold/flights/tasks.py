from datetime import timedelta

from celery import shared_task

from gatefold.flights.checkin_reminders import create_due_reminders
from gatefold.flights.polling import poll_due_flights
from gatefold.providers import get_providers
from gatefold.worker import create_beat_entry


@shared_task
def poll_flights() -> None:
    feed = get_providers().flight_feed
    if feed is not None:
        poll_due_flights(feed)


@shared_task
def create_checkin_reminders() -> None:
    create_due_reminders()


BEAT_SCHEDULE = {
    **create_beat_entry(poll_flights, timedelta(seconds=15)),
    **create_beat_entry(create_checkin_reminders, timedelta(seconds=15)),
}
