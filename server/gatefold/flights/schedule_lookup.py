"""Finds the airports and times of a flight number, for the flight editor."""

import logging
from zoneinfo import ZoneInfo

from gatefold.errors import ApiError
from gatefold.flights.feed import FlightFeedError, ScheduledLeg
from gatefold.flights.schemas import FlightSchedule, FlightScheduleQuery
from gatefold.locations.airports import find_airport
from gatefold.providers import get_providers

logger = logging.getLogger(__name__)


def find_flight_schedules(query: FlightScheduleQuery) -> list[FlightSchedule]:
    """Return the legs in order of departure; none if no feed is configured."""
    feed = get_providers().flight_feed
    if feed is None:
        return []
    try:
        legs = feed.fetch_scheduled_legs(
            query.carrier_code, query.flight_number, query.departure_date
        )
    except FlightFeedError as error:
        logger.warning("Schedule lookup failed: %s", error)
        raise ApiError(503, "service_unavailable", "The flight feed did not answer") from None
    schedules = map(_create_schedule, sorted(legs, key=lambda leg: leg.departure_at))
    return [schedule for schedule in schedules if schedule]


def _create_schedule(leg: ScheduledLeg) -> FlightSchedule | None:
    """Return None if an airport is not in the list, since that leg could not be saved."""
    departure_airport, arrival_airport = find_airport(leg.dep_iata), find_airport(leg.arr_iata)
    if departure_airport is None or arrival_airport is None:
        return None
    return FlightSchedule(
        departure_airport=departure_airport,
        arrival_airport=arrival_airport,
        departure_at=leg.departure_at.astimezone(ZoneInfo(departure_airport.time_zone)),
        arrival_at=leg.arrival_at.astimezone(ZoneInfo(arrival_airport.time_zone)),
    )
