import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.bookings.models import Booking, BookingKind, BookingState, Offer
from gatefold.bookings.offer_details import FlightDetails, offer_details_adapter
from gatefold.bookings.reconciliation import ATTEMPT_LEASE
from gatefold.bookings.schemas import BookingInput
from gatefold.bookings.settlement import (
    fail_booking,
    lock_booking,
    require_payment_gateway,
    settle_booking,
)
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError, FieldError, NotFoundError
from gatefold.providers import get_providers
from gatefold.sync.revisions import increment_revision
from gatefold.trips.models import Trip

logger = logging.getLogger(__name__)


def list_bookings(user_id: UUID) -> Sequence[Booking]:
    statement = select(Booking).where(Booking.user_id == user_id)
    return db.session.scalars(statement.order_by(Booking.created_at.desc(), Booking.id)).all()


def get_booking(user_id: UUID, booking_id: UUID) -> Booking:
    booking = db.session.get(Booking, booking_id)
    if booking is None or booking.user_id != user_id:
        raise NotFoundError("booking", booking_id)
    return booking


def book_offer(user_id: UUID, booking_input: BookingInput) -> Booking:
    """Pay for an offer. A repeated idempotency key returns the first booking as it now stands."""
    revision = increment_revision(user_id)
    if repeated_booking := _find_repeated_booking(user_id, booking_input):
        db.session.rollback()
        return repeated_booking

    require_payment_gateway()
    # The booking commits before any provider call, so that the worker can finish it after a crash.
    booking = _create_pending_booking(user_id, booking_input, revision)
    db.session.add(booking)
    db.session.commit()

    try:
        get_providers().offer_provider.check_offer(booking.offer_ref)
    except BookingRefusedError as refusal:
        fail_booking(booking, refusal.failure_code)
    except ProviderUnavailableError as error:
        logger.warning("The offer of booking %s was not checked: %s", booking.id, error)
        fail_booking(booking, BookingFailureCode.PROVIDER_UNAVAILABLE)
    else:
        settle_booking(booking)
    return booking


def cancel_booking(booking_id: UUID) -> None:
    """Record the provider's cancellation of a paid booking; the worker then refunds it."""
    booking = db.session.get(Booking, booking_id)
    if booking is None:
        raise NotFoundError("booking", booking_id)
    lock_booking(booking)
    if booking.state == BookingState.PAID:
        booking.state = BookingState.CANCELLED
        booking.reconcile_at = get_current_time()
    elif booking.state != BookingState.CANCELLED:
        raise ApiError(409, "booking_not_paid", f"Booking {booking_id} is {booking.state}")
    db.session.commit()


def _find_repeated_booking(user_id: UUID, booking_input: BookingInput) -> Booking | None:
    key = booking_input.idempotency_key
    booking = db.session.scalar(
        select(Booking).where(Booking.user_id == user_id, Booking.idempotency_key == key)
    )
    if booking and booking.offer_id != booking_input.offer_id:
        message = f"idempotencyKey {key} was used for another offerId"
        raise ApiError(409, "idempotency_key_reused", message)
    return booking


def _reject_duplicate_booking(offer: Offer) -> None:
    """Raise 409 if the user has already booked the offer's details, under any idempotency key."""
    is_duplicate = exists().where(
        Booking.user_id == offer.user_id,
        Booking.state.in_([BookingState.PENDING, BookingState.PAID]),
        Booking.details == offer.details,
    )
    if db.session.scalar(select(is_duplicate)):
        message = f"A pending or paid booking has the details of offer {offer.id}"
        raise ApiError(409, "duplicate_booking", message)


def _create_pending_booking(user_id: UUID, booking_input: BookingInput, revision: int) -> Booking:
    offer = db.session.get(Offer, booking_input.offer_id)
    if offer is None or offer.user_id != user_id:
        raise ApiError(404, "offer_not_found", f"offer {booking_input.offer_id} was not found")
    trip = db.session.get(Trip, booking_input.trip_id)
    if trip is None or trip.user_id != user_id:
        raise NotFoundError("trip", booking_input.trip_id)

    details = offer_details_adapter.validate_python(offer.details)
    name_count = details.passenger_count if isinstance(details, FlightDetails) else 1
    if len(booking_input.traveller_names) != name_count:
        raise FieldError("travellerNames", "wrong_count", f"must have {name_count} item(s)")
    if not booking_input.allows_duplicate:
        _reject_duplicate_booking(offer)

    now = get_current_time()
    return Booking(
        user_id=user_id,
        revision=revision,
        idempotency_key=booking_input.idempotency_key,
        trip_id=trip.id,
        offer_id=offer.id,
        offer_ref=offer.offer_ref,
        kind=BookingKind(details.kind),
        details=offer.details,
        traveller_names=booking_input.traveller_names,
        amount_minor=offer.amount_minor,
        currency=offer.currency,
        state=BookingState.PENDING,
        payment_token=booking_input.payment_token,
        reconcile_at=now + ATTEMPT_LEASE,
        created_at=now,
    )
