"""The interface to a source of flight data. docs/flight-alerts.md specifies its HTTP form."""

from datetime import date
from typing import Annotated, Protocol

from pydantic import Field, StringConstraints

from gatefold.flights.flight_key import FlightKey
from gatefold.flights.status import FlightStatus
from gatefold.schemas import IataCode, InputSchema, Instant

MAX_DELAY_MINUTES = 7 * 24 * 60

DelayMinutes = Annotated[int, Field(ge=-MAX_DELAY_MINUTES, le=MAX_DELAY_MINUTES)]
GateOrTerminal = Annotated[str, StringConstraints(max_length=20, pattern=r"^[^\x00-\x1f]*$")]


class FlightFeedError(Exception):
    """The feed timed out, was unreachable, refused the request or sent an invalid body."""


class FlightObservation(InputSchema):
    """The state of one leg at `observed_at`. A null field means that nothing changed."""

    observed_at: Instant
    status: FlightStatus
    gate: GateOrTerminal | None = None
    terminal: GateOrTerminal | None = None
    delay_minutes: DelayMinutes | None = None
    estimated_departure_at: Instant | None = None
    estimated_arrival_at: Instant | None = None


class ScheduledLeg(InputSchema):
    dep_iata: IataCode
    arr_iata: IataCode
    departure_at: Instant
    arrival_at: Instant


class FlightStatusFeed(Protocol):
    """Implementations are called from several threads at once, outside the application context."""

    def fetch_observation(self, key: FlightKey) -> FlightObservation | None:
        """Return None if the feed does not know the leg. Raise FlightFeedError on failure."""

    def fetch_scheduled_legs(
        self, carrier_code: str, flight_number: str, departure_date: date
    ) -> list[ScheduledLeg]:
        """Return the legs that depart on that local date. Raise FlightFeedError on failure."""
