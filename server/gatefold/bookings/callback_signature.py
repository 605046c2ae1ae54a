"""Authenticates the offer provider's callbacks."""

import hmac

from gatefold.errors import ApiError
from gatefold.settings import get_settings

SIGNATURE_HEADER = "X-Gatefold-Signature"


def verify_callback_signature(body: bytes, signature: str) -> None:
    """Raise 401 unless `signature` is the hex HMAC-SHA256 of `body` under the callback secret."""
    secret = get_settings().offer_callback_secret.get_secret_value()
    expected_signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    if not secret or not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ApiError(401, "invalid_signature", f"{SIGNATURE_HEADER} does not match the body")
