from datetime import timedelta
from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from gatefold.flights.alert_rules import apply_observation
from gatefold.flights.feed import FlightObservation
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import FlightStatus
from gatefold.notifications.schemas import NO_CHANGES
from gatefold.trips.models import Segment
from tests.flights.support import ARRIVAL_AT, DEPARTURE_AT

NOW = DEPARTURE_AT - timedelta(hours=2)

# The table of docs/flight-alerts.md, written independently of gatefold.flights.status.
EXPECTED_TRANSITIONS = {
    "scheduled": {"delayed", "boarding", "departed", "landed", "cancelled"},
    "delayed": {"scheduled", "boarding", "departed", "landed", "cancelled"},
    "boarding": {"delayed", "departed", "landed", "cancelled"},
    "departed": {"landed", "cancelled"},
    "landed": set(),
    "cancelled": set(),
}


def build_flight_info():
    return FlightInfo(
        segment=Segment(start_at=DEPARTURE_AT, end_at=ARRIVAL_AT, start_time_zone="Europe/Berlin"),
        status=FlightStatus.SCHEDULED,
        delay_minutes=0,
        alerted_delay_minutes=0,
    )


def apply_report(flight, status="scheduled", observed_at=NOW, **fields):
    observation = FlightObservation(status=status, observed_at=observed_at, **fields)
    return apply_observation(flight, observation, NOW)


@pytest.fixture
def flight():
    """Has a baseline with no gate and no delay."""
    flight = build_flight_info()
    apply_report(flight, observed_at=NOW - timedelta(hours=1))
    return flight


def test_baseline_does_not_alert_for_gate_terminal_or_boarding():
    assert apply_report(build_flight_info(), "boarding", gate="B12", terminal="1") == NO_CHANGES


def test_baseline_alerts_for_a_delay_of_15_minutes():
    changes = apply_report(build_flight_info(), gate="B12", delay_minutes=15)

    assert (changes.delay.current_minutes, changes.gate) == (15, None)


def test_baseline_alerts_for_a_cancellation():
    assert apply_report(build_flight_info(), "cancelled").status.current == "cancelled"


def test_first_gate_after_the_baseline_alerts(flight):
    assert apply_report(flight, gate="B12").gate.model_dump() == {
        "previous": None,
        "current": "B12",
    }


def test_terminal_change_keeps_the_previous_terminal(flight):
    apply_report(flight, terminal="1")

    changes = apply_report(flight, terminal="2")

    assert (changes.terminal.current, flight.previous_terminal) == ("2", "1")


def test_null_gate_is_no_change():
    flight = build_flight_info()

    changes = [apply_report(flight, gate=gate) for gate in ("B12", None, "C4", "B12")]

    assert [change.gate.current for change in changes if change != NO_CHANGES] == ["C4", "B12"]


def test_delay_alerts_at_15_minutes_at_each_further_15_and_when_it_clears(flight):
    changes = [apply_report(flight, delay_minutes=minutes) for minutes in (14, 15, 20, 30, 5)]

    alerts = [change for change in changes if change != NO_CHANGES]
    assert [alert.delay.current_minutes for alert in alerts] == [15, 30, 5]


def test_status_returns_to_scheduled_when_the_delay_clears(flight):
    apply_report(flight, "delayed", delay_minutes=40)

    apply_report(flight, "delayed", delay_minutes=5)

    assert flight.status == "scheduled"


def test_early_departure_is_no_delay(flight):
    apply_report(flight, estimated_departure_at=DEPARTURE_AT - timedelta(minutes=10))

    assert flight.delay_minutes == 0


def test_delay_after_departure_leaves_the_status(flight):
    apply_report(flight, "departed")

    apply_report(flight, "delayed", delay_minutes=40)

    assert (flight.status, flight.delay_minutes) == ("departed", 40)


def test_boarding_after_departed_is_ignored(flight):
    apply_report(flight, "departed")

    changes = apply_report(flight, "boarding", gate="C4")

    assert (changes, flight.status) == (NO_CHANGES, "departed")


def test_older_observation_is_ignored(flight):
    apply_report(flight, gate="C4")

    changes = apply_report(flight, gate="B12", observed_at=NOW - timedelta(minutes=1))

    assert (changes, flight.gate) == (NO_CHANGES, "C4")


def test_observation_dated_in_the_future_does_not_block_later_ones(flight):
    apply_report(flight, gate="B12", observed_at=NOW + timedelta(days=365))

    apply_report(flight, gate="C4")

    assert flight.gate == "C4"


def test_cancellation_alerts_for_nothing_else(flight):
    changes = apply_report(flight, "cancelled", gate="C4", delay_minutes=90)

    assert (changes.status.current, changes.gate, changes.delay) == ("cancelled", None, None)


observation_sequences = st.lists(
    st.fixed_dictionaries(
        {
            # Final statuses are drawn less often, since nothing follows them.
            "status": st.sampled_from([*FlightStatus, *["scheduled", "delayed", "boarding"] * 3]),
            "observed_at": st.integers(-2, 2).map(lambda minutes: NOW + timedelta(minutes=minutes)),
            "gate": st.sampled_from([None, "", "B12", "C4"]),
            "terminal": st.sampled_from([None, "1", "2"]),
            "delay_minutes": st.none() | st.integers(-10, 70),
        }
    ),
    min_size=2,
    max_size=15,
)


@settings(max_examples=200)
@given(observation_sequences)
def test_status_moves_only_as_the_table_allows(observations):
    flight = build_flight_info()

    for fields in observations:
        previous_status = flight.status
        apply_report(flight, **fields)

        assert flight.status in {previous_status, *EXPECTED_TRANSITIONS[previous_status]}


@settings(max_examples=200)
@given(observation_sequences)
def test_repeated_observation_never_alerts(observations):
    flight = build_flight_info()

    for fields in observations:
        apply_report(flight, **fields)

        assert apply_report(flight, **fields) == NO_CHANGES


@settings(max_examples=200)
@given(observation_sequences)
def test_consecutive_alerts_never_announce_the_same_value(observations):
    flight = build_flight_info()

    alerts = [apply_report(flight, **fields) for fields in observations]

    for values in (
        [alert.status.current for alert in alerts if alert.status],
        [alert.gate.current for alert in alerts if alert.gate],
        [alert.terminal.current for alert in alerts if alert.terminal],
        [alert.delay.current_minutes for alert in alerts if alert.delay],
    ):
        assert all(first != second for first, second in pairwise(values))
