"""Geocoder and Router decorators that cache results in Redis."""

import hashlib
import json
import logging
from collections.abc import Callable, Sequence
from contextlib import suppress
from datetime import timedelta
from typing import TypeVar

from pydantic import BaseModel, ValidationError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from gatefold.locations.geocoder import Geocoder
from gatefold.locations.router import Router
from gatefold.locations.schemas import Address, AddressList, Position, Route, RouteMode

ResultT = TypeVar("ResultT", bound=BaseModel)

REDIS_TIMEOUT_SECONDS = 0.25
ADDRESS_TTL = timedelta(days=1)
ROUTE_TTLS = {
    RouteMode.DRIVING: timedelta(minutes=30),
    RouteMode.TRANSIT: timedelta(minutes=2),
    RouteMode.WALKING: timedelta(days=1),
}
# About 1 km for the search bias, and 10 m for the ends of a route, which absorbs GPS jitter.
BIAS_DECIMAL_COUNT = 2
ROUTE_DECIMAL_COUNT = 4

logger = logging.getLogger(__name__)


class ResultCache:
    """A read-through cache. When Redis is unreachable, every read is a miss."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), retries=0),
        )

    def get_or_load(
        self,
        schema: type[ResultT],
        arguments: Sequence[object],
        ttl: timedelta,
        load: Callable[[], ResultT],
    ) -> ResultT:
        digest = hashlib.sha256(json.dumps(arguments).encode()).hexdigest()
        key = f"locations:{schema.__name__}:{digest}"
        try:
            cached_json = self._redis.get(key)
        except RedisError as error:
            logger.warning("The result cache is unreachable: %s", type(error).__name__)
            return load()

        if isinstance(cached_json, bytes):
            # An entry from before a schema change is a miss.
            with suppress(ValidationError):
                return schema.model_validate_json(cached_json)
        result = load()
        with suppress(RedisError):
            self._redis.set(key, result.model_dump_json(), ex=ttl)
        return result


class CachingGeocoder:
    def __init__(self, geocoder: Geocoder, cache: ResultCache) -> None:
        self._geocoder = geocoder
        self._cache = cache

    def search_addresses(self, query: str, near: Position | None) -> list[Address]:
        return self._cache.get_or_load(
            AddressList,
            [query.casefold(), near and _round_position(near, BIAS_DECIMAL_COUNT)],
            ADDRESS_TTL,
            lambda: AddressList(items=self._geocoder.search_addresses(query, near)),
        ).items


class CachingRouter:
    def __init__(self, router: Router, cache: ResultCache) -> None:
        self.modes = router.modes
        self._router = router
        self._cache = cache

    def find_route(self, start: Position, end: Position, mode: RouteMode, language: str) -> Route:
        ends = [_round_position(position, ROUTE_DECIMAL_COUNT) for position in (start, end)]
        return self._cache.get_or_load(
            Route,
            [ends, mode, language],
            ROUTE_TTLS[mode],
            lambda: self._router.find_route(start, end, mode, language),
        )


def _round_position(position: Position, decimal_count: int) -> tuple[float, float]:
    return round(position.lat, decimal_count), round(position.lng, decimal_count)
