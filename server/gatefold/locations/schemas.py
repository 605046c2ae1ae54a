from enum import StrEnum
from typing import Self

from pydantic import Field, model_validator

from gatefold.schemas import InputSchema, ItemList, LanguageTag, Latitude, Longitude, Schema

MAX_QUERY_LENGTH = 500


class Position(Schema):
    lat: Latitude
    lng: Longitude


class Airport(Schema):
    iata: str
    name: str
    city: str
    country_code: str
    lat: float
    lng: float
    time_zone: str


class City(Schema):
    name: str
    region: str | None
    country_code: str
    lat: float
    lng: float
    time_zone: str


class Address(Schema):
    name: str | None
    address: str
    lat: float
    lng: float
    time_zone: str | None
    country_code: str | None
    is_approximate: bool = Field(
        description="The centre of a city or another area: fit to centre a map, never for a pin."
    )


class AirportList(ItemList[Airport]):
    pass


class CityList(ItemList[City]):
    pass


class AddressList(ItemList[Address]):
    pass


class RouteMode(StrEnum):
    DRIVING = "driving"
    TRANSIT = "transit"
    WALKING = "walking"


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    LEFT = "left"
    RIGHT = "right"
    UTURN = "uturn"
    ROUNDABOUT = "roundabout"
    FERRY = "ferry"
    TRANSIT = "transit"
    WALK = "walk"
    ARRIVE = "arrive"


class RouteStep(Schema):
    instruction: str
    maneuver: Maneuver
    distance_meters: int
    duration_seconds: int


class Route(Schema):
    duration_seconds: int
    distance_meters: int
    points: list[Position]
    steps: list[RouteStep]
    summary: str | None = Field(description="The name of the main road or transit line.")
    is_estimate: bool = Field(description="Derived from the straight-line distance.")


class PositionTimeZone(Schema):
    time_zone: str | None = Field(description="Null on the open sea.")


class SearchQuery(InputSchema):
    query: str = Field(max_length=MAX_QUERY_LENGTH)


class AddressQuery(SearchQuery):
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def check_position_is_complete(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def near(self) -> Position | None:
        return create_position(self.lat, self.lng)


class PositionQuery(InputSchema):
    lat: Latitude
    lng: Longitude


class RouteQuery(InputSchema):
    from_lat: Latitude
    from_lng: Longitude
    to_lat: Latitude
    to_lng: Longitude
    mode: RouteMode
    language: LanguageTag = Field(
        default="en", description="BCP 47 tag for the instructions of the steps."
    )

    @property
    def start(self) -> Position:
        return Position(lat=self.from_lat, lng=self.from_lng)

    @property
    def end(self) -> Position:
        return Position(lat=self.to_lat, lng=self.to_lng)


def create_position(lat: float | None, lng: float | None) -> Position | None:
    return None if lat is None or lng is None else Position(lat=lat, lng=lng)
