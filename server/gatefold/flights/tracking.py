"""Stores what the user entered for a flight and subscribes it to polling."""

from datetime import UTC
from zoneinfo import ZoneInfo

from sqlalchemy import inspect

from gatefold.clock import get_current_time
from gatefold.flights.alert_rules import derive_estimates_from_delay
from gatefold.flights.checkin_reminders import CHECKIN_LEAD_TIME
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.models import FlightInfo
from gatefold.flights.poll_queue import enqueue_flight, get_poll_schedule
from gatefold.flights.schemas import FlightInput
from gatefold.flights.status import FlightStatus
from gatefold.flights.tasks import poll_flights
from gatefold.locations.airports import find_airport, require_airport
from gatefold.locations.schemas import Airport
from gatefold.trips.models import Segment
from gatefold.worker import enqueue_after_commit


def apply_flight_input(segment: Segment, flight_input: FlightInput) -> None:
    """Set `segment.flight`, and the segment's zones, addresses and positions from its airports.

    The caller holds the user's row lock and has already set `start_at` and `end_at`.
    """
    # Read first: a later query would flush the segment and clear its attribute history.
    has_new_times = _has_new_times(segment)
    flight = segment.flight or FlightInfo()
    previous_key = segment.flight.key if segment.flight else None
    departure_airport = _resolve_airport("flight.depIata", flight_input.dep_iata, flight.dep_iata)
    arrival_airport = _resolve_airport("flight.arrIata", flight_input.arr_iata, flight.arr_iata)
    if departure_airport:
        _set_departure_airport(segment, flight, departure_airport)
    if arrival_airport:
        _set_arrival_airport(segment, flight, arrival_airport)

    flight.carrier_code = flight_input.carrier_code
    flight.flight_number = flight_input.flight_number
    flight.seat_pref = flight_input.seat_pref
    flight.meal_pref = flight_input.meal_pref or None
    flight.waitlisted = flight_input.waitlisted
    flight.checkin_url = flight_input.checkin_url
    flight.departure_date = segment.start_at.astimezone(ZoneInfo(segment.start_time_zone)).date()
    _reset_status_if_key_changed(flight, previous_key)
    segment.flight = flight

    if has_new_times and flight.estimated_departure_at is not None:
        derive_estimates_from_delay(flight)
    _schedule_checkin_reminder(flight)
    if has_new_times or flight.key != previous_key:
        _schedule_poll(flight)


def _has_new_times(segment: Segment) -> bool:
    attributes = inspect(segment).attrs
    return attributes.start_at.history.has_changes() or attributes.end_at.history.has_changes()


def _resolve_airport(field: str, iata: str, saved_iata: str | None) -> Airport | None:
    """Return None for a saved code that has left the airport list; its stored details remain."""
    return find_airport(iata) if iata == saved_iata else require_airport(field, iata)


def _set_departure_airport(segment: Segment, flight: FlightInfo, airport: Airport) -> None:
    segment.start_time_zone = airport.time_zone
    segment.address, segment.lat, segment.lng = airport.name, airport.lat, airport.lng
    flight.dep_iata = airport.iata
    flight.dep_city = airport.city
    flight.dep_country_code = airport.country_code


def _set_arrival_airport(segment: Segment, flight: FlightInfo, airport: Airport) -> None:
    segment.end_time_zone = airport.time_zone
    segment.end_address, segment.end_lat, segment.end_lng = airport.name, airport.lat, airport.lng
    flight.arr_iata = airport.iata
    flight.arr_city = airport.city
    flight.arr_country_code = airport.country_code


def _reset_status_if_key_changed(flight: FlightInfo, previous_key: FlightKey | None) -> None:
    if flight.key == previous_key:
        return
    # alert_count keeps its value, since it makes the segment's notification keys unique.
    flight.status = FlightStatus.SCHEDULED
    flight.delay_minutes = flight.alerted_delay_minutes = 0
    flight.gate = flight.previous_gate = None
    flight.terminal = flight.previous_terminal = None
    flight.estimated_departure_at = flight.estimated_arrival_at = None
    flight.observed_at = flight.status_updated_at = None


def _schedule_checkin_reminder(flight: FlightInfo) -> None:
    departure_at = flight.segment.start_at.astimezone(UTC)
    is_upcoming = departure_at > get_current_time()
    flight.checkin_reminder_at = departure_at - CHECKIN_LEAD_TIME if is_upcoming else None


def _schedule_poll(flight: FlightInfo) -> None:
    now = get_current_time()
    schedule = get_poll_schedule(flight)
    if schedule.is_in_window(now):
        enqueue_flight(flight.key, now)
        enqueue_after_commit(poll_flights)
    elif now < schedule.window_start:
        enqueue_flight(flight.key, schedule.window_start)
