from enum import StrEnum


class FlightStatus(StrEnum):
    SCHEDULED = "scheduled"
    DELAYED = "delayed"
    BOARDING = "boarding"
    DEPARTED = "departed"
    LANDED = "landed"
    CANCELLED = "cancelled"

    @property
    def is_before_departure(self) -> bool:
        return self in (FlightStatus.SCHEDULED, FlightStatus.DELAYED, FlightStatus.BOARDING)

    @property
    def is_final(self) -> bool:
        return self in (FlightStatus.LANDED, FlightStatus.CANCELLED)


DELAY_THRESHOLD_MINUTES = 15

_ALLOWED_TRANSITIONS: dict[FlightStatus, set[FlightStatus]] = {
    FlightStatus.SCHEDULED: {
        FlightStatus.DELAYED,
        FlightStatus.BOARDING,
        FlightStatus.DEPARTED,
        FlightStatus.LANDED,
        FlightStatus.CANCELLED,
    },
    FlightStatus.DELAYED: {
        FlightStatus.SCHEDULED,
        FlightStatus.BOARDING,
        FlightStatus.DEPARTED,
        FlightStatus.LANDED,
        FlightStatus.CANCELLED,
    },
    FlightStatus.BOARDING: {
        FlightStatus.DELAYED,
        FlightStatus.DEPARTED,
        FlightStatus.LANDED,
        FlightStatus.CANCELLED,
    },
    FlightStatus.DEPARTED: {FlightStatus.LANDED, FlightStatus.CANCELLED},
    FlightStatus.LANDED: set(),
    FlightStatus.CANCELLED: set(),
}


def resolve_status(
    current_status: FlightStatus, reported_status: FlightStatus, delay_minutes: int
) -> FlightStatus:
    """Return the next status, or `current_status` if the transition is not allowed.

    Feeds disagree on when a flight counts as delayed, so `delay_minutes` alone decides between
    `scheduled` and `delayed`.
    """
    next_status = reported_status
    if reported_status in (FlightStatus.SCHEDULED, FlightStatus.DELAYED):
        is_delayed = delay_minutes >= DELAY_THRESHOLD_MINUTES
        next_status = FlightStatus.DELAYED if is_delayed else FlightStatus.SCHEDULED
    return next_status if next_status in _ALLOWED_TRANSITIONS[current_status] else current_status
