import hmac
import json

import pytest
from pydantic import SecretStr

from gatefold.bookings.callback_signature import SIGNATURE_HEADER
from tests.bookings.factories import create_booking, list_bookings
from tests.bookings.fakes import DECLINED_TOKEN

SECRET = "callback" * 4


@pytest.fixture
def send_cancellation(guest_client, settings):
    settings.offer_callback_secret = SecretStr(SECRET)

    def post_signed_body(booking, secret=SECRET):
        body = json.dumps({"bookingId": booking["id"]}).encode()
        return guest_client.post(
            "/booking-cancellations",
            data=body,
            content_type="application/json",
            headers={SIGNATURE_HEADER: hmac.new(secret.encode(), body, "sha256").hexdigest()},
        )

    return post_signed_body


def test_signed_callback_cancels_a_paid_booking(client, send_cancellation):
    response = send_cancellation(create_booking(client))

    assert response.status_code == 204
    assert list_bookings(client)[0]["state"] == "cancelled"


def test_cancelled_booking_is_refunded(client, send_cancellation, run_reconciliation, gateway):
    send_cancellation(create_booking(client))

    run_reconciliation()

    assert list(gateway.states.values()) == ["voided"]


def test_repeated_callback_succeeds(client, send_cancellation):
    booking = create_booking(client)
    send_cancellation(booking)

    assert send_cancellation(booking).status_code == 204


def test_wrong_signature_changes_nothing(client, send_cancellation):
    response = send_cancellation(create_booking(client), secret="another secret")

    assert response.status_code == 401
    assert list_bookings(client)[0]["state"] == "paid"


def test_callback_is_refused_when_no_secret_is_set(client, send_cancellation, settings):
    settings.offer_callback_secret = SecretStr("")

    assert send_cancellation(create_booking(client), secret="").status_code == 401


def test_failed_booking_cannot_be_cancelled(client, send_cancellation):
    booking = create_booking(client, paymentToken=DECLINED_TOKEN)

    assert send_cancellation(booking).json["code"] == "booking_not_paid"
