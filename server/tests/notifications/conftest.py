from tests.flights.conftest import feed, observed_segment

__all__ = ["feed", "observed_segment"]
