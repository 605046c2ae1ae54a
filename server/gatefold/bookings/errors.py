"""How a step of a booking ends when it does not succeed."""

from enum import StrEnum


class BookingFailureCode(StrEnum):
    CARD_DECLINED = "card_declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    CARD_EXPIRED = "card_expired"
    INCORRECT_SECURITY_CODE = "incorrect_security_code"
    OFFER_EXPIRED = "offer_expired"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    TRIP_UNAVAILABLE = "trip_unavailable"
    CONFIRMATION_TIMEOUT = "confirmation_timeout"


class BookingRefusedError(Exception):
    """The step was refused permanently, so the booking fails with `failure_code`."""

    def __init__(self, failure_code: BookingFailureCode) -> None:
        super().__init__(f"Booking refused with failure_code={failure_code}")
        self.failure_code = failure_code


class ProviderUnavailableError(Exception):
    """A provider gave no usable answer. The call may or may not have taken effect."""
