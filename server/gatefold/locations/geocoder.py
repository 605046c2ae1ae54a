"""The interface to an address search engine."""

from typing import Protocol

from gatefold.errors import ApiError
from gatefold.locations.schemas import Address, Position


class GeocoderUnavailableError(ApiError):
    def __init__(self, cause: str) -> None:
        super().__init__(503, "geocoder_unavailable", f"The geocoder request failed: {cause}")


class Geocoder(Protocol):
    def search_addresses(self, query: str, near: Position | None) -> list[Address]:
        """Return the matches for `query`, best first, or raise GeocoderUnavailableError."""
