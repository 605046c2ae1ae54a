"""The Router adapter for Valhalla's `/route` endpoint."""

from collections import defaultdict
from http import HTTPStatus

import polyline
import requests
from pydantic import BaseModel, ValidationError

from gatefold.errors import ApiError
from gatefold.http_client import http_client
from gatefold.locations.router import ModeUnavailableError, NoRouteError, RouterUnavailableError
from gatefold.locations.schemas import Maneuver, Position, Route, RouteMode, RouteStep

SHAPE_PRECISION = 6
METERS_PER_KILOMETER = 1000
COSTINGS = {
    RouteMode.DRIVING: "auto",
    RouteMode.TRANSIT: "multimodal",
    RouteMode.WALKING: "pedestrian",
}
DEPART_NOW = {"type": 0}
# Too far (154), too far from a stop (155, 156, 440), unconnected (170, 441, 442), no road (171).
NO_ROUTE_ERROR_CODES = {154, 155, 156, 170, 171, 440, 441, 442}
UNCONNECTED_ERROR_CODE = 170
MANEUVER_TYPES = {
    Maneuver.DEPART: (1, 2, 3),
    Maneuver.ARRIVE: (4, 5, 6),
    Maneuver.RIGHT: (9, 10, 11, 18, 20, 23, 37),
    Maneuver.UTURN: (12, 13),
    Maneuver.LEFT: (14, 15, 16, 19, 21, 24, 38),
    Maneuver.ROUNDABOUT: (26, 27),
    Maneuver.FERRY: (28, 29),
    Maneuver.TRANSIT: (30, 31, 32),
    Maneuver.WALK: (33, 34, 35, 36),
}
MANEUVERS_BY_TYPE = {
    maneuver_type: maneuver
    for maneuver, maneuver_types in MANEUVER_TYPES.items()
    for maneuver_type in maneuver_types
}


class ValhallaTransitInfo(BaseModel):
    short_name: str | None = None
    long_name: str | None = None


class ValhallaManeuver(BaseModel):
    type: int
    instruction: str
    time: float
    length: float
    street_names: list[str] = []
    transit_info: ValhallaTransitInfo | None = None


class ValhallaLeg(BaseModel):
    shape: str
    maneuvers: list[ValhallaManeuver]


class ValhallaSummary(BaseModel):
    time: float
    length: float


class ValhallaTrip(BaseModel):
    summary: ValhallaSummary
    legs: tuple[ValhallaLeg]


class ValhallaResponse(BaseModel):
    trip: ValhallaTrip


class ValhallaError(BaseModel):
    error_code: int


class ValhallaRouter:
    modes = tuple(COSTINGS)

    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url}/route"

    def find_route(self, start: Position, end: Position, mode: RouteMode, language: str) -> Route:
        body: dict[str, object] = {
            "locations": [{"lat": position.lat, "lon": position.lng} for position in (start, end)],
            "costing": COSTINGS[mode],
            "units": "kilometers",
            "language": language,
        }
        if mode is RouteMode.TRANSIT:
            body["date_time"] = DEPART_NOW
        try:
            response = http_client.post(self._url, json=body)
            if response.status_code == HTTPStatus.BAD_REQUEST:
                raise _convert_error(ValhallaError.model_validate_json(response.content), mode)
            response.raise_for_status()
            trip = ValhallaResponse.model_validate_json(response.content).trip
        except (requests.RequestException, ValidationError) as error:
            raise RouterUnavailableError(type(error).__name__) from None

        # Where no timetable helps, the multimodal costing returns a walk.
        if mode is RouteMode.TRANSIT and not any(
            maneuver.transit_info for maneuver in trip.legs[0].maneuvers
        ):
            raise NoRouteError(mode)
        return _convert_trip(trip)


def _convert_error(error: ValhallaError, mode: RouteMode) -> ApiError:
    # Valhalla reports an area without timetables as unconnected.
    if mode is RouteMode.TRANSIT and error.error_code == UNCONNECTED_ERROR_CODE:
        return ModeUnavailableError(mode)
    if error.error_code in NO_ROUTE_ERROR_CODES:
        return NoRouteError(mode)
    return RouterUnavailableError(f"error_code={error.error_code}")


def _convert_trip(trip: ValhallaTrip) -> Route:
    (leg,) = trip.legs
    return Route(
        duration_seconds=round(trip.summary.time),
        distance_meters=round(trip.summary.length * METERS_PER_KILOMETER),
        points=[
            Position(lat=lat, lng=lng) for lat, lng in polyline.decode(leg.shape, SHAPE_PRECISION)
        ],
        steps=[
            RouteStep(
                instruction=maneuver.instruction,
                maneuver=MANEUVERS_BY_TYPE.get(maneuver.type, Maneuver.STRAIGHT),
                distance_meters=round(maneuver.length * METERS_PER_KILOMETER),
                duration_seconds=round(maneuver.time),
            )
            for maneuver in leg.maneuvers
        ],
        summary=_summarize_maneuvers(leg.maneuvers),
        is_estimate=False,
    )


def _summarize_maneuvers(maneuvers: list[ValhallaManeuver]) -> str | None:
    """Return the transit lines in order, or else the street that is followed the farthest."""
    lines = [maneuver.transit_info for maneuver in maneuvers if maneuver.transit_info]
    if lines:
        line_names = (line.short_name or line.long_name for line in lines)
        return ", ".join(dict.fromkeys(filter(None, line_names))) or None

    lengths_by_street: defaultdict[str, float] = defaultdict(float)
    for maneuver in maneuvers:
        if maneuver.street_names:
            lengths_by_street[maneuver.street_names[0]] += maneuver.length
    return max(lengths_by_street, key=lengths_by_street.__getitem__, default=None)
