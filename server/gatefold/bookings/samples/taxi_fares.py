from gatefold.bookings.samples.prices import SamplePrice, convert_euros, get_price_level

BASE_FARE_EUROS = 4.5
EUROS_PER_KILOMETER = 1.9
# Road distance divided by straight-line distance in a typical street network.
ROAD_DETOUR_FACTOR = 1.3


def estimate_taxi_fare(
    straight_line_meters: float, country_code: str, fare_multiplier: float = 1.0
) -> SamplePrice:
    """Return the sample fare, taxes included, between points `straight_line_meters` apart."""
    road_kilometers = straight_line_meters * ROAD_DETOUR_FACTOR / 1000
    euros = BASE_FARE_EUROS + EUROS_PER_KILOMETER * road_kilometers
    return convert_euros(euros * get_price_level(country_code) * fare_multiplier, country_code)
