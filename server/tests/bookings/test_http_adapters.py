"""The adapters against a loopback server that follows docs/bookings.md."""

import re
from uuid import uuid4

import pytest
from pytest_httpserver import HTTPServer

from gatefold.bookings.errors import BookingRefusedError, ProviderUnavailableError
from gatefold.bookings.http_offer_provider import HttpOfferProvider
from gatefold.bookings.http_payment_gateway import HttpPaymentGateway
from tests.bookings.factories import create_booking, list_offers, search_offers

BOOKING_ID = uuid4()
AUTHORIZATION = {"Authorization": "Bearer api-key"}
OFFER = {
    "offerRef": "offer-1",
    "amountMinor": 14800,
    "taxMinor": 3100,
    "currency": "EUR",
    "details": {
        "kind": "flight",
        "passengerCount": 1,
        "outbound": {
            "carrierCode": "TP",
            "carrierName": "TAP Air Portugal",
            "flightNumber": "573",
            "depIata": "FRA",
            "arrIata": "LIS",
            "departureAt": "2027-05-10T13:35:00+02:00",
            "arrivalAt": "2027-05-10T15:50:00+01:00",
        },
    },
}


@pytest.fixture
def gateway(providers, httpserver):
    providers.payment_gateway = HttpPaymentGateway(httpserver.url_for("/gateway"), "api-key")
    return providers.payment_gateway


@pytest.fixture
def offer_provider(providers, httpserver):
    providers.offer_provider = HttpOfferProvider(httpserver.url_for("/offers"), "api-key")
    return providers.offer_provider


def expect_call(httpserver, method, path_pattern, **matchers):
    return httpserver.expect_ordered_request(
        re.compile(f"{path_pattern}$"), method, headers=AUTHORIZATION, **matchers
    )


def expect_search_and_check(httpserver):
    search = expect_call(httpserver, "POST", "/offers/searches/flights")
    search.respond_with_json({"items": [OFFER]})
    check = expect_call(httpserver, "POST", "/offers/offer-checks", json={"offerRef": "offer-1"})
    check.respond_with_data(status=204)


def test_booking_calls_check_authorize_reserve_and_capture_in_order(client, httpserver):
    payment = {"token": "approved", "amountMinor": 14800, "currency": "EUR"}
    reservation = {"offerRef": "offer-1", "travellerNames": ["Test Traveller"]}
    expect_search_and_check(httpserver)
    expect_call(httpserver, "PUT", "/gateway/payments/[^/]+", json=payment).respond_with_data()
    reserve = expect_call(httpserver, "PUT", "/offers/reservations/[^/]+", json=reservation)
    reserve.respond_with_json({"providerRef": "X7K2QP"})
    expect_call(httpserver, "POST", "/gateway/payments/[^/]+/capture").respond_with_data()

    booking = create_booking(client)

    assert (booking["state"], booking["providerRef"]) == ("paid", "X7K2QP")
    httpserver.check()


def test_decline_reports_its_code_then_voids_and_releases(client, httpserver):
    expect_search_and_check(httpserver)
    authorize = expect_call(httpserver, "PUT", "/gateway/payments/[^/]+")
    authorize.respond_with_json({"code": "insufficient_funds"}, status=409)
    expect_call(httpserver, "POST", "/gateway/payments/[^/]+/void").respond_with_data()
    expect_call(httpserver, "POST", "/offers/reservations/[^/]+/release").respond_with_data()

    booking = create_booking(client)

    assert booking["failureCode"] == "insufficient_funds"
    assert httpserver.ordered_handlers == []


@pytest.mark.parametrize(
    ("category", "field", "expected"),
    [
        ("flights", "departureDate", "2027-05-10"),
        ("hotels", "checkOutDate", "2027-05-14"),
        ("taxis", "pickupAt", "2027-05-10T16:30:00+01:00"),
    ],
)
def test_search_is_sent_as_json(client, httpserver, category, field, expected):
    expect_call(httpserver, "POST", f"/offers/searches/{category}").respond_with_json({"items": []})

    list_offers(client, category)

    [(request, _response)] = httpserver.log
    assert request.json[field] == expected


def test_provider_offers_are_not_labelled_as_samples(client, httpserver):
    httpserver.expect_request("/offers/searches/flights").respond_with_json({"items": [OFFER]})

    assert search_offers(client, "flights").json["isSample"] is False


@pytest.mark.parametrize(
    "overrides", [{"amountMinor": 148.5}, {"taxMinor": 14801}, {"details": {}}]
)
def test_offer_that_violates_the_contract_is_an_outage(client, httpserver, overrides):
    handler = httpserver.expect_request("/offers/searches/flights")
    handler.respond_with_json({"items": [{**OFFER, **overrides}]})

    assert search_offers(client, "flights").json["code"] == "offers_unavailable"


def test_expired_offer_is_a_refusal(httpserver, offer_provider):
    handler = httpserver.expect_request("/offers/offer-checks")
    handler.respond_with_json({"code": "offer_expired"}, status=409)

    with pytest.raises(BookingRefusedError, match="offer_expired"):
        offer_provider.check_offer("offer-1")


@pytest.mark.parametrize("status", [302, 401, 409, 500, 504])
def test_response_without_a_refusal_code_leaves_the_outcome_unknown(httpserver, gateway, status):
    handler = httpserver.expect_request(f"/gateway/payments/{BOOKING_ID}/capture")
    handler.respond_with_data("<html>", status=status)

    with pytest.raises(ProviderUnavailableError):
        gateway.capture_payment(BOOKING_ID)


def test_stopped_gateway_leaves_the_outcome_unknown():
    with HTTPServer() as server:
        gateway = HttpPaymentGateway(server.url_for("/gateway"), "api-key")

    with pytest.raises(ProviderUnavailableError, match="ConnectionError"):
        gateway.capture_payment(BOOKING_ID)
