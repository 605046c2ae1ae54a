"""The demo account's upcoming and past trips. The hotels are fictional."""

from datetime import time
from typing import NamedTuple


class FlightPlan(NamedTuple):
    code: str
    route: str
    day_index: int
    departure_time: time
    duration_minutes: int


class HotelPlan(NamedTuple):
    title: str
    address: str
    lat: float
    lng: float
    time_zone: str
    check_in_day_index: int = 0


class TripPlan(NamedTuple):
    title: str
    city: str
    days_from_today: int
    night_count: int
    flights: list[FlightPlan]
    hotel: HotelPlan | None = None


TRIP_PLANS = [
    TripPlan(
        "Kyoto and Osaka",
        "Kyoto",
        53,
        14,
        [
            FlightPlan("LH 742", "MUC KIX", 0, time(12, 20), 715),
            FlightPlan("LH 743", "KIX MUC", 14, time(9, 30), 860),
        ],
        HotelPlan(
            "Machiya Kamogawa",
            "412 Kiyamachi-dori, Kyoto 600-8013, Japan",
            35.0006,
            135.7697,
            "Asia/Tokyo",
            check_in_day_index=1,
        ),
    ),
    TripPlan(
        "New York offsite",
        "New York",
        119,
        4,
        [],
        HotelPlan(
            "The Alder House",
            "58 West 21st Street, New York, NY 10010, United States",
            40.7412,
            -73.9931,
            "America/New_York",
        ),
    ),
    TripPlan(
        "A week in Bangkok",
        "Bangkok",
        190,
        8,
        [
            FlightPlan("QR 68", "FRA DOH", 0, time(17, 35), 355),
            FlightPlan("QR 836", "DOH BKK", 1, time(3, 0), 400),
            FlightPlan("QR 831", "BKK DOH", 8, time(8, 5), 430),
            FlightPlan("QR 71", "DOH FRA", 8, time(14, 0), 390),
        ],
        HotelPlan(
            "Baan Rim Nam Hotel",
            "48 Charoen Krung Road, Bangkok 10500, Thailand",
            13.7238,
            100.5162,
            "Asia/Bangkok",
            check_in_day_index=1,
        ),
    ),
    TripPlan(
        "Long weekend",
        "Marrakesh",
        -66,
        3,
        [
            FlightPlan("LH 1332", "FRA RAK", 0, time(9, 15), 225),
            FlightPlan("LH 1333", "RAK FRA", 3, time(14, 5), 220),
        ],
        HotelPlan(
            "Riad des Orangers",
            "14 Derb Dabachi, Marrakesh 40000, Morocco",
            31.6263,
            -7.9852,
            "Africa/Casablanca",
        ),
    ),
    TripPlan(
        "Northern lights",
        "Reykjavík",
        -116,
        6,
        [
            FlightPlan("FI 521", "FRA KEF", 0, time(10, 0), 225),
            FlightPlan("FI 520", "KEF FRA", 6, time(13, 25), 215),
        ],
        HotelPlan(
            "Harbour Light Guesthouse",
            "Mýrargata 12, 101 Reykjavík, Iceland",
            64.1516,
            -21.9463,
            "Atlantic/Reykjavik",
        ),
    ),
    TripPlan(
        "Cape and Kruger",
        "Cape Town",
        -219,
        15,
        [
            FlightPlan("LH 576", "FRA CPT", 0, time(21, 55), 705),
            FlightPlan("4Z 663", "CPT MQP", 8, time(10, 0), 150),
            FlightPlan("4Z 846", "MQP JNB", 14, time(15, 10), 55),
            FlightPlan("LH 573", "JNB FRA", 14, time(19, 45), 640),
        ],
    ),
    TripPlan(
        "Tokyo food tour",
        "Tokyo",
        -400,
        10,
        [
            FlightPlan("NH 204", "FRA HND", 0, time(12, 10), 780),
            FlightPlan("NH 223", "HND FRA", 10, time(9, 40), 870),
        ],
    ),
    TripPlan(
        "Chicago marathon",
        "Chicago",
        -470,
        5,
        [
            FlightPlan("LH 430", "FRA ORD", 0, time(10, 45), 550),
            FlightPlan("LH 431", "ORD FRA", 4, time(16, 10), 505),
        ],
    ),
]
