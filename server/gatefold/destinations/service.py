"""The weather and country facts of a destination."""

from datetime import UTC, timedelta
from zoneinfo import ZoneInfo

from gatefold.clock import get_current_time
from gatefold.destinations.schemas import (
    Country,
    Forecast,
)
from gatefold.destinations.weather import WeatherUnavailableError
from gatefold.errors import ApiError
from gatefold.locations.countries import get_country_currency
from gatefold.locations.geometry import HasPosition
from gatefold.locations.time_zones import find_time_zone
from gatefold.providers import get_providers

FORECAST_DAY_COUNT = 5


def get_forecast(position: HasPosition) -> Forecast:
    """Return the weather from today, where today is the date at `position`."""
    time_zone = find_time_zone(position)
    today = get_current_time().astimezone(ZoneInfo(time_zone) if time_zone else UTC).date()
    dates = [today + timedelta(days=offset) for offset in range(FORECAST_DAY_COUNT)]
    try:
        return get_providers().weather_provider.get_forecast(position, dates)
    except WeatherUnavailableError as error:
        raise ApiError(503, "weather_unavailable", "The weather provider failed") from error


def get_country(country_code: str) -> Country:
    return Country(country_code=country_code, currency=get_country_currency(country_code))
