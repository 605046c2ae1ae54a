"""A failure at any point leaves either a whole booking or nothing."""

from contextlib import suppress
from datetime import timedelta

import pytest

from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.bookings.reconciliation import CONFIRMATION_TIMEOUT
from gatefold.bookings.settlement import RETRY_DELAY
from tests.bookings.factories import build_booking, create_booking, list_bookings, list_segments

TIMINGS = ["before", "after"]
PAID = {"state": "paid", "payment": "captured", "reservation": "reserved", "segment_count": 1}
REVERSED = {"state": "failed", "payment": "voided", "reservation": "released", "segment_count": 0}
OFFER_EXPIRED = BookingRefusedError(BookingFailureCode.OFFER_EXPIRED)


class ProcessCrashError(Exception):
    """No code handles it, so the request ends as it would if the process were killed."""


@pytest.fixture
def read_outcome(client, gateway, offer_provider):
    def read_booking_and_provider_states():
        [booking] = list_bookings(client)
        [payment] = gateway.states.values()
        [reservation] = offer_provider.states.values()
        return {
            "state": booking["state"],
            "payment": payment,
            "reservation": reservation,
            "segment_count": len(list_segments(client)),
        }

    return read_booking_and_provider_states


def submit_until_crash(client):
    with suppress(ProcessCrashError):
        client.post("/bookings", json=build_booking(client))


@pytest.mark.parametrize("timing", TIMINGS)
@pytest.mark.parametrize("step", ["authorize", "reserve", "capture"])
def test_timeout_stays_pending_until_reconciled(
    client, hooks, run_reconciliation, read_outcome, step, timing
):
    hooks.add_failure(timing, step, ProviderUnavailableError())

    assert create_booking(client)["state"] == "pending"
    assert list_segments(client) == []
    run_reconciliation(RETRY_DELAY)

    assert read_outcome() == PAID


@pytest.mark.parametrize("timing", TIMINGS)
@pytest.mark.parametrize("step", ["check", "authorize", "reserve", "capture"])
def test_crash_is_completed_by_the_worker(
    client, hooks, run_reconciliation, read_outcome, step, timing
):
    hooks.add_failure(timing, step, ProcessCrashError())
    submit_until_crash(client)
    assert list_bookings(client)[0]["state"] == "pending"

    run_reconciliation()

    assert read_outcome() == PAID


@pytest.mark.parametrize("step", ["check", "authorize", "reserve", "capture"])
def test_refusal_reverses_the_earlier_steps(client, hooks, read_outcome, step):
    hooks.add_failure("before", step, OFFER_EXPIRED)

    create_booking(client)

    assert read_outcome() == REVERSED


@pytest.mark.parametrize("error", [ProviderUnavailableError(), ProcessCrashError()])
@pytest.mark.parametrize("step", ["void", "release"])
def test_interrupted_reversal_is_repeated(
    client, hooks, run_reconciliation, read_outcome, step, error
):
    hooks.add_failure("before", "capture", OFFER_EXPIRED)
    hooks.add_failure("before", step, error)
    submit_until_crash(client)

    run_reconciliation()

    assert read_outcome() == REVERSED


def test_unanswered_offer_check_fails_the_booking(client, hooks):
    hooks.add_failure("before", "check", ProviderUnavailableError())

    assert create_booking(client)["failureCode"] == "provider_unavailable"


def test_trip_deleted_before_capture_reverses_the_booking(client, hooks, gateway, read_outcome):
    body = build_booking(client)
    hooks.add_callback("after", "reserve", lambda: client.delete(f"/trips/{body['tripId']}"))

    booking = client.post("/bookings", json=body).json

    assert (booking["failureCode"], gateway.capture_count) == ("trip_unavailable", 0)
    assert read_outcome() == REVERSED


def test_unconfirmed_charge_is_refunded_if_the_trip_is_deleted(
    client, hooks, run_reconciliation, read_outcome
):
    hooks.add_failure("after", "capture", ProviderUnavailableError())
    client.delete(f"/trips/{create_booking(client)['tripId']}")

    run_reconciliation()

    assert read_outcome() == REVERSED


def test_full_trip_reverses_the_booking(client, monkeypatch, read_outcome):
    monkeypatch.setattr("gatefold.trips.segment_service.MAX_SEGMENTS_PER_TRIP", 0)

    create_booking(client)

    assert read_outcome() == REVERSED


def test_booking_unconfirmed_for_too_long_is_reversed(
    client, hooks, run_reconciliation, read_outcome
):
    hooks.add_failure("after", "capture", ProviderUnavailableError())
    create_booking(client)

    run_reconciliation(CONFIRMATION_TIMEOUT)

    assert read_outcome() == REVERSED


def test_worker_skips_a_booking_whose_request_is_running(
    client, hooks, gateway, run_reconciliation
):
    hooks.add_callback("after", "authorize", lambda: run_reconciliation(timedelta(seconds=30)))

    create_booking(client)

    assert len(gateway.authorizations) == 1


def test_concurrent_request_and_worker_capture_once(
    client, hooks, gateway, run_reconciliation, read_outcome
):
    hooks.add_callback("after", "reserve", run_reconciliation)

    create_booking(client)

    assert (len(gateway.authorizations), gateway.capture_count) == (2, 1)
    assert read_outcome() == PAID


def test_account_cannot_be_deleted_during_a_payment(client, hooks):
    hooks.add_failure("after", "capture", ProviderUnavailableError())
    create_booking(client)

    response = client.delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "booking_unsettled")
