from unittest.mock import Mock

from gatefold.flights.feed import FlightFeedError, ScheduledLeg
from tests.flights.support import ARRIVAL_AT, DEPARTURE_AT

PATH = "/flight-schedules?carrierCode=tp&flightNumber=0573&departureDate=2027-05-10"


def build_leg(arr_iata="LIS"):
    return ScheduledLeg(
        dep_iata="FRA", arr_iata=arr_iata, departure_at=DEPARTURE_AT, arrival_at=ARRIVAL_AT
    )


def test_schedule_has_airports_and_local_times(feed, client):
    feed.legs = [build_leg()]

    [schedule] = client.get(PATH).json["items"]

    assert schedule["arrivalAirport"]["city"] == "Lisbon"
    assert schedule["departureAt"] == "2027-05-10T13:35:00+02:00"
    assert schedule["arrivalAt"] == "2027-05-10T15:50:00+01:00"


def test_leg_with_an_unknown_airport_is_omitted(feed, client):
    feed.legs = [build_leg(arr_iata="QQQ")]

    assert client.get(PATH).json == {"items": []}


def test_server_without_a_feed_finds_no_schedule(client):
    assert client.get(PATH).json == {"items": []}


def test_feed_failure_is_a_503(feed, client):
    feed.fetch_scheduled_legs = Mock(side_effect=FlightFeedError("Response has status 429"))

    assert client.get(PATH).status_code == 503
