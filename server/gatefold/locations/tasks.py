from datetime import timedelta

from celery import shared_task

from gatefold.locations.deferred_geocoding import enqueue_due_segments
from gatefold.worker import create_beat_entry


@shared_task
def retry_geocoding() -> None:
    enqueue_due_segments()


BEAT_SCHEDULE = create_beat_entry(retry_geocoding, timedelta(minutes=1))
