import math
from datetime import datetime, time
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo

from gatefold.bookings.offer_details import HotelAmenity, HotelDetails
from gatefold.bookings.offer_provider import HotelSearch, ProviderOffer
from gatefold.bookings.samples.offers import create_sample_offer
from gatefold.bookings.samples.prices import convert_euros, get_price_level

CHECK_IN_TIME = time(15)
CHECK_OUT_TIME = time(11)
GUESTS_PER_ROOM = 2
# About 500 m from the city's centre, which keeps a coastal city's hotels near its streets.
MAX_OFFSET_DEGREES = 0.0045


class SampleHotel(NamedTuple):
    name: str
    star_count: int
    nightly_euros: int
    amenities: list[HotelAmenity]


SAMPLE_HOTELS = (
    SampleHotel("Sample Guesthouse", 2, 75, [HotelAmenity.WIFI]),
    SampleHotel("Sample Station Inn", 3, 105, [HotelAmenity.WIFI, HotelAmenity.PARKING]),
    SampleHotel("Sample Old Town Rooms", 3, 125, [HotelAmenity.BREAKFAST, HotelAmenity.WIFI]),
    SampleHotel("Sample Central Hotel", 4, 170, [HotelAmenity.BREAKFAST, HotelAmenity.WIFI]),
    SampleHotel("Sample Park Suites", 4, 195, [HotelAmenity.WIFI, HotelAmenity.POOL]),
    SampleHotel("Sample Grand Hotel", 5, 320, list(HotelAmenity)),
)


def generate_hotel_offers(search: HotelSearch) -> list[ProviderOffer]:
    return [_generate_hotel_offer(search, hotel) for hotel in SAMPLE_HOTELS]


def _generate_hotel_offer(search: HotelSearch, hotel: SampleHotel) -> ProviderOffer:
    city = search.city
    random = Random(f"{city.name}:{city.country_code}:{hotel.name}")
    time_zone = ZoneInfo(city.time_zone)
    details = HotelDetails(
        name=hotel.name,
        address=city.name,
        lat=_offset_coordinate(city.lat, 90, random),
        lng=_offset_coordinate(city.lng, 180, random),
        time_zone=city.time_zone,
        check_in_at=datetime.combine(search.check_in_date, CHECK_IN_TIME, time_zone),
        check_out_at=datetime.combine(search.check_out_date, CHECK_OUT_TIME, time_zone),
        star_count=hotel.star_count,
        amenities=hotel.amenities,
        guest_count=search.guest_count,
    )
    euros = hotel.nightly_euros * get_price_level(city.country_code) * random.uniform(0.85, 1.15)
    night_count = (search.check_out_date - search.check_in_date).days
    room_count = math.ceil(search.guest_count / GUESTS_PER_ROOM)
    nightly_rate = convert_euros(round(euros), city.country_code)
    return create_sample_offer(details, nightly_rate, night_count * room_count)


def _offset_coordinate(degrees: float, max_degrees: float, random: Random) -> float:
    offset = random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES)
    return round(max(-max_degrees, min(max_degrees, degrees + offset)), 5)
