import re
from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, AwareDatetime, Field, HttpUrl, StringConstraints

from gatefold.flights.models import SeatPreference
from gatefold.flights.status import FlightStatus
from gatefold.locations.schemas import Airport
from gatefold.schemas import CalendarDate, IataCode, InputSchema, ItemList, Schema

MAX_CHECKIN_URL_LENGTH = 2000


def _normalize_flight_number(flight_number: str) -> str:
    significant_digits = flight_number.lstrip("0")
    if not significant_digits:
        raise ValueError("flightNumber must be between 1 and 9999")
    return significant_digits


def _normalize_checkin_url(checkin_url: str) -> str | None:
    """Return an absolute HTTP(S) URL, assuming https for a bare host, or None for ""."""
    if not checkin_url:
        return None
    absolute_url = checkin_url if urlsplit(checkin_url).scheme else f"https://{checkin_url}"
    parsed_url = HttpUrl(absolute_url)
    if re.search(r"\s", absolute_url) or parsed_url.username or "." not in (parsed_url.host or ""):
        raise ValueError("checkinUrl must have a public host name, no credentials and no spaces")
    return absolute_url


CarrierCode = Annotated[str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z0-9]{2,3}$")]
FlightNumber = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9]{1,4}$"),
    AfterValidator(_normalize_flight_number),
]
CheckinUrl = Annotated[
    str,
    StringConstraints(max_length=MAX_CHECKIN_URL_LENGTH),
    AfterValidator(_normalize_checkin_url),
]


class FlightInput(InputSchema):
    carrier_code: CarrierCode
    flight_number: FlightNumber
    dep_iata: IataCode
    arr_iata: IataCode
    seat_pref: SeatPreference = SeatPreference.NONE
    meal_pref: Annotated[str, Field(max_length=80)] | None = None
    waitlisted: bool = False
    checkin_url: CheckinUrl | None = None


class FlightInfoSchema(Schema):
    carrier_code: str
    flight_number: str
    dep_iata: str
    arr_iata: str
    seat_pref: SeatPreference
    meal_pref: str | None
    waitlisted: bool
    checkin_url: str | None
    dep_city: str
    arr_city: str
    dep_country_code: str
    arr_country_code: str
    status: FlightStatus
    delay_minutes: int
    terminal: str | None
    gate: str | None
    previous_terminal: str | None
    previous_gate: str | None
    estimated_departure_at: AwareDatetime | None
    estimated_arrival_at: AwareDatetime | None
    status_updated_at: AwareDatetime | None = Field(
        description="Time of the last successful poll; null if the flight was never observed."
    )


class FlightScheduleQuery(InputSchema):
    carrier_code: CarrierCode
    flight_number: FlightNumber
    departure_date: CalendarDate


class FlightSchedule(Schema):
    """One leg of a flight number. Each time carries its airport's offset."""

    departure_airport: Airport
    arrival_airport: Airport
    departure_at: AwareDatetime
    arrival_at: AwareDatetime


class FlightScheduleList(ItemList[FlightSchedule]):
    pass
