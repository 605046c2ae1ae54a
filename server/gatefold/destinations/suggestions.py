"""Combines the sights and rides of a trip into suggestions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from gatefold.bookings.samples.prices import approximate_price, convert_euros
from gatefold.bookings.samples.taxi_fares import estimate_taxi_fare
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.destinations.rides import get_start_stop, list_rides
from gatefold.destinations.schemas import (
    ArtworkUrl,
    PriceHint,
    SuggestedRide,
    Suggestion,
    SuggestionKind,
    SuggestionList,
)
from gatefold.destinations.sights import Sight
from gatefold.locations.cities import find_nearest_city
from gatefold.locations.geometry import HasPosition, calculate_distance_meters, is_in_local_area
from gatefold.locations.schemas import Position
from gatefold.providers import get_providers
from gatefold.trips.models import Segment, SegmentType
from gatefold.trips.schemas import TripSchema
from gatefold.trips.trip_service import get_trip

MAX_RIDE_COUNT = 3


def list_suggestions(user_id: UUID, trip_id: UUID) -> SuggestionList:
    """Return the nearest sight, the next rides, then the other sights."""
    trip = get_trip(user_id, trip_id)
    segments = db.session.scalars(
        select(Segment)
        .options(joinedload(Segment.flight))
        .where(Segment.trip_id == trip_id)
        .order_by(Segment.start_at)
    ).all()
    now = get_current_time()
    rides = [ride for ride in list_rides(segments) if ride.pickup_at > now][:MAX_RIDE_COUNT]
    hotels = [segment for segment in segments if segment.type is SegmentType.HOTEL]
    activities = _list_activities(trip, hotels)
    return SuggestionList(
        items=[*activities[:1], *map(_create_ride_suggestion, rides), *activities[1:]]
    )


def _list_activities(trip: TripSchema, hotels: list[Segment]) -> list[Suggestion]:
    if trip.destination_lat is None or trip.destination_lng is None:
        return []
    center = Position(lat=trip.destination_lat, lng=trip.destination_lng)
    hotel_stops = filter(None, map(get_start_stop, hotels))
    hotel_stop = next((stop for stop in hotel_stops if is_in_local_area(stop, center)), None)
    activities = [
        _create_sight_suggestion(sight, hotel_stop or center, trip.destination_country_code or "")
        for sight in get_providers().sight_provider.list_sights(center)
    ]
    return sorted(activities, key=lambda activity: activity.distance_meters)


def _create_sight_suggestion(sight: Sight, origin: HasPosition, country_code: str) -> Suggestion:
    zero_price = PriceHint.model_validate(convert_euros(0, country_code))
    return Suggestion(
        kind=SuggestionKind.ACTIVITY,
        title=sight.title,
        image_url=ArtworkUrl(f"artwork:{sight.artwork}"),
        lat=sight.lat,
        lng=sight.lng,
        distance_meters=round(calculate_distance_meters(origin, sight)),
        price_hint=zero_price if sight.is_free else None,
    )


def _create_ride_suggestion(ride: SuggestedRide) -> Suggestion:
    distance_meters = calculate_distance_meters(ride.pickup, ride.drop_off)
    fare = estimate_taxi_fare(distance_meters, find_nearest_city(ride.pickup).country_code)
    return Suggestion(
        kind=SuggestionKind.TAXI,
        title=ride.drop_off.name,
        image_url=ArtworkUrl.TAXI,
        lat=ride.drop_off.lat,
        lng=ride.drop_off.lng,
        distance_meters=round(distance_meters),
        price_hint=PriceHint.model_validate(approximate_price(fare)),
        ride=ride,
    )
