from datetime import timedelta

import pytest

from gatefold.flights.poll_schedule import PollSchedule
from tests.flights.support import ARRIVAL_AT, DEPARTURE_AT

HOUR = timedelta(hours=1)
MINUTE = timedelta(minutes=1)
BEFORE_DEPARTURE = PollSchedule(DEPARTURE_AT, ARRIVAL_AT, is_before_departure=True)
AFTER_DEPARTURE = PollSchedule(DEPARTURE_AT, ARRIVAL_AT, is_before_departure=False)


@pytest.mark.parametrize(
    ("time_to_departure", "expected_interval"),
    [
        pytest.param(50 * HOUR, 2 * HOUR, id="waits_for_the_window"),
        pytest.param(48 * HOUR, 15 * MINUTE, id="window_start"),
        pytest.param(3 * HOUR + 4 * MINUTE, 4 * MINUTE, id="meets_the_short_interval"),
        pytest.param(3 * HOUR, 5 * MINUTE, id="three_hours_before"),
        pytest.param(-HOUR, 5 * MINUTE, id="overdue_but_not_departed"),
    ],
)
def test_interval_before_departure(time_to_departure, expected_interval):
    now = DEPARTURE_AT - time_to_departure

    assert BEFORE_DEPARTURE.calculate_next_poll_at(now) == now + expected_interval


def test_interval_is_15_minutes_after_departure():
    now = DEPARTURE_AT + HOUR

    assert AFTER_DEPARTURE.calculate_next_poll_at(now) == now + 15 * MINUTE


def test_no_poll_follows_the_window():
    assert AFTER_DEPARTURE.calculate_next_poll_at(ARRIVAL_AT + 3 * HOUR + MINUTE) is None
