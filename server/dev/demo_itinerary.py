"""Builds the demo account's trips and segments, dated relative to now."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.demo_plans import HotelPlan, TripPlan
from gatefold.clock import get_current_time
from gatefold.locations.airports import load_airports
from gatefold.trips.schemas import SegmentInput, TripInput

LISBON_TIME_ZONE = "Europe/Lisbon"
LISBON_HOTEL = HotelPlan(
    "Casa do Miradouro",
    "Rua de São Tomé 52, 1100-563 Lisboa, Portugal",
    38.7133,
    -9.1303,
    LISBON_TIME_ZONE,
)
TAP_FLIGHT_DETAILS = {
    "seat_pref": "window",
    "meal_pref": "Vegetarian",
    "checkin_url": "https://www.flytap.com/check-in",
}

Itinerary = tuple[TripInput, list[SegmentInput]]


def build_planned_itinerary(plan: TripPlan, today: date) -> Itinerary:
    start_date = today + timedelta(days=plan.days_from_today)
    trip = _build_trip(plan.title, plan.city, start_date, start_date + timedelta(plan.night_count))
    segments = []
    for flight in plan.flights:
        time_zone = load_airports()[flight.route.split()[0]].time_zone
        departure_date = start_date + timedelta(days=flight.day_index)
        departure_at = datetime.combine(departure_date, flight.departure_time, ZoneInfo(time_zone))
        segments.append(
            _build_flight(trip, flight.code, flight.route, departure_at, flight.duration_minutes)
        )
    if hotel := plan.hotel:
        check_in_date = start_date + timedelta(days=hotel.check_in_day_index)
        check_in_at = datetime.combine(check_in_date, time(15), ZoneInfo(hotel.time_zone))
        segments.append(_build_hotel(trip, hotel, check_in_at))
    return trip, segments


def build_current_itinerary(today: date, flight_number: str) -> Itinerary:
    """Five days in Lisbon. The first segment is a flight that leaves in about four hours."""
    lisbon = ZoneInfo(LISBON_TIME_ZONE)
    now = get_current_time().astimezone(lisbon)
    departure_at = now.replace(minute=35, second=0, microsecond=0) + timedelta(hours=4)
    trip = _build_trip("Lisbon by tram", "Lisbon", today, today + timedelta(days=4))

    outbound = _build_flight(
        trip, f"TP {flight_number}", "FRA LIS", departure_at, 195, **TAP_FLIGHT_DETAILS
    )
    return_at = datetime.combine(trip.end_date, time(16, 20), lisbon)
    inbound = _build_flight(trip, "TP 578", "LIS FRA", return_at, 190, **TAP_FLIGHT_DETAILS)
    outbound.booking_ref = inbound.booking_ref = "X7K2QP"

    pickup_at = departure_at + timedelta(minutes=195 + 40)
    hotel = _build_hotel(trip, LISBON_HOTEL, pickup_at + timedelta(minutes=30))
    hotel.booking_ref = "4471 0092"
    hotel.notes = "Ring at the blue door. Breakfast until 10:30."
    taxi = _build_segment(
        trip,
        type="taxi",
        title="Taxi to the hotel",
        start_at=pickup_at,
        start_time_zone=LISBON_TIME_ZONE,
        address="Lisbon Airport, Terminal 1",
        lat=38.7696,
        lng=-9.1285,
        end_address=hotel.address,
        end_lat=hotel.lat,
        end_lng=hotel.lng,
    )
    car = _build_segment(
        trip,
        type="car",
        title="Rental car",
        start_at=datetime.combine(today + timedelta(days=2), time(9), lisbon),
        start_time_zone=LISBON_TIME_ZONE,
        end_at=datetime.combine(today + timedelta(days=3), time(18), lisbon),
        address="Rua Castilho 40, 1250-071 Lisboa, Portugal",
        lat=38.7228,
        lng=-9.1517,
        booking_ref="CR-58213",
    )
    return trip, [outbound, taxi, hotel, car, inbound]


def _build_trip(title: str, city: str, start_date: date, end_date: date) -> TripInput:
    return TripInput(
        id=uuid4(),
        title=title,
        destination_city=city,
        start_date=start_date,
        end_date=end_date,
        updated_at=get_current_time(),
    )


def _build_segment(trip: TripInput, **fields: Any) -> SegmentInput:
    return SegmentInput(id=uuid4(), trip_id=trip.id, updated_at=get_current_time(), **fields)


def _build_flight(
    trip: TripInput,
    code: str,
    route: str,
    departure_at: datetime,
    duration_minutes: int,
    **details: str,
) -> SegmentInput:
    carrier_code, flight_number = code.split()
    dep_iata, arr_iata = route.split()
    return _build_segment(
        trip,
        type="flight",
        title=code,
        start_at=departure_at,
        start_time_zone=load_airports()[dep_iata].time_zone,
        end_at=departure_at.astimezone(UTC) + timedelta(minutes=duration_minutes),
        flight={
            "carrier_code": carrier_code,
            "flight_number": flight_number,
            "dep_iata": dep_iata,
            "arr_iata": arr_iata,
            **details,
        },
    )


def _build_hotel(trip: TripInput, hotel: HotelPlan, check_in_at: datetime) -> SegmentInput:
    return _build_segment(
        trip,
        type="hotel",
        title=hotel.title,
        start_at=check_in_at,
        start_time_zone=hotel.time_zone,
        end_at=datetime.combine(trip.end_date, time(11), ZoneInfo(hotel.time_zone)),
        address=hotel.address,
        lat=hotel.lat,
        lng=hotel.lng,
    )
