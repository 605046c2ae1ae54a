"""Runs the adapter against a real Valhalla with Helsinki tiles. See docs/locations.md."""

import os

import pytest

from gatefold.locations.geometry import calculate_distance_meters
from gatefold.locations.router import ModeUnavailableError, NoRouteError
from gatefold.locations.schemas import Maneuver, Position, RouteMode
from gatefold.locations.valhalla_router import ValhallaRouter

VALHALLA_URL = os.environ.get("TEST_VALHALLA_URL")
STATION = Position(lat=60.1699, lng=24.9384)
MARKET_SQUARE = Position(lat=60.1675, lng=24.9520)
OPEN_SEA = Position(lat=59.8, lng=24.9)

pytestmark = pytest.mark.skipif(not VALHALLA_URL, reason="TEST_VALHALLA_URL is not set")


def find_route(mode, end=MARKET_SQUARE, language="en"):
    return ValhallaRouter(VALHALLA_URL).find_route(STATION, end, mode, language)


@pytest.mark.parametrize("mode", [RouteMode.DRIVING, RouteMode.WALKING])
def test_line_connects_the_two_positions(mode):
    points = find_route(mode).points

    assert calculate_distance_meters(points[0], STATION) < 50
    assert calculate_distance_meters(points[-1], MARKET_SQUARE) < 50


def test_steps_add_up_to_the_route():
    route = find_route(RouteMode.DRIVING)

    step_meters = sum(step.distance_meters for step in route.steps)
    assert step_meters == pytest.approx(route.distance_meters, rel=0.02)


def test_steps_run_from_departure_to_arrival():
    first_step, *_, last_step = find_route(RouteMode.WALKING).steps

    assert (first_step.maneuver, last_step.maneuver) == (Maneuver.DEPART, Maneuver.ARRIVE)


def test_walking_takes_longer_than_driving():
    walk, drive = find_route(RouteMode.WALKING), find_route(RouteMode.DRIVING)

    assert walk.duration_seconds > drive.duration_seconds > 0


def test_instructions_are_in_the_requested_language():
    assert "Richtung" in find_route(RouteMode.DRIVING, language="de").steps[0].instruction


def test_unsupported_language_gives_english():
    assert find_route(RouteMode.DRIVING, language="zu").steps[0].instruction.startswith("Drive")


def test_position_without_roads_has_no_route():
    with pytest.raises(NoRouteError):
        find_route(RouteMode.DRIVING, end=OPEN_SEA)


def test_transit_without_timetables_is_unavailable():
    with pytest.raises(ModeUnavailableError):
        find_route(RouteMode.TRANSIT)
