from datetime import date
from typing import NamedTuple


class FlightKey(NamedTuple):
    """Identifies one leg. `departure_date` is the scheduled date at the departure airport."""

    carrier_code: str
    flight_number: str
    departure_date: date
    dep_iata: str

    def __str__(self) -> str:
        return f"{self.carrier_code}{self.flight_number}/{self.departure_date}/{self.dep_iata}"
