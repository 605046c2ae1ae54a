"""Reports what this deployment offers and whether its dependencies answer."""

from redis import Redis, RedisError
from sqlalchemy import text

from gatefold.database import db
from gatefold.locations.service import get_router
from gatefold.providers import get_providers
from gatefold.settings import get_settings
from gatefold.system.schemas import Capabilities, Readiness

REDIS_TIMEOUT_SECONDS = 1


def get_capabilities() -> Capabilities:
    providers = get_providers()
    payment_gateway = providers.payment_gateway
    return Capabilities(
        has_flight_feed=providers.flight_feed is not None,
        has_geocoder=providers.geocoder is not None,
        route_modes=list(get_router().modes),
        has_sample_offers=providers.offer_provider.is_sample,
        payment_tokenization_url=payment_gateway.tokenization_url if payment_gateway else None,
    )


def check_readiness() -> Readiness:
    """Raise if PostgreSQL is unreachable. Without Redis, reading and saving still work."""
    db.session.execute(text("SELECT 1"))
    return Readiness(status="ok" if is_redis_reachable(get_settings().redis_url) else "degraded")


def is_redis_reachable(redis_url: str) -> bool:
    try:
        with Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except RedisError:
        return False
