from typing import NamedTuple

from gatefold.bookings.offer_details import TaxiDetails, VehicleClass
from gatefold.bookings.offer_provider import ProviderOffer, TaxiSearch
from gatefold.bookings.samples.offers import create_sample_offer
from gatefold.bookings.samples.taxi_fares import ROAD_DETOUR_FACTOR, estimate_taxi_fare
from gatefold.locations.geometry import calculate_distance_meters

MAX_RIDE_METERS = 300_000
BOARDING_MINUTES = 3
CITY_KILOMETERS = 10
CITY_MINUTES_PER_KILOMETER = 2
HIGHWAY_MINUTES_PER_KILOMETER = 0.8


class SampleVehicle(NamedTuple):
    vehicle_class: VehicleClass
    seat_count: int
    fare_multiplier: float


SAMPLE_VEHICLES = (
    SampleVehicle(VehicleClass.STANDARD, 4, 1.0),
    SampleVehicle(VehicleClass.COMFORT, 4, 1.35),
    SampleVehicle(VehicleClass.VAN, 9, 1.7),
)


def generate_taxi_offers(search: TaxiSearch) -> list[ProviderOffer]:
    meters = calculate_distance_meters(search.pickup, search.drop_off)
    if meters > MAX_RIDE_METERS:
        return []
    return [
        create_sample_offer(
            TaxiDetails(
                vehicle_class=vehicle.vehicle_class,
                seat_count=vehicle.seat_count,
                pickup=search.pickup,
                drop_off=search.drop_off,
                pickup_at=search.pickup_at,
                duration_minutes=_estimate_ride_minutes(meters),
                passenger_count=search.passenger_count,
            ),
            estimate_taxi_fare(meters, search.country_code, vehicle.fare_multiplier),
        )
        for vehicle in SAMPLE_VEHICLES
        if vehicle.seat_count >= search.passenger_count
    ]


def _estimate_ride_minutes(straight_line_meters: float) -> int:
    kilometers = straight_line_meters * ROAD_DETOUR_FACTOR / 1000
    city_kilometers = min(kilometers, CITY_KILOMETERS)
    return round(
        BOARDING_MINUTES
        + city_kilometers * CITY_MINUTES_PER_KILOMETER
        + (kilometers - city_kilometers) * HIGHWAY_MINUTES_PER_KILOMETER
    )
