"""How a step of a booking ends when it does not succeed."""

from typing import Literal

DeclineCode = Literal["card_declined", "insufficient_funds", "card_expired", "incorrect_cvc"]
FailureCode = Literal[
    DeclineCode,
    "offer_expired",
    "provider_unavailable",
    "trip_unavailable",
    "confirmation_timeout",
]


class BookingRefusedError(Exception):
    """The step was refused for good, so the booking fails with `failure_code`."""

    def __init__(self, failure_code: FailureCode) -> None:
        super().__init__(f"booking refused with failure_code={failure_code}")
        self.failure_code: FailureCode = failure_code


class OutcomeUnknownError(Exception):
    """A provider gave no usable answer, so the call may or may not have taken effect."""
