from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.bookings.models import Booking
from gatefold.database import db
from gatefold.flights.models import TrackedFlight
from tests.bookings.factories import (
    build_booking,
    create_booking,
    list_bookings,
    list_offers,
    list_segments,
)
from tests.bookings.fakes import DECLINED_TOKEN, PROVIDER_REF
from tests.factories import create_trip
from tests.queries import count_rows

CONCURRENT_REQUEST_COUNT = 20


@pytest.mark.parametrize(
    ("category", "kind"), [("flights", "flight"), ("hotels", "hotel"), ("taxis", "taxi")]
)
def test_paid_booking_adds_a_located_segment(client, category, kind):
    booking = create_booking(client, list_offers(client, category)[0])

    [segment] = list_segments(client)
    assert (booking["state"], booking["segmentId"]) == ("paid", segment["id"])
    assert (segment["type"], segment["bookingRef"]) == (kind, PROVIDER_REF)
    assert segment["lat"] is not None


def test_booked_flight_keeps_the_offered_local_times(client):
    leg = create_booking(client)["details"]["outbound"]

    [segment] = list_segments(client)
    assert (segment["startAt"], segment["endAt"]) == (leg["departureAt"], leg["arrivalAt"])


def test_booked_flight_is_tracked(client):
    create_booking(client)

    assert count_rows(TrackedFlight) == 1


def test_return_flight_adds_two_segments_and_links_the_first(client):
    booking = create_booking(client, list_offers(client, "flights", returnDate="2027-05-14")[0])

    ids_by_origin = {
        segment["flight"]["depIata"]: segment["id"] for segment in list_segments(client)
    }
    assert ids_by_origin.keys() == {"FRA", "LIS"}
    assert booking["segmentId"] == ids_by_origin["FRA"]


def test_stored_price_is_charged_whatever_the_client_sends(client, gateway):
    offer = list_offers(client, "flights")[0]

    create_booking(client, offer, amountMinor=1, currency="JPY")

    assert gateway.authorizations == [(offer["amountMinor"], "EUR")]


def test_declined_card_fails_the_booking_and_adds_no_segment(client):
    booking = create_booking(client, paymentToken=DECLINED_TOKEN)

    assert (booking["state"], booking["failureCode"]) == ("failed", "card_declined")
    assert list_segments(client) == []


def test_retry_after_a_decline_is_a_new_booking(client):
    offer = list_offers(client, "flights")[0]
    create_booking(client, offer, paymentToken=DECLINED_TOKEN)

    create_booking(client, offer)

    assert sorted(booking["state"] for booking in list_bookings(client)) == ["failed", "paid"]


def test_expired_offer_fails_before_the_card_is_used(client, hooks, gateway):
    hooks.add_failure("before", "check", BookingRefusedError(BookingFailureCode.OFFER_EXPIRED))

    booking = create_booking(client)

    assert (booking["state"], booking["failureCode"]) == ("failed", "offer_expired")
    assert gateway.authorizations == []


def test_repeated_request_returns_the_first_booking(client, gateway):
    body = build_booking(client)
    first_response = client.post("/bookings", json=body)

    second_response = client.post("/bookings", json=body)

    assert second_response.json == first_response.json
    assert gateway.capture_count == 1


def test_concurrent_requests_with_one_key_make_one_charge(app, client, gateway):
    body = build_booking(client)
    barrier = Barrier(CONCURRENT_REQUEST_COUNT)

    def submit_booking(_index):
        with app.app_context():
            barrier.wait()
            return client.post("/bookings", json=body).json["id"]

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        booking_ids = set(executor.map(submit_booking, range(CONCURRENT_REQUEST_COUNT)))

    assert len(booking_ids) == 1
    assert (len(gateway.authorizations), gateway.capture_count) == (1, 1)
    assert len(list_segments(client)) == 1


def test_paid_flight_is_not_charged_again_from_a_new_search(client, gateway):
    create_booking(client)

    response = client.post("/bookings", json=build_booking(client))

    assert (response.status_code, response.json["code"]) == (409, "duplicate_booking")
    assert len(gateway.authorizations) == 1


def test_pending_flight_is_not_charged_again_from_a_new_search(client, hooks):
    hooks.add_failure("after", "authorize", ProviderUnavailableError())
    create_booking(client)

    response = client.post("/bookings", json=build_booking(client))

    assert response.json["code"] == "duplicate_booking"


def test_duplicate_is_booked_when_allowed(client):
    create_booking(client)

    assert create_booking(client, allowsDuplicate=True)["state"] == "paid"


def test_another_users_booking_is_not_a_duplicate(client, other_client):
    create_booking(other_client)

    assert create_booking(client)["state"] == "paid"


def test_repeated_request_is_answered_without_a_gateway(client, providers):
    body = build_booking(client)
    client.post("/bookings", json=body)
    providers.payment_gateway = None

    assert client.post("/bookings", json=body).json["state"] == "paid"


def test_key_cannot_be_reused_for_another_offer(client):
    first_body = build_booking(client)
    client.post("/bookings", json=first_body)

    body = build_booking(client, idempotencyKey=first_body["idempotencyKey"])
    response = client.post("/bookings", json=body)

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_flight_needs_a_name_for_every_passenger(client):
    offer = list_offers(client, "flights", passengerCount=2)[0]

    response = client.post("/bookings", json=build_booking(client, offer))

    assert response.json["fields"] == {"travellerNames": "wrong_count"}


def test_another_users_offer_is_not_found(client, other_client):
    body = build_booking(client, list_offers(other_client, "flights")[0])

    assert client.post("/bookings", json=body).status_code == 404


def test_another_users_trip_is_not_found(client, other_client):
    body = build_booking(client, tripId=create_trip(other_client)["id"])

    assert client.post("/bookings", json=body).status_code == 404


def test_another_users_booking_is_not_found(client, other_client):
    booking = create_booking(client)

    assert other_client.get(f"/bookings/{booking['id']}").status_code == 404


def test_another_users_booking_is_not_listed(client, other_client):
    create_booking(client)

    assert list_bookings(other_client) == []


def test_booking_is_unavailable_without_a_gateway(client, providers):
    providers.payment_gateway = None

    response = client.post("/bookings", json=build_booking(client))

    assert (response.status_code, response.json["code"]) == (503, "booking_unavailable")
    assert list_bookings(client) == []


@pytest.mark.parametrize("payment_token", ["approved", DECLINED_TOKEN])
def test_payment_token_is_erased_once_settled(client, payment_token):
    booking = create_booking(client, paymentToken=payment_token)

    assert db.session.get(Booking, booking["id"]).payment_token is None


@pytest.mark.parametrize(("path", "id_field"), [("trips", "tripId"), ("segments", "segmentId")])
def test_booking_outlives_a_deletion_and_syncs_again(client, path, id_field):
    booking = create_booking(client)
    cursor = client.get("/sync").json["cursor"]

    client.delete(f"/{path}/{booking[id_field]}")

    [synced_booking] = client.get("/sync", query_string={"cursor": cursor}).json["bookings"]
    assert (synced_booking["state"], synced_booking["segmentId"]) == ("paid", None)
