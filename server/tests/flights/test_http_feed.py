import socket
from datetime import date

import pytest

from gatefold.flights.feed import FlightFeedError
from gatefold.flights.http_feed import HttpFlightStatusFeed
from tests.flights.support import DEPARTURE_AT, FLIGHT_KEY

STATUS_PATH = "/flights/TP/573/2027-05-10/FRA"
SCHEDULE_PATH = "/flights/TP/573/2027-05-10"
OBSERVATION = {"observedAt": "2027-05-10T09:00:00Z", "status": "boarding", "gate": " C4 "}


@pytest.fixture
def http_feed(httpserver_url):
    return HttpFlightStatusFeed(httpserver_url)


def create_feed_for_port(port):
    return HttpFlightStatusFeed(f"http://127.0.0.1:{port}", timeout_seconds=0.1)


def test_observation_is_parsed(httpserver, http_feed):
    httpserver.expect_request(STATUS_PATH).respond_with_json({**OBSERVATION, "aircraft": "A321"})

    observation = http_feed.fetch_observation(FLIGHT_KEY)

    assert (observation.status, observation.gate) == ("boarding", "C4")


def test_unknown_flight_has_no_observation(httpserver, http_feed):
    httpserver.expect_request(STATUS_PATH).respond_with_data(status=404)

    assert http_feed.fetch_observation(FLIGHT_KEY) is None


@pytest.mark.parametrize("status", [401, 429, 500, 503])
def test_error_status_raises(httpserver, http_feed, status):
    httpserver.expect_request(STATUS_PATH).respond_with_json(OBSERVATION, status=status)

    with pytest.raises(FlightFeedError, match=str(status)):
        http_feed.fetch_observation(FLIGHT_KEY)


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "diverted"},
        {"observedAt": "2027-05-10T09:00:00"},
        {"gate": "C4\nBcc: other@example.com"},
        {"delayMinutes": 10**12},
        {"estimatedArrivalAt": "9999-12-31T23:59:00Z"},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_invalid_field_raises(httpserver, http_feed, fields):
    httpserver.expect_request(STATUS_PATH).respond_with_json(OBSERVATION | fields)

    with pytest.raises(FlightFeedError, match=next(iter(fields))):
        http_feed.fetch_observation(FLIGHT_KEY)


def test_body_that_is_not_json_raises(httpserver, http_feed):
    httpserver.expect_request(STATUS_PATH).respond_with_data("<html>Maintenance</html>")

    with pytest.raises(FlightFeedError, match="Invalid JSON"):
        http_feed.fetch_observation(FLIGHT_KEY)


def test_unreachable_feed_raises(closed_port):
    with pytest.raises(FlightFeedError, match="Connect"):
        create_feed_for_port(closed_port).fetch_observation(FLIGHT_KEY)


def test_feed_that_never_answers_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        feed = create_feed_for_port(listener.getsockname()[1])

        with pytest.raises(FlightFeedError, match="Timeout"):
            feed.fetch_observation(FLIGHT_KEY)


def test_scheduled_legs_are_parsed(httpserver, http_feed):
    leg = {
        "depIata": "FRA",
        "arrIata": "LIS",
        "departureAt": "2027-05-10T13:35:00+02:00",
        "arrivalAt": "2027-05-10T15:50:00+01:00",
    }
    httpserver.expect_request(SCHEDULE_PATH).respond_with_json({"items": [leg]})

    [parsed_leg] = http_feed.fetch_scheduled_legs("TP", "573", date(2027, 5, 10))

    assert (parsed_leg.arr_iata, parsed_leg.departure_at) == ("LIS", DEPARTURE_AT)


def test_unknown_flight_has_no_scheduled_legs(httpserver, http_feed):
    httpserver.expect_request(SCHEDULE_PATH).respond_with_data(status=404)

    assert http_feed.fetch_scheduled_legs("TP", "573", date(2027, 5, 10)) == []


def test_credentials_in_the_base_url_become_basic_authentication(httpserver):
    httpserver.expect_request(STATUS_PATH).respond_with_json(OBSERVATION)
    feed = HttpFlightStatusFeed(f"http://gatefold:secret@{httpserver.host}:{httpserver.port}")

    feed.fetch_observation(FLIGHT_KEY)

    [(request, _)] = httpserver.log
    assert dict(request.authorization.parameters) == {"username": "gatefold", "password": "secret"}
