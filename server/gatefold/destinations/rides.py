"""Finds the transfers of a trip for which the user has arranged no transport."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gatefold.destinations.schemas import RideStop, SuggestedRide
from gatefold.flights.status import FlightStatus
from gatefold.locations.geometry import calculate_distance_meters, is_in_local_area
from gatefold.trips.models import Segment, SegmentType

PICKUP_DELAY_AFTER_LANDING = timedelta(minutes=40)
FLIGHT_LEAD_TIME = timedelta(hours=3)
CAR_RENTAL_LEAD_TIME = timedelta(minutes=30)
# Check-in and check-out times are nominal: a traveller may arrive earlier or leave later.
STAY_MARGIN = timedelta(hours=18)
# Another flight, taxi or car this close to a transfer makes a ride needless.
TRANSPORT_MARGIN = timedelta(hours=4)
MIN_RIDE_METERS = 1000


def list_rides(segments: Sequence[Segment]) -> Iterator[SuggestedRide]:
    """Yield rides between a hotel and an airport or rental agency, in the order of `segments`."""
    hotels = [segment for segment in segments if segment.type is SegmentType.HOTEL]
    transports = [
        segment
        for segment in segments
        if segment.type is not SegmentType.HOTEL and not _is_cancelled(segment)
    ]
    for segment in transports:
        if segment.type is SegmentType.TAXI:
            continue
        other_transports = [other for other in transports if other is not segment]

        start = get_start_stop(segment)
        start_at = _get_expected_start(segment)
        lead_time = FLIGHT_LEAD_TIME if segment.type is SegmentType.FLIGHT else CAR_RENTAL_LEAD_TIME
        if start and (hotel := _find_hotel_stop(hotels, other_transports, start, start_at)):
            yield _create_ride(hotel, start, start_at - lead_time, segment.start_time_zone)

        airport = _get_arrival_stop(segment)
        end_at = _get_expected_end(segment)
        if not (airport and end_at and segment.end_time_zone):
            continue
        if hotel := _find_hotel_stop(hotels, other_transports, airport, end_at):
            yield _create_ride(
                airport, hotel, end_at + PICKUP_DELAY_AFTER_LANDING, segment.end_time_zone
            )


def get_start_stop(segment: Segment) -> RideStop | None:
    if segment.lat is None or segment.lng is None:
        return None
    address = segment.address or segment.title
    name = address if segment.type is SegmentType.FLIGHT else segment.title
    return RideStop(name=name, address=address, lat=segment.lat, lng=segment.lng)


def _create_ride(
    pickup: RideStop, drop_off: RideStop, pickup_at: datetime, time_zone: str
) -> SuggestedRide:
    return SuggestedRide(
        pickup=pickup,
        drop_off=drop_off,
        pickup_at=pickup_at.astimezone(ZoneInfo(time_zone)),
        pickup_time_zone=time_zone,
    )


def _is_cancelled(segment: Segment) -> bool:
    return segment.flight is not None and segment.flight.status is FlightStatus.CANCELLED


def _get_expected_start(segment: Segment) -> datetime:
    return (segment.flight.estimated_departure_at if segment.flight else None) or segment.start_at


def _get_expected_end(segment: Segment) -> datetime | None:
    return (segment.flight.estimated_arrival_at if segment.flight else None) or segment.end_at


def _get_arrival_stop(segment: Segment) -> RideStop | None:
    if segment.type is not SegmentType.FLIGHT or segment.end_lat is None or segment.end_lng is None:
        return None
    name = segment.end_address or segment.title
    return RideStop(name=name, address=name, lat=segment.end_lat, lng=segment.end_lng)


def _is_near_in_time(segment: Segment, instant: datetime, margin: timedelta) -> bool:
    return segment.start_at - margin <= instant <= (segment.end_at or segment.start_at) + margin


def _find_hotel_stop(
    hotels: Sequence[Segment], transports: Sequence[Segment], stop: RideStop, instant: datetime
) -> RideStop | None:
    """Return the hotel that needs a ride to or from `stop` at `instant`, if there is one."""
    if any(_is_near_in_time(transport, instant, TRANSPORT_MARGIN) for transport in transports):
        return None
    for hotel in hotels:
        if (
            _is_near_in_time(hotel, instant, STAY_MARGIN)
            and (hotel_stop := get_start_stop(hotel))
            and is_in_local_area(hotel_stop, stop)
            and calculate_distance_meters(hotel_stop, stop) >= MIN_RIDE_METERS
        ):
            return hotel_stop
    return None
