"""The Router of a deployment without VALHALLA_URL: estimates from the straight-line distance."""

from gatefold.locations.geometry import calculate_distance_meters, is_in_local_area
from gatefold.locations.router import NoRouteError
from gatefold.locations.schemas import Position, Route, RouteMode

DETOUR_FACTOR = 1.3
WALKING_METERS_PER_SECOND = 4.8 / 3.6
URBAN_METERS_PER_SECOND = 25 / 3.6
HIGHWAY_METERS_PER_SECOND = 75 / 3.6
URBAN_DISTANCE_METERS = 10_000


class EstimateRouter:
    modes = (RouteMode.DRIVING, RouteMode.WALKING)

    def find_route(self, start: Position, end: Position, mode: RouteMode, language: str) -> Route:
        if not is_in_local_area(start, end):
            raise NoRouteError(mode)
        distance_meters = calculate_distance_meters(start, end) * DETOUR_FACTOR
        return Route(
            duration_seconds=estimate_duration_seconds(distance_meters, mode),
            distance_meters=round(distance_meters),
            points=[start, end],
            steps=[],
            summary=None,
            is_estimate=True,
        )


def estimate_duration_seconds(distance_meters: float, mode: RouteMode) -> int:
    """A vehicle covers URBAN_DISTANCE_METERS at city speed and the rest at highway speed."""
    if mode is RouteMode.WALKING:
        return round(distance_meters / WALKING_METERS_PER_SECOND)
    urban_meters = min(distance_meters, URBAN_DISTANCE_METERS)
    highway_meters = distance_meters - urban_meters
    return round(
        urban_meters / URBAN_METERS_PER_SECOND + highway_meters / HIGHWAY_METERS_PER_SECOND
    )
