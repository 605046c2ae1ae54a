"""The HTTP conventions that the offer provider's and the payment gateway's contracts share."""

from collections.abc import Mapping
from typing import TypeVar

import requests
from pydantic import BaseModel, ValidationError

from gatefold.bookings.errors import (
    BookingFailureCode,
    BookingRefusedError,
    ProviderUnavailableError,
)
from gatefold.http_client import http_client
from gatefold.schemas import InputSchema

REFUSAL_STATUS = 409

ModelT = TypeVar("ModelT", bound=BaseModel)


class Refusal(InputSchema):
    code: BookingFailureCode


class ProviderClient:
    def __init__(self, base_url: str, api_key: str) -> None:
        self._base_url = base_url
        self._headers = {"Authorization": f"Bearer {api_key}"}

    def send_request(
        self, method: str, path: str, body: Mapping[str, object] | None = None
    ) -> requests.Response:
        """Raise BookingRefusedError on 409, and ProviderUnavailableError on any other non-2xx."""
        try:
            response = http_client.request(
                method,
                self._base_url + path,
                json=body,
                headers=self._headers,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise ProviderUnavailableError(f"{method} {path}: {type(error).__name__}") from error
        if response.status_code == REFUSAL_STATUS:
            raise BookingRefusedError(parse_response(response, Refusal).code)
        if not 200 <= response.status_code < 300:
            raise ProviderUnavailableError(f"{method} {path}: status {response.status_code}")
        return response


def parse_response(response: requests.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderUnavailableError(f"Response violates the contract: {error}") from error
