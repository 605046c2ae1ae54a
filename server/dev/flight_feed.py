"""A FlightStatusFeed whose state is in Redis, so that the API and the worker share it."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from redis import Redis

from gatefold.flights.feed import DelayMinutes, FlightObservation, GateOrTerminal, ScheduledLeg
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.schemas import CarrierCode, FlightNumber
from gatefold.flights.status import FlightStatus
from gatefold.locations.airports import load_airports
from gatefold.providers import read_system_clock
from gatefold.schemas import CalendarDate, IataCode, InputSchema

REDIS_KEY_PREFIX = "gatefold:dev:flight:"


class TimetableLeg(NamedTuple):
    dep_iata: str
    arr_iata: str
    departure_time: time
    duration_minutes: int


# Sample flights that operate daily.
TIMETABLE = {
    "TP573": [TimetableLeg("FRA", "LIS", time(13, 35), 195)],
    "TP574": [TimetableLeg("LIS", "FRA", time(8, 20), 190)],
    "LH400": [TimetableLeg("FRA", "JFK", time(10, 55), 520)],
    "LH401": [TimetableLeg("JFK", "FRA", time(16, 5), 450)],
    "QF12": [TimetableLeg("LAX", "SYD", time(22, 30), 900)],
    "SQ25": [
        TimetableLeg("JFK", "FRA", time(20, 55), 460),
        TimetableLeg("FRA", "SIN", time(12, 20), 740),
    ],
}


class FlightReport(InputSchema):
    """What the feed reports from now on. A null field keeps its previous value."""

    gate: GateOrTerminal | None = None
    terminal: GateOrTerminal | None = None
    delay_minutes: DelayMinutes | None = None
    status: FlightStatus | None = None


class FlightKeySchema(InputSchema):
    carrier_code: CarrierCode
    flight_number: FlightNumber
    departure_date: CalendarDate
    dep_iata: IataCode

    def to_key(self) -> FlightKey:
        return FlightKey(self.carrier_code, self.flight_number, self.departure_date, self.dep_iata)


class ScriptedFlightFeed:
    """Knows the status of a flight only once a report has been published for it."""

    def __init__(self, redis_url: str, clock: Callable[[], datetime] = read_system_clock) -> None:
        self._redis = Redis.from_url(redis_url, decode_responses=True)
        self._clock = clock

    def publish_report(self, key: FlightKey, report: FlightReport) -> None:
        fields = report.model_dump(mode="json", exclude_none=True)
        redis_key = f"{REDIS_KEY_PREFIX}{key}"
        with self._redis.pipeline() as transaction:
            transaction.hsetnx(redis_key, "status", FlightStatus.SCHEDULED)
            for name, value in fields.items():
                transaction.hset(redis_key, name, value)
            transaction.execute()

    def clear_reports(self) -> None:
        for redis_key in self._redis.scan_iter(f"{REDIS_KEY_PREFIX}*"):
            self._redis.delete(redis_key)

    def fetch_observation(self, key: FlightKey) -> FlightObservation | None:
        fields = self._redis.hgetall(f"{REDIS_KEY_PREFIX}{key}")
        if not fields:
            return None
        return FlightObservation.model_validate({**fields, "observedAt": self._clock()})

    def fetch_scheduled_legs(
        self, carrier_code: str, flight_number: str, departure_date: date
    ) -> list[ScheduledLeg]:
        legs = TIMETABLE.get(f"{carrier_code}{flight_number}", [])
        return [create_scheduled_leg(leg, departure_date) for leg in legs]


def create_scheduled_leg(leg: TimetableLeg, departure_date: date) -> ScheduledLeg:
    time_zone = ZoneInfo(load_airports()[leg.dep_iata].time_zone)
    departure_at = datetime.combine(departure_date, leg.departure_time, time_zone).astimezone(UTC)
    return ScheduledLeg(
        dep_iata=leg.dep_iata,
        arr_iata=leg.arr_iata,
        departure_at=departure_at,
        arrival_at=departure_at + timedelta(minutes=leg.duration_minutes),
    )
