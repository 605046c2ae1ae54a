from datetime import timedelta

from celery import shared_task

from gatefold.notifications.delivery import repeat_unacknowledged_signals, send_due_emails
from gatefold.worker import create_beat_entry


@shared_task
def deliver_notifications() -> None:
    repeat_unacknowledged_signals()
    send_due_emails()


BEAT_SCHEDULE = create_beat_entry(deliver_notifications, timedelta(seconds=5))
