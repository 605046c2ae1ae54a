"""A weather stand-in that fails for one region, so that the app's error state can be seen."""

from datetime import date

from gatefold.destinations.schemas import Forecast
from gatefold.destinations.weather import SampleWeatherProvider, WeatherUnavailableError
from gatefold.locations.geometry import HasPosition

ARCTIC_CIRCLE_LAT = 66.5


class ArcticFailureWeatherProvider(SampleWeatherProvider):
    def get_forecast(self, position: HasPosition, dates: list[date]) -> Forecast:
        if position.lat > ARCTIC_CIRCLE_LAT:
            raise WeatherUnavailableError(f"No forecast north of latitude {ARCTIC_CIRCLE_LAT}")
        return super().get_forecast(position, dates)
