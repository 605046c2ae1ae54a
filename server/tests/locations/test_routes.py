import pytest

from gatefold.locations.router import NoRouteError, RouterUnavailableError
from gatefold.locations.schemas import RouteMode
from tests.locations.fakes import LISBON, LISBON_AIRPORT, PORTO


def get_route(client, mode="driving", end=LISBON, **parameters):
    ends = {
        "fromLat": LISBON_AIRPORT.lat,
        "fromLng": LISBON_AIRPORT.lng,
        "toLat": end.lat,
        "toLng": end.lng,
    }
    return client.get("/routes", query_string={**ends, "mode": mode, **parameters})


def test_route_comes_from_the_router(client, router):
    route = get_route(client, "transit", language="de").json

    assert router.requests == [(LISBON_AIRPORT, LISBON, RouteMode.TRANSIT, "de")]
    assert (route["durationSeconds"], route["distanceMeters"]) == (1080, 7100)


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_code"),
    [
        (NoRouteError(RouteMode.DRIVING), 404, "no_route"),
        (RouterUnavailableError("Timeout"), 503, "router_unavailable"),
    ],
)
def test_router_error_is_reported(client, router, error, expected_status, expected_code):
    router.error = error

    response = get_route(client)

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)


def test_unknown_mode_is_refused(client):
    assert get_route(client, "cycling").json["fields"] == {"mode": "enum"}


def test_without_a_router_a_drive_is_a_labelled_straight_line(client):
    route = get_route(client).json

    assert route["isEstimate"]
    assert route["points"] == [LISBON_AIRPORT.model_dump(), LISBON.model_dump()]


@pytest.mark.parametrize(("mode", "expected_minutes"), [("driving", 21), ("walking", 111)])
def test_without_a_router_the_duration_depends_on_the_mode(client, mode, expected_minutes):
    assert round(get_route(client, mode).json["durationSeconds"] / 60) == expected_minutes


def test_without_a_router_transit_is_unavailable(client):
    assert get_route(client, "transit").json["code"] == "mode_unavailable"


def test_without_a_router_there_is_no_route_beyond_100_km(client):
    assert get_route(client, end=PORTO).json["code"] == "no_route"
