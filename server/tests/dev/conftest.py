import pytest

from dev.flight_feed import ScriptedFlightFeed


@pytest.fixture
def scripted_feed(providers, settings, clock):
    providers.flight_feed = ScriptedFlightFeed(settings.redis_url, clock)
    providers.flight_feed.clear_reports()
    yield providers.flight_feed
    providers.flight_feed.clear_reports()
