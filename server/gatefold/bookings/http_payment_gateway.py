"""PaymentGateway over the JSON contract in docs/bookings.md."""

from uuid import UUID

from gatefold.bookings.provider_client import ProviderClient


class HttpPaymentGateway:
    def __init__(self, base_url: str, api_key: str) -> None:
        self.tokenization_url = f"{base_url}/tokens"
        self._client = ProviderClient(base_url, api_key)

    def authorize_payment(
        self, booking_id: UUID, payment_token: str, amount_minor: int, currency: str
    ) -> None:
        body = {"token": payment_token, "amountMinor": amount_minor, "currency": currency}
        self._client.send_request("PUT", f"/payments/{booking_id}", body)

    def capture_payment(self, booking_id: UUID) -> None:
        self._client.send_request("POST", f"/payments/{booking_id}/capture")

    def void_payment(self, booking_id: UUID) -> None:
        self._client.send_request("POST", f"/payments/{booking_id}/void")
