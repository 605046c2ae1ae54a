"""A feed in memory and helpers that run the worker's tasks on the test clock."""

from datetime import UTC, date, datetime

from gatefold.database import db
from gatefold.flights.feed import FlightFeedError, FlightObservation
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.tasks import poll_flights

# The flight of `tests.factories.build_flight`.
FLIGHT_KEY = FlightKey("TP", "573", date(2027, 5, 10), "FRA")
DEPARTURE_AT = datetime(2027, 5, 10, 11, 35, tzinfo=UTC)
ARRIVAL_AT = datetime(2027, 5, 10, 14, 50, tzinfo=UTC)


class FakeFlightFeed:
    def __init__(self, clock):
        self.clock = clock
        self.fields_by_key = {}
        self.legs = []
        self.failing_keys = set()
        self.polled_keys = []

    def set_observation(self, key=FLIGHT_KEY, status="scheduled", **fields):
        self.fields_by_key[key] = {"status": status, **fields}

    def fetch_observation(self, key):
        self.polled_keys.append(key)
        if key in self.failing_keys:
            raise FlightFeedError(f"{key} is in failing_keys")
        fields = self.fields_by_key.get(key)
        return fields and FlightObservation(**{"observed_at": self.clock(), **fields})

    def fetch_scheduled_legs(self, carrier_code, flight_number, departure_date):
        return self.legs


def run_task(task):
    task()
    db.session.expire_all()


def poll_next_tick(feed, key=FLIGHT_KEY, **fields):
    """Have the feed report `fields`, advance the clock past any poll interval, and poll."""
    feed.set_observation(key, **fields)
    feed.clock.advance(minutes=15)
    run_task(poll_flights)


def get_flight(client, segment):
    return client.get(f"/segments/{segment['id']}").json["flight"]


def list_notifications(client):
    notifications = client.get("/sync").json["notifications"]
    return sorted(notifications, key=lambda notification: notification["sentAt"])


def update_flight(client, clock, segment, flight=None, **overrides):
    clock.advance(seconds=1)
    body = {**segment, **overrides, "updatedAt": clock.now.isoformat()}
    body["flight"] = {**segment["flight"], **(flight or {})}
    response = client.put(f"/segments/{segment['id']}", json=body)
    assert response.status_code == 200, response.json
    return response.json
