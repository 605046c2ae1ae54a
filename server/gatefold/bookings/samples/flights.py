import math
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from gatefold.bookings.offer_details import FlightDetails, FlightLeg
from gatefold.bookings.offer_provider import FlightSearch, ProviderOffer
from gatefold.bookings.samples.carriers import Carrier, get_route_carriers
from gatefold.bookings.samples.offers import create_sample_offer
from gatefold.bookings.samples.prices import convert_euros
from gatefold.locations.geometry import calculate_distance_meters
from gatefold.locations.schemas import Airport

# One flight leaves within the two hours after each of these.
DEPARTURE_HOURS = (6, 9, 12, 15, 18, 20)
GROUND_MINUTES = 45
CRUISE_KILOMETERS_PER_HOUR = 850
WESTERLY_WIND_KILOMETERS_PER_HOUR = 50
MAX_NONSTOP_KILOMETERS = 15_000
STOP_MINUTES = 110
MIN_TURNAROUND = timedelta(hours=2)
BASE_FARE_EUROS = 45
# A fare grows more slowly than its distance.
FARE_DISTANCE_FACTOR = 0.27
FARE_DISTANCE_EXPONENT = 0.82
RETURN_FARE_MULTIPLIER = 1.8


def generate_flight_offers(search: FlightSearch) -> list[ProviderOffer]:
    origin, destination = search.origin, search.destination
    if (origin.city, origin.country_code) == (destination.city, destination.country_code):
        return []

    carriers = get_route_carriers(origin.country_code, destination.country_code)
    offers = []
    for index, hour in enumerate(DEPARTURE_HOURS):
        carrier = carriers[index % len(carriers)]
        outbound = _generate_leg(carrier, origin, destination, search.departure_date, hour)
        inbound = None
        if search.return_date:
            return_hour = DEPARTURE_HOURS[-1 - index]
            inbound = _generate_leg(carrier, destination, origin, search.return_date, return_hour)
            if inbound.departure_at - outbound.arrival_at < MIN_TURNAROUND:
                continue
        details = FlightDetails(
            outbound=outbound, inbound=inbound, passenger_count=search.passenger_count
        )
        fare = convert_euros(_estimate_fare_euros(search, hour), origin.country_code)
        offers.append(create_sample_offer(details, fare, search.passenger_count))
    return offers


def _generate_leg(
    carrier: Carrier, origin: Airport, destination: Airport, departure_date: date, hour: int
) -> FlightLeg:
    # The date is not in the seed: like a timetable, a flight keeps its number and time every day.
    random = Random(f"{origin.iata}:{destination.iata}:{hour}")
    departure_time = time(hour + random.randrange(2), random.randrange(0, 60, 5))
    departure_at = datetime.combine(departure_date, departure_time, ZoneInfo(origin.time_zone))

    kilometers = calculate_distance_meters(origin, destination) / 1000
    stop_count = int(kilometers // MAX_NONSTOP_KILOMETERS)
    air_minutes = 60 * kilometers / _estimate_ground_speed(origin, destination)
    minutes = GROUND_MINUTES + air_minutes + stop_count * STOP_MINUTES + random.randrange(15)
    arrival_at = departure_at.astimezone(UTC) + timedelta(minutes=5 * round(minutes / 5))

    return FlightLeg(
        carrier_code=carrier.code,
        carrier_name=carrier.name,
        flight_number=str(random.randrange(100, 2000)),
        dep_iata=origin.iata,
        arr_iata=destination.iata,
        departure_at=departure_at,
        arrival_at=arrival_at.astimezone(ZoneInfo(destination.time_zone)),
        stop_count=stop_count,
    )


def _estimate_ground_speed(origin: Airport, destination: Airport) -> float:
    """Return kilometers per hour; the prevailing wind makes eastbound flights faster."""
    east_degrees = (destination.lng - origin.lng + 180) % 360 - 180
    heading = math.atan2(east_degrees, destination.lat - origin.lat)
    return CRUISE_KILOMETERS_PER_HOUR + WESTERLY_WIND_KILOMETERS_PER_HOUR * math.sin(heading)


def _estimate_fare_euros(search: FlightSearch, hour: int) -> int:
    random = Random(
        f"{search.origin.iata}:{search.destination.iata}:{search.departure_date}:{hour}"
    )
    kilometers = calculate_distance_meters(search.origin, search.destination) / 1000
    euros = BASE_FARE_EUROS + FARE_DISTANCE_FACTOR * math.pow(kilometers, FARE_DISTANCE_EXPONENT)
    multiplier = RETURN_FARE_MULTIPLIER if search.return_date else 1
    return round(euros * multiplier * random.uniform(0.75, 1.4))
