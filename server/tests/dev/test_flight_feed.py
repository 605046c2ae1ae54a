import pytest

from dev.flight_feed import FlightReport, ScriptedFlightFeed
from dev.flights import poll_flight
from dev.send_flight_event import SCRIPTS
from tests.factories import create_flight
from tests.flights.support import ARRIVAL_AT, DEPARTURE_AT, FLIGHT_KEY, list_notifications


def replay_script(feed, clock, name):
    for report in SCRIPTS[name]:
        clock.advance(seconds=1)
        feed.publish_report(FLIGHT_KEY, FlightReport.model_validate(report))
        poll_flight(FLIGHT_KEY)


def test_flight_is_unknown_until_its_first_report(scripted_feed):
    assert scripted_feed.fetch_observation(FLIGHT_KEY) is None


def test_reports_accumulate(scripted_feed):
    scripted_feed.publish_report(FLIGHT_KEY, FlightReport(gate="B12", status="boarding"))
    scripted_feed.publish_report(FLIGHT_KEY, FlightReport(delay_minutes=20))

    observation = scripted_feed.fetch_observation(FLIGHT_KEY)

    assert (observation.gate, observation.status) == ("B12", "boarding")
    assert observation.delay_minutes == 20


def test_report_is_shared_between_instances(scripted_feed, settings):
    scripted_feed.publish_report(FLIGHT_KEY, FlightReport(gate="B12"))

    assert ScriptedFlightFeed(settings.redis_url).fetch_observation(FLIGHT_KEY).gate == "B12"


def test_timetable_gives_the_times_on_the_requested_date(scripted_feed):
    [leg] = scripted_feed.fetch_scheduled_legs("TP", "573", FLIGHT_KEY.departure_date)

    assert (leg.departure_at, leg.arrival_at) == (DEPARTURE_AT, ARRIVAL_AT)


@pytest.mark.parametrize(
    ("script", "expected_statuses"),
    [
        ("flight", [None, "delayed", "boarding", "departed", "landed"]),
        ("cancellation", [None, "cancelled"]),
    ],
)
def test_script_alerts_at_each_step(scripted_feed, client, clock, script, expected_statuses):
    create_flight(client)

    replay_script(scripted_feed, clock, script)

    status_changes = [item["changes"]["status"] for item in list_notifications(client)]
    assert [change and change["current"] for change in status_changes] == expected_statuses
