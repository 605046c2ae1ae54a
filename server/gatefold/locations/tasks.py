from celery import shared_task

from gatefold.locations.geocoding import enqueue_due_segments

SCAN_INTERVAL_SECONDS = 60


@shared_task(name="locations.retry_geocoding")
def retry_geocoding() -> None:
    enqueue_due_segments()


BEAT_SCHEDULE = {
    "retry-geocoding": {"task": "locations.retry_geocoding", "schedule": SCAN_INTERVAL_SECONDS},
}
