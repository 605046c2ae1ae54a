from typing import Protocol
from uuid import UUID


class PaymentGateway(Protocol):
    """Holds one payment per booking.

    Every call is idempotent for its `booking_id`, and raises ProviderUnavailableError when the
    gateway gives no usable answer.
    """

    @property
    def tokenization_url(self) -> str:
        """Where the app exchanges card details for a token; absolute, or a path on the API."""

    def authorize_payment(
        self, booking_id: UUID, payment_token: str, amount_minor: int, currency: str
    ) -> None:
        """Place a hold on the card, or raise BookingRefusedError."""

    def capture_payment(self, booking_id: UUID) -> None:
        """Charge the held amount, or raise BookingRefusedError."""

    def void_payment(self, booking_id: UUID) -> None:
        """Release the hold or refund the charge, and refuse any later call for `booking_id`."""
