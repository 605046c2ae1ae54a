from datetime import timedelta
from uuid import UUID

from celery import shared_task

from gatefold.bookings import offer_storage, reconciliation
from gatefold.worker import create_beat_entry, enqueue_task


@shared_task
def enqueue_due_bookings() -> None:
    for booking_id in reconciliation.claim_due_bookings():
        enqueue_task(reconcile_booking, str(booking_id))


@shared_task
def reconcile_booking(booking_id: str) -> None:
    reconciliation.reconcile_booking(UUID(booking_id))


@shared_task
def delete_old_offers() -> None:
    offer_storage.delete_old_offers()


BEAT_SCHEDULE = {
    **create_beat_entry(enqueue_due_bookings, timedelta(seconds=5)),
    **create_beat_entry(delete_old_offers, timedelta(hours=1)),
}
