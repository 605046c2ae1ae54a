from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.flights.schedule_lookup import find_flight_schedules
from gatefold.flights.schemas import FlightScheduleList, FlightScheduleQuery

blueprint = Blueprint("flights", __name__)


@blueprint.get("/flight-schedules")
@declare_endpoint(FlightScheduleList)
def list_flight_schedules(query: FlightScheduleQuery) -> FlightScheduleList:
    """List the legs of a flight number on a local departure date."""
    return FlightScheduleList(items=find_flight_schedules(query))
