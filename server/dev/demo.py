"""Loads the demo itinerary into an account."""

from uuid import UUID

from flask import Blueprint, request

from dev.demo_itinerary import build_current_itinerary, build_planned_itinerary
from dev.demo_plans import TRIP_PLANS
from dev.flight_feed import FlightReport
from dev.flights import get_scripted_feed, poll_flight
from gatefold.auth.service import add_user, find_user
from gatefold.auth.sessions import get_current_user_id, require_session
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.flights.status import FlightStatus
from gatefold.sync.revisions import increment_revision
from gatefold.trips.segment_service import add_segment
from gatefold.trips.trip_service import add_trip

DEMO_EMAIL = "demo@example.com"
DEMO_FLIGHT_NUMBER = "573"
INITIAL_REPORT = FlightReport(
    status=FlightStatus.SCHEDULED, gate="B12", terminal="1", delay_minutes=0
)

blueprint = Blueprint("dev_demo", __name__)


def create_demo_account() -> None:
    """Do nothing if the account exists."""
    if find_user(DEMO_EMAIL) is None:
        user = add_user(DEMO_EMAIL, locale=None)
        user.display_name = "Traveller"
        load_demo_itinerary(user.id, DEMO_FLIGHT_NUMBER)


def load_demo_itinerary(user_id: UUID, flight_number: str) -> None:
    # The developer's device decides which trips are current, and it shares this machine's zone.
    today = get_current_time().astimezone().date()
    current_trip, current_segments = build_current_itinerary(today, flight_number)
    planned_itineraries = [build_planned_itinerary(plan, today) for plan in TRIP_PLANS]

    revision = increment_revision(user_id)
    for trip, segments in [(current_trip, current_segments), *planned_itineraries]:
        add_trip(user_id, trip, revision)
        for segment in segments:
            add_segment(user_id, segment, revision)

    flight_key = db.session.get_one(FlightInfo, current_segments[0].id).key
    get_scripted_feed().publish_report(flight_key, INITIAL_REPORT)
    db.session.commit()
    poll_flight(flight_key)


@blueprint.post("/dev/demo-data")
@require_session
def create_demo_data() -> tuple[str, int]:
    """`?flightNumber=` renumbers today's flight, so that its events reach no other account."""
    flight_number = request.args.get("flightNumber", DEMO_FLIGHT_NUMBER)
    load_demo_itinerary(get_current_user_id(), flight_number)
    return "", 204
