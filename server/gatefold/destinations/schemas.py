import datetime
from enum import StrEnum

from pydantic import Field

from gatefold.schemas import CountryCode, InputSchema, ItemList, Schema


class WeatherIcon(StrEnum):
    SUNNY = "sunny"
    PARTLY_CLOUDY = "partlyCloudy"
    CLOUDY = "cloudy"
    RAIN = "rain"
    SNOW = "snow"


class DailyWeather(Schema):
    date: datetime.date
    high_celsius: int
    low_celsius: int
    icon: WeatherIcon


class Forecast(ItemList[DailyWeather]):
    is_sample: bool


class CountryQuery(InputSchema):
    country_code: CountryCode


class Country(Schema):
    country_code: str
    currency: str | None


class SuggestionKind(StrEnum):
    ACTIVITY = "activity"
    TAXI = "taxi"


class ArtworkUrl(StrEnum):
    """An image that is bundled with the app."""

    BOAT = "artwork:boat"
    FOOD = "artwork:food"
    MARKET = "artwork:market"
    MUSEUM = "artwork:museum"
    NIGHTLIFE = "artwork:nightlife"
    PARK = "artwork:park"
    TAXI = "artwork:taxi"
    VIEWPOINT = "artwork:viewpoint"


class PriceHint(Schema):
    amount_minor: int = Field(description="0 means free")
    currency: str


class RideStop(Schema):
    name: str
    address: str
    lat: float
    lng: float


class SuggestedRide(Schema):
    pickup: RideStop
    drop_off: RideStop
    pickup_at: datetime.datetime = Field(description="With the offset of the pickup's zone")
    pickup_time_zone: str


class Suggestion(Schema):
    kind: SuggestionKind
    title: str = Field(description="The name of the sight, or of the ride's drop-off")
    image_url: ArtworkUrl
    lat: float
    lng: float
    distance_meters: int = Field(
        description="In a straight line from the pickup, the hotel or the city centre"
    )
    price_hint: PriceHint | None
    ride: SuggestedRide | None = None


class SuggestionList(ItemList[Suggestion]):
    pass
