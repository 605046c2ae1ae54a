from datetime import timedelta
from uuid import UUID

from celery import shared_task

from gatefold.bookings import offer_search, reconciliation
from gatefold.worker import enqueue_task

RECONCILIATION_INTERVAL_SECONDS = 5


@shared_task
def enqueue_due_bookings() -> None:
    for booking_id in reconciliation.claim_due_bookings():
        enqueue_task(reconcile_booking, str(booking_id))


@shared_task
def reconcile_booking(booking_id: str) -> None:
    reconciliation.reconcile_booking(UUID(booking_id))


@shared_task
def delete_old_offers() -> None:
    offer_search.delete_old_offers()


BEAT_SCHEDULE = {
    "enqueue-due-bookings": {
        "task": f"{__name__}.enqueue_due_bookings",
        "schedule": RECONCILIATION_INTERVAL_SECONDS,
        "options": {"expires": RECONCILIATION_INTERVAL_SECONDS},
    },
    "delete-old-offers": {"task": f"{__name__}.delete_old_offers", "schedule": timedelta(hours=1)},
}
