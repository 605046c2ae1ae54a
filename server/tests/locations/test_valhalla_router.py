import polyline
import pytest

from gatefold.locations.router import ModeUnavailableError, NoRouteError, RouterUnavailableError
from gatefold.locations.schemas import Maneuver, RouteMode
from gatefold.locations.valhalla_router import ValhallaRouter
from tests.locations.fakes import LISBON, LISBON_AIRPORT


def build_maneuver(maneuver_type, length=1.0, **fields):
    return {"type": maneuver_type, "instruction": "Go.", "time": 60.4, "length": length, **fields}


def build_response(*maneuvers):
    shape = polyline.encode([(end.lat, end.lng) for end in (LISBON_AIRPORT, LISBON)], 6)
    leg = {"shape": shape, "maneuvers": maneuvers}
    return {"trip": {"summary": {"time": 1080.2, "length": 7.1}, "legs": [leg]}}


@pytest.fixture
def find_route(httpserver, httpserver_url):
    def find_route_with_response(body, mode=RouteMode.DRIVING, status=200):
        httpserver.expect_request("/route", method="POST").respond_with_json(body, status)
        router = ValhallaRouter(httpserver_url)
        return router.find_route(LISBON_AIRPORT, LISBON, mode, "de")

    return find_route_with_response


def test_request_names_the_ends_costing_and_language(httpserver, find_route):
    find_route(build_response(), RouteMode.WALKING)

    ((request, _),) = httpserver.log
    assert request.json == {
        "locations": [{"lat": 38.7813, "lon": -9.1359}, {"lat": 38.72, "lon": -9.13}],
        "costing": "pedestrian",
        "units": "kilometers",
        "language": "de",
    }


def test_summary_is_converted_to_seconds_and_meters(find_route):
    route = find_route(build_response())

    assert (route.duration_seconds, route.distance_meters) == (1080, 7100)


def test_shape_is_decoded_with_six_digits(find_route):
    assert find_route(build_response()).points == [LISBON_AIRPORT, LISBON]


def test_maneuver_types_are_mapped(find_route):
    route = find_route(build_response(*map(build_maneuver, (1, 15, 4))))

    maneuvers = [step.maneuver for step in route.steps]
    assert maneuvers == [Maneuver.DEPART, Maneuver.LEFT, Maneuver.ARRIVE]


def test_unknown_maneuver_type_is_straight(find_route):
    [step] = find_route(build_response(build_maneuver(99))).steps

    assert step.maneuver is Maneuver.STRAIGHT


def test_summary_is_the_street_followed_the_farthest(find_route):
    body = build_response(
        build_maneuver(1, 2.0, street_names=["Av. Almirante Reis"]),
        build_maneuver(10, 3.0, street_names=["Rua da Palma"]),
        build_maneuver(15, 2.0, street_names=["Av. Almirante Reis"]),
    )

    assert find_route(body).summary == "Av. Almirante Reis"


def test_transit_summary_lists_the_lines(find_route):
    body = build_response(
        build_maneuver(30, transit_info={"long_name": "Linha Verde"}),
        build_maneuver(31, transit_info={"short_name": "28E", "long_name": "Graça"}),
    )

    assert find_route(body, RouteMode.TRANSIT).summary == "Linha Verde, 28E"


def test_transit_route_that_only_walks_is_no_route(find_route):
    with pytest.raises(NoRouteError):
        find_route(build_response(build_maneuver(1)), RouteMode.TRANSIT)


@pytest.mark.parametrize(
    ("error_code", "mode", "expected_error"),
    [
        (442, RouteMode.DRIVING, NoRouteError),
        (171, RouteMode.WALKING, NoRouteError),
        (170, RouteMode.DRIVING, NoRouteError),
        (170, RouteMode.TRANSIT, ModeUnavailableError),
        (100, RouteMode.DRIVING, RouterUnavailableError),
    ],
)
def test_error_code_is_mapped(find_route, error_code, mode, expected_error):
    with pytest.raises(expected_error):
        find_route({"error_code": error_code}, mode, status=400)


@pytest.mark.parametrize("status", [200, 400, 500])
def test_invalid_response_is_unavailable(find_route, status):
    with pytest.raises(RouterUnavailableError):
        find_route({}, status=status)


def test_connection_error_is_unavailable(closed_port):
    router = ValhallaRouter(f"http://127.0.0.1:{closed_port}")

    with pytest.raises(RouterUnavailableError):
        router.find_route(LISBON_AIRPORT, LISBON, RouteMode.DRIVING, "en")
