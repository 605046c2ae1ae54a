"""Finds the transfers of a trip for which the user has arranged no transport."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from gatefold.destinations.schemas import RideStop, SuggestedRide
from gatefold.locations.geometry import calculate_distance_meters, is_in_local_area
from gatefold.trips.models import Segment, SegmentType

AFTER_LANDING = timedelta(minutes=40)
BEFORE_DEPARTURE = timedelta(hours=3)
BEFORE_CAR_PICKUP = timedelta(minutes=30)
# Check-in and check-out times are nominal: a traveller may arrive earlier or leave later.
STAY_MARGIN = timedelta(hours=18)
# Another flight, taxi or car this close to a transfer makes a ride needless.
TRANSPORT_MARGIN = timedelta(hours=4)
MIN_RIDE_METERS = 1000


def list_rides(segments: Sequence[Segment]) -> Iterator[SuggestedRide]:
    """Yield rides between a hotel and an airport or rental agency, in the order of `segments`."""
    hotels = [segment for segment in segments if segment.type is SegmentType.HOTEL]
    transports = [segment for segment in segments if segment.type is not SegmentType.HOTEL]
    for segment in transports:
        if segment.type is SegmentType.TAXI:
            continue
        others = [other for other in transports if other is not segment]

        start = get_start_stop(segment)
        lead_time = BEFORE_DEPARTURE if segment.type is SegmentType.FLIGHT else BEFORE_CAR_PICKUP
        if start and (hotel := _find_hotel_stop(hotels, others, start, segment.start_at)):
            pickup_at = (segment.start_at - lead_time).astimezone(ZoneInfo(segment.start_time_zone))
            yield SuggestedRide(pickup=hotel, drop_off=start, pickup_at=pickup_at)

        airport = _get_arrival_stop(segment)
        if not (airport and segment.end_at and segment.end_time_zone):
            continue
        if hotel := _find_hotel_stop(hotels, others, airport, segment.end_at):
            pickup_at = (segment.end_at + AFTER_LANDING).astimezone(ZoneInfo(segment.end_time_zone))
            yield SuggestedRide(pickup=airport, drop_off=hotel, pickup_at=pickup_at)


def get_start_stop(segment: Segment) -> RideStop | None:
    if segment.lat is None or segment.lng is None:
        return None
    address = segment.address or segment.title
    name = address if segment.type is SegmentType.FLIGHT else segment.title
    return RideStop(name=name, address=address, lat=segment.lat, lng=segment.lng)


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
