"""Takes a pending booking to paid or failed, and reverses the steps of a failed one.

Every provider call is idempotent for the booking id, so the whole sequence can be repeated after
a timeout or a crash. A booking's state changes only under its user's row lock.
"""

import logging
from datetime import timedelta

from sqlalchemy import update

from gatefold.bookings.booked_segments import add_booked_segments
from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.bookings.models import Booking, BookingState
from gatefold.bookings.payment_gateway import PaymentGateway
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.providers import get_providers
from gatefold.sync.revisions import increment_revision

RETRY_DELAY = timedelta(seconds=5)

logger = logging.getLogger(__name__)


def require_payment_gateway() -> PaymentGateway:
    gateway = get_providers().payment_gateway
    if gateway is None:
        raise ApiError(503, "booking_unavailable", "PAYMENT_GATEWAY_URL is not configured")
    return gateway


def settle_booking(booking: Booking) -> None:
    """Authorize, reserve and capture. A call without an answer leaves `booking` pending."""
    payment_token = booking.payment_token
    if payment_token is None:
        return  # A concurrent attempt has settled the booking.
    try:
        require_payment_gateway().authorize_payment(
            booking.id, payment_token, booking.amount_minor, booking.currency
        )
        provider_ref = get_providers().offer_provider.reserve_offer(
            booking.id, booking.offer_ref, booking.traveller_names
        )
        _complete_booking(booking, provider_ref)
    except BookingRefusedError as refusal:
        db.session.rollback()
        fail_booking(booking, refusal.failure_code)
    except ProviderUnavailableError as error:
        db.session.rollback()
        logger.warning("Booking %s stays pending: %s", booking.id, error)
        _schedule_retry(booking)


def _schedule_retry(booking: Booking) -> None:
    db.session.execute(
        update(Booking)
        .where(Booking.id == booking.id, Booking.state == BookingState.PENDING)
        .values(reconcile_at=get_current_time() + RETRY_DELAY)
    )
    db.session.commit()


def _complete_booking(booking: Booking, provider_ref: str) -> None:
    """Capture the payment, and commit `paid` together with the new segments.

    The user's lock is held across the capture, so the trip cannot be deleted in between.
    """
    lock_booking(booking)
    if booking.state == BookingState.PENDING:
        segment_ids = add_booked_segments(booking, provider_ref)
        require_payment_gateway().capture_payment(booking.id)
        booking.state = BookingState.PAID
        booking.provider_ref = provider_ref
        booking.segment_id = segment_ids[0]
        booking.payment_token = None
        booking.reconcile_at = None
    db.session.commit()


def fail_booking(booking: Booking, failure_code: BookingFailureCode) -> None:
    """Commit the failure first, so that no concurrent attempt captures during the reversal."""
    lock_booking(booking)
    is_pending = booking.state == BookingState.PENDING
    if is_pending:
        booking.state = BookingState.FAILED
        booking.failure_code = failure_code
        booking.payment_token = None
        booking.reconcile_at = get_current_time() + RETRY_DELAY
    db.session.commit()
    if is_pending:
        reverse_booking(booking)


def reverse_booking(booking: Booking) -> None:
    """Void the payment and release the reservation; `reconcile_at` stays set until both succeed."""
    is_reversed = True
    for reverse_step in (
        require_payment_gateway().void_payment,
        get_providers().offer_provider.release_reservation,
    ):
        try:
            reverse_step(booking.id)
        except (ProviderUnavailableError, BookingRefusedError) as error:
            logger.warning("Booking %s is not reversed yet: %s", booking.id, error)
            is_reversed = False
    if is_reversed:
        booking.reconcile_at = None
        db.session.commit()


def lock_booking(booking: Booking) -> None:
    """Take the user's row lock, reload `booking` and give it the new revision."""
    revision = increment_revision(booking.user_id)
    db.session.refresh(booking)
    booking.revision = revision
