from datetime import timedelta

import pytest

from tests.factories import create_flight
from tests.flights.support import DEPARTURE_AT, FakeFlightFeed, poll_next_tick


@pytest.fixture
def feed(providers, clock):
    """Also moves the clock into the poll window, 30 hours before departure."""
    clock.now = DEPARTURE_AT - timedelta(hours=30)
    providers.flight_feed = FakeFlightFeed(clock)
    return providers.flight_feed


@pytest.fixture
def observed_segment(feed, client):
    """A flight whose baseline is on time at gate B12."""
    segment = create_flight(client)
    poll_next_tick(feed, gate="B12")
    return segment
