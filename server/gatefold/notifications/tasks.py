from celery import shared_task

from gatefold.notifications.delivery import repeat_unacknowledged_signals, send_due_emails

SCAN_INTERVAL_SECONDS = 5


@shared_task
def deliver_notifications() -> None:
    repeat_unacknowledged_signals()
    send_due_emails()


BEAT_SCHEDULE = {
    deliver_notifications.name: {
        "task": deliver_notifications.name,
        "schedule": SCAN_INTERVAL_SECONDS,
        "options": {"expires": SCAN_INTERVAL_SECONDS},
    }
}
