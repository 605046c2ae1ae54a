"""The sight provider's interface and its bundled list of well-known sights."""

import csv
from functools import cache
from pathlib import Path
from typing import Protocol

from pydantic import BaseModel

from gatefold.locations.geometry import HasPosition, calculate_distance_meters

SIGHTS_PATH = Path(__file__).with_name("sights.csv")
SEARCH_RADIUS_METERS = 30_000


class Sight(BaseModel):
    title: str
    lat: float
    lng: float
    artwork: str
    is_free: bool


class SightProvider(Protocol):
    def list_sights(self, center: HasPosition) -> list[Sight]:
        """Return the sights of the city around `center`."""


class BundledSightProvider:
    def list_sights(self, center: HasPosition) -> list[Sight]:
        return [
            sight
            for sight in load_sights()
            if calculate_distance_meters(center, sight) <= SEARCH_RADIUS_METERS
        ]


@cache
def load_sights() -> list[Sight]:
    with SIGHTS_PATH.open(encoding="utf-8", newline="") as sights_file:
        return [Sight.model_validate(row) for row in csv.DictReader(sights_file)]
