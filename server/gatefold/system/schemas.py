from typing import Literal

from pydantic import Field

from gatefold.locations.schemas import RouteMode
from gatefold.schemas import Schema


class Capabilities(Schema):
    has_flight_feed: bool
    has_geocoder: bool
    route_modes: list[RouteMode]
    has_sample_offers: bool
    payment_tokenization_url: str | None = Field(
        description="Absolute, or a path on this API. Null if this server takes no bookings."
    )


class Liveness(Schema):
    status: Literal["ok"]


class Readiness(Schema):
    status: Literal["ok", "degraded"] = Field(description="degraded: Redis is unreachable.")
