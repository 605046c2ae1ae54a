"""The FlightStatusFeed adapter for the JSON contract in docs/flight-alerts.md."""

from datetime import date
from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import BaseModel, ValidationError

from gatefold.flights.feed import FlightFeedError, FlightObservation, ScheduledLeg
from gatefold.flights.flight_key import FlightKey
from gatefold.http_client import http_client
from gatefold.schemas import ItemList

FEED_TIMEOUT_SECONDS = 5

BodyT = TypeVar("BodyT", bound=BaseModel)


class HttpFlightStatusFeed:
    def __init__(self, base_url: str, timeout_seconds: float = FEED_TIMEOUT_SECONDS) -> None:
        self._base_url = base_url
        self._timeout_seconds = timeout_seconds

    def fetch_observation(self, key: FlightKey) -> FlightObservation | None:
        path = f"{key.carrier_code}/{key.flight_number}/{key.departure_date}/{key.dep_iata}"
        return self._fetch_body(path, FlightObservation)

    def fetch_scheduled_legs(
        self, carrier_code: str, flight_number: str, departure_date: date
    ) -> list[ScheduledLeg]:
        path = f"{carrier_code}/{flight_number}/{departure_date}"
        legs = self._fetch_body(path, ItemList[ScheduledLeg])
        return legs.items if legs else []

    def _fetch_body(self, path: str, body_type: type[BodyT]) -> BodyT | None:
        """Return None for 404. Errors omit the URL, since the base URL may hold credentials."""
        url = f"{self._base_url}/flights/{path}"
        try:
            response = http_client.get(url, timeout=self._timeout_seconds)
        except requests.RequestException as error:
            raise FlightFeedError(f"Request failed with {type(error).__name__}") from None
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        if response.status_code != HTTPStatus.OK:
            raise FlightFeedError(f"Response has status {response.status_code}")
        try:
            return body_type.model_validate_json(response.content)
        except ValidationError as error:
            raise FlightFeedError(f"Response body is invalid: {error}") from None
