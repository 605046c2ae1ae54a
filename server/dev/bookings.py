"""A payment gateway for test cards, and sample offers that can be bought and can expire.

Their state is in Redis, so the API and the worker see the same payments.
"""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from random import Random
from typing import Annotated
from uuid import UUID

from flask import Blueprint
from pydantic import StringConstraints
from redis import Redis

from dev.request_body import parse_request_body
from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.bookings.models import Offer
from gatefold.bookings.offer_provider import FlightSearch, HotelSearch, ProviderOffer, TaxiSearch
from gatefold.bookings.samples.provider import SampleOfferProvider
from gatefold.database import db
from gatefold.errors import NotFoundError
from gatefold.schemas import InputSchema
from gatefold.settings import get_settings

OFFER_LIFETIME = timedelta(minutes=15)
PAYMENT_RETENTION = timedelta(days=1)
REFERENCE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"

APPROVED = "approved"
TIMEOUT = "timeout"
# Any other number is declined.
OUTCOMES_BY_CARD_NUMBER = {
    "4242424242424242": APPROVED,
    "4111111111111111": APPROVED,
    "5555555555554444": APPROVED,
    "378282246310005": APPROVED,
    "4000000000000119": TIMEOUT,
    "4000000000000002": BookingFailureCode.CARD_DECLINED,
    "4000000000009995": BookingFailureCode.INSUFFICIENT_FUNDS,
    "4000000000000069": BookingFailureCode.CARD_EXPIRED,
    "4000000000000127": BookingFailureCode.INCORRECT_SECURITY_CODE,
}

blueprint = Blueprint("dev_bookings", __name__)


class CardInput(InputSchema):
    number: Annotated[str, StringConstraints(pattern=r"^[0-9]{12,19}$")]


def format_payment_key(booking_id: UUID) -> str:
    return f"dev:payment:{booking_id}"


class FakePaymentGateway:
    tokenization_url = "/dev/payment-tokens"

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(redis_url)

    def authorize_payment(
        self, booking_id: UUID, payment_token: str, amount_minor: int, currency: str
    ) -> None:
        outcome = payment_token.partition(":")[0]
        if outcome not in (APPROVED, TIMEOUT):
            is_known = outcome in OUTCOMES_BY_CARD_NUMBER.values()
            raise BookingRefusedError(
                BookingFailureCode(outcome) if is_known else BookingFailureCode.CARD_DECLINED
            )
        key = format_payment_key(booking_id)
        is_first_call = self._redis.set(key, "authorized", nx=True, ex=PAYMENT_RETENTION)
        if is_first_call and outcome == TIMEOUT:
            raise ProviderUnavailableError("The test card's first authorization gets no response")
        self._reject_voided_payment(booking_id)

    def capture_payment(self, booking_id: UUID) -> None:
        self._reject_voided_payment(booking_id)
        self._redis.set(format_payment_key(booking_id), "captured", ex=PAYMENT_RETENTION)

    def void_payment(self, booking_id: UUID) -> None:
        self._redis.set(format_payment_key(booking_id), "voided", ex=PAYMENT_RETENTION)

    def _reject_voided_payment(self, booking_id: UUID) -> None:
        if self._redis.get(format_payment_key(booking_id)) == b"voided":
            raise BookingRefusedError(BookingFailureCode.CARD_DECLINED)


class FakeOfferProvider(SampleOfferProvider):
    """An offer's reference is a Redis key, and the offer expires with it."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(redis_url)

    def search_flights(self, search: FlightSearch) -> Sequence[ProviderOffer]:
        return self._issue_offers(super().search_flights(search))

    def search_hotels(self, search: HotelSearch) -> Sequence[ProviderOffer]:
        return self._issue_offers(super().search_hotels(search))

    def search_taxis(self, search: TaxiSearch) -> Sequence[ProviderOffer]:
        return self._issue_offers(super().search_taxis(search))

    def check_offer(self, offer_ref: str) -> None:
        if not self._redis.exists(offer_ref):
            raise BookingRefusedError(BookingFailureCode.OFFER_EXPIRED)

    def reserve_offer(
        self, booking_id: UUID, offer_ref: str, traveller_names: Sequence[str]
    ) -> str:
        self.check_offer(offer_ref)
        return "".join(Random(booking_id.int).choices(REFERENCE_ALPHABET, k=6))

    def _issue_offers(self, offers: Sequence[ProviderOffer]) -> Sequence[ProviderOffer]:
        for offer in offers:
            offer.offer_ref = f"dev:offer:{secrets.token_hex(16)}"
            self._redis.set(offer.offer_ref, "available", ex=OFFER_LIFETIME)
        return offers


@blueprint.post("/dev/payment-tokens")
def create_payment_token() -> tuple[dict[str, str], int]:
    """The token carries the card's outcome, so the number itself is never stored."""
    card = parse_request_body(CardInput)
    outcome = OUTCOMES_BY_CARD_NUMBER.get(card.number, BookingFailureCode.CARD_DECLINED)
    return {"token": f"{outcome}:{secrets.token_hex(8)}"}, 201


@blueprint.post("/dev/offers/<uuid:offer_id>/expiry")
def expire_offer(offer_id: UUID) -> tuple[str, int]:
    offer = db.session.get(Offer, offer_id)
    if offer is None:
        raise NotFoundError("offer", offer_id)
    Redis.from_url(get_settings().redis_url).delete(offer.offer_ref)
    return "", 204
