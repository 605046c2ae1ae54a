"""Applies a feed observation to one segment's flight and selects the changes to alert."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gatefold.flights.feed import MAX_DELAY_MINUTES, FlightObservation
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import DELAY_THRESHOLD_MINUTES, FlightStatus, resolve_status
from gatefold.notifications.schemas import (
    NO_CHANGES,
    AssignmentChange,
    DelayChange,
    FlightChanges,
    StatusChange,
)


def apply_observation(
    flight: FlightInfo, observation: FlightObservation, now: datetime
) -> FlightChanges:
    """Update `flight` in place and return the changes to alert, or NO_CHANGES."""
    # Without the clamp, one timestamp in the future would make every later observation outdated.
    observed_at = min(observation.observed_at, now)
    if flight.observed_at is not None and observed_at < flight.observed_at:
        return NO_CHANGES
    is_baseline = flight.observed_at is None
    flight.observed_at = observed_at
    flight.status_updated_at = now
    if flight.status.is_final:
        return NO_CHANGES

    accepts_assignments = flight.status.is_before_departure
    _update_estimates(flight, observation)
    changes = FlightChanges(
        status=_update_status(flight, observation.status),
        gate=_update_gate(flight, observation.gate) if accepts_assignments else None,
        terminal=_update_terminal(flight, observation.terminal) if accepts_assignments else None,
        delay=None if flight.status.is_final else _update_alerted_delay(flight),
    )
    if flight.status is FlightStatus.CANCELLED:
        return NO_CHANGES.model_copy(update={"status": changes.status})
    if is_baseline:
        return NO_CHANGES.model_copy(update={"delay": changes.delay})
    return changes


def derive_estimates_from_delay(flight: FlightInfo) -> None:
    """Set both estimates to the segment's scheduled times plus `flight.delay_minutes`."""
    delay = timedelta(minutes=flight.delay_minutes)
    segment = flight.segment
    flight.estimated_departure_at = segment.start_at + delay
    flight.estimated_arrival_at = segment.end_at + delay if segment.end_at else None


def _update_estimates(flight: FlightInfo, observation: FlightObservation) -> None:
    delay_minutes = observation.delay_minutes
    if delay_minutes is None and observation.estimated_departure_at is not None:
        delay = observation.estimated_departure_at - flight.segment.start_at
        delay_minutes = delay // timedelta(minutes=1)
    if delay_minutes is not None:
        flight.delay_minutes = min(max(delay_minutes, 0), MAX_DELAY_MINUTES)
        derive_estimates_from_delay(flight)
    if observation.estimated_departure_at is not None:
        flight.estimated_departure_at = observation.estimated_departure_at
    if observation.estimated_arrival_at is not None:
        flight.estimated_arrival_at = observation.estimated_arrival_at


def _update_status(flight: FlightInfo, reported_status: FlightStatus) -> StatusChange | None:
    previous_status = flight.status
    flight.status = resolve_status(previous_status, reported_status, flight.delay_minutes)
    if flight.status is previous_status:
        return None
    return StatusChange(previous=previous_status, current=flight.status)


def _update_gate(flight: FlightInfo, gate: str | None) -> AssignmentChange | None:
    if not gate or gate == flight.gate:
        return None
    flight.previous_gate, flight.gate = flight.gate, gate
    return AssignmentChange(previous=flight.previous_gate, current=gate)


def _update_terminal(flight: FlightInfo, terminal: str | None) -> AssignmentChange | None:
    if not terminal or terminal == flight.terminal:
        return None
    flight.previous_terminal, flight.terminal = flight.terminal, terminal
    return AssignmentChange(previous=flight.previous_terminal, current=terminal)


def _update_alerted_delay(flight: FlightInfo) -> DelayChange | None:
    previous_minutes, current_minutes = flight.alerted_delay_minutes, flight.delay_minutes
    was_delayed = previous_minutes >= DELAY_THRESHOLD_MINUTES
    is_delayed = current_minutes >= DELAY_THRESHOLD_MINUTES
    has_moved = abs(current_minutes - previous_minutes) >= DELAY_THRESHOLD_MINUTES
    if was_delayed == is_delayed and not has_moved:
        return None
    flight.alerted_delay_minutes = current_minutes
    departure_at = flight.estimated_departure_at or flight.segment.start_at
    return DelayChange(
        previous_minutes=previous_minutes,
        current_minutes=current_minutes,
        estimated_departure_at=departure_at.astimezone(ZoneInfo(flight.segment.start_time_zone)),
    )
