"""Distances between positions on the globe."""

import math
from typing import Protocol

EARTH_RADIUS_METERS = 6_371_008.8
LOCAL_AREA_RADIUS_METERS = 100_000


class HasPosition(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def calculate_distance_meters(start: HasPosition, end: HasPosition) -> float:
    """Return the great-circle distance between `start` and `end` (haversine formula)."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_delta = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_delta / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1.0, math.sqrt(haversine)))


def is_in_local_area(position: HasPosition, center: HasPosition) -> bool:
    return calculate_distance_meters(position, center) <= LOCAL_AREA_RADIUS_METERS
