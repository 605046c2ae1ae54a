"""Finishes bookings whose request ended before their outcome was known."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update

from gatefold.bookings.errors import BookingFailureCode
from gatefold.bookings.models import Booking, BookingState
from gatefold.bookings.settlement import fail_booking, reverse_booking, settle_booking
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError

# Longer than the provider timeouts of one attempt, after which it is presumed to have crashed.
ATTEMPT_LEASE = timedelta(seconds=90)
CONFIRMATION_TIMEOUT = timedelta(minutes=15)
CLAIM_BATCH_SIZE = 100


def claim_due_bookings() -> list[UUID]:
    """Lease the bookings whose `reconcile_at` has passed, and return their ids."""
    now = get_current_time()
    due_ids = (
        select(Booking.id)
        .where(Booking.reconcile_at <= now)
        .order_by(Booking.reconcile_at)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    booking_ids = list(
        db.session.scalars(
            update(Booking)
            .where(Booking.id.in_(due_ids))
            .values(reconcile_at=now + ATTEMPT_LEASE)
            .returning(Booking.id)
        )
    )
    db.session.commit()
    return booking_ids


def reconcile_booking(booking_id: UUID) -> None:
    booking = db.session.get(Booking, booking_id)
    if booking is None or booking.state == BookingState.PAID:
        return
    if booking.state != BookingState.PENDING:
        reverse_booking(booking)
    elif get_current_time() - booking.created_at >= CONFIRMATION_TIMEOUT:
        fail_booking(booking, BookingFailureCode.CONFIRMATION_TIMEOUT)
    else:
        settle_booking(booking)


def reject_unsettled_bookings(user_id: UUID) -> None:
    """Raise 409 if deleting the user's bookings would lose a payment that is still in progress."""
    is_unsettled = exists().where(Booking.user_id == user_id, Booking.reconcile_at.is_not(None))
    if db.session.scalar(select(is_unsettled)):
        raise ApiError(409, "booking_unsettled", "A payment or refund is still in progress")
