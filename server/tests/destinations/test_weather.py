from datetime import date

import pytest

from dev.weather import ArcticFailureWeatherProvider
from gatefold.destinations.weather import SampleWeatherProvider
from gatefold.locations.schemas import Position

LISBON = {"lat": 38.72, "lng": -9.13}


def test_forecast_has_five_consecutive_days(client):
    items = client.get("/weather", query_string=LISBON).json["items"]

    assert [item["date"] for item in items] == [f"2027-04-0{day}" for day in range(1, 6)]


def test_forecast_starts_on_the_date_at_the_destination(client):
    auckland = {"lat": -36.85, "lng": 174.76}

    items = client.get("/weather", query_string=auckland).json["items"]

    assert items[0]["date"] == "2027-04-02"


def test_sample_forecast_is_labelled(client):
    assert client.get("/weather", query_string=LISBON).json["isSample"] is True


def test_sample_forecast_is_stable(client):
    first, second = (client.get("/weather", query_string=LISBON).json for _ in range(2))

    assert first == second


@pytest.mark.parametrize(
    ("lat", "month", "min_high", "max_high"),
    [
        pytest.param(1.3, 1, 27, 35, id="Singapore in January"),
        pytest.param(60.2, 1, -7, 3, id="Helsinki in January"),
        pytest.param(38.7, 7, 25, 33, id="Lisbon in July"),
        pytest.param(-33.9, 1, 24, 32, id="Sydney in January"),
        pytest.param(-33.9, 7, 15, 23, id="Sydney in July"),
    ],
)
def test_sample_highs_follow_latitude_and_season(lat, month, min_high, max_high):
    dates = [date(2027, month, day) for day in range(1, 29)]

    forecast = SampleWeatherProvider().get_forecast(Position(lat=lat, lng=0), dates)

    assert all(min_high <= day.high_celsius <= max_high for day in forecast.items)


def test_provider_failure_is_reported_as_weather_unavailable(client, providers):
    providers.weather_provider = ArcticFailureWeatherProvider()

    response = client.get("/weather", query_string={"lat": 69.65, "lng": 18.96})

    assert (response.status_code, response.json["code"]) == (503, "weather_unavailable")
