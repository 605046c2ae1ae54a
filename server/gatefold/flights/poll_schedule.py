"""When a flight is polled. All times are the latest estimates."""

from dataclasses import dataclass
from datetime import datetime, timedelta

WINDOW_BEFORE_DEPARTURE = timedelta(hours=48)
WINDOW_AFTER_ARRIVAL = timedelta(hours=3)
SHORT_INTERVAL_BEFORE_DEPARTURE = timedelta(hours=3)
LONG_INTERVAL = timedelta(minutes=15)
SHORT_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True)
class PollSchedule:
    departure_at: datetime
    arrival_at: datetime
    is_before_departure: bool

    @property
    def window_start(self) -> datetime:
        return self.departure_at - WINDOW_BEFORE_DEPARTURE

    @property
    def window_end(self) -> datetime:
        return self.arrival_at + WINDOW_AFTER_ARRIVAL

    def is_in_window(self, now: datetime) -> bool:
        return self.window_start <= now <= self.window_end

    def calculate_next_poll_at(self, now: datetime) -> datetime | None:
        """Return the time of the first poll after `now`, or None once the window has ended."""
        if now > self.window_end:
            return None
        if now < self.window_start:
            return self.window_start
        if not self.is_before_departure:
            return now + LONG_INTERVAL
        short_interval_start = self.departure_at - SHORT_INTERVAL_BEFORE_DEPARTURE
        if now >= short_interval_start:
            return now + SHORT_INTERVAL
        return min(now + LONG_INTERVAL, short_interval_start)
