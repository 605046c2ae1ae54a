"""The weather provider's interface and its bundled sample implementation."""

import math
from datetime import date
from random import Random
from typing import Protocol

from gatefold.destinations.schemas import DailyWeather, Forecast, WeatherIcon
from gatefold.locations.geometry import HasPosition

EQUATOR_MEAN_CELSIUS = 27
COOLING_PER_SQUARED_DEGREE = 0.0062
NORTHERN_AMPLITUDE_PER_DEGREE = 0.19
# The southern hemisphere is mostly ocean, so its seasons are milder, and they are reversed.
SOUTHERN_AMPLITUDE_PER_DEGREE = -0.14
WARMEST_NORTHERN_DAY_OF_YEAR = 200
MAX_SNOW_CELSIUS = 2

ICON_WEIGHTS = {
    WeatherIcon.SUNNY: 4,
    WeatherIcon.PARTLY_CLOUDY: 3,
    WeatherIcon.CLOUDY: 1,
    WeatherIcon.RAIN: 2,
}


class WeatherUnavailableError(Exception):
    """The provider has no forecast for the position at present."""


class WeatherProvider(Protocol):
    def get_forecast(self, position: HasPosition, dates: list[date]) -> Forecast:
        """Return one item for each of `dates`, or raise WeatherUnavailableError."""


class SampleWeatherProvider:
    """Derives weather from latitude and season. A position and date always give the same day."""

    def get_forecast(self, position: HasPosition, dates: list[date]) -> Forecast:
        return Forecast(
            items=[_generate_daily_weather(position, day) for day in dates], is_sample=True
        )


def _calculate_mean_celsius(lat: float, day: date) -> float:
    annual_mean = EQUATOR_MEAN_CELSIUS - COOLING_PER_SQUARED_DEGREE * lat**2
    amplitude = NORTHERN_AMPLITUDE_PER_DEGREE if lat >= 0 else SOUTHERN_AMPLITUDE_PER_DEGREE
    year_fraction = (day.timetuple().tm_yday - WARMEST_NORTHERN_DAY_OF_YEAR) / 365
    return annual_mean + amplitude * abs(lat) * math.cos(math.tau * year_fraction)


def _generate_daily_weather(position: HasPosition, day: date) -> DailyWeather:
    generator = Random(f"{position.lat:.1f},{position.lng:.1f},{day}")
    [icon] = generator.choices(list(ICON_WEIGHTS), list(ICON_WEIGHTS.values()))
    mean = _calculate_mean_celsius(position.lat, day) + generator.uniform(-2, 2)
    half_range = 5 if icon is WeatherIcon.SUNNY else 3
    high = round(mean + half_range)
    if icon is WeatherIcon.RAIN and high <= MAX_SNOW_CELSIUS:
        icon = WeatherIcon.SNOW
    return DailyWeather(
        date=day, high_celsius=high, low_celsius=round(mean - half_range), icon=icon
    )
