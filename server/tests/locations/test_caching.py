import pytest
from redis import Redis

from gatefold.locations.caching import CachingGeocoder, CachingRouter, ResultCache
from gatefold.locations.factories import create_geocoder, create_router
from gatefold.locations.geocoder import GeocoderUnavailableError
from gatefold.locations.schemas import Position, RouteMode
from tests.locations.fakes import (
    LISBON,
    LISBON_AIRPORT,
    PORTO,
    FakeGeocoder,
    FakeRouter,
    build_address,
)


@pytest.fixture
def redis(settings):
    """A client of a Redis database that has no cached results."""
    with Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter("locations:*"):
            client.delete(key)
        yield client


@pytest.fixture
def cache(settings, redis):
    return ResultCache(settings.redis_url)


@pytest.fixture
def source_geocoder():
    return FakeGeocoder([build_address()])


@pytest.fixture
def caching_geocoder(source_geocoder, cache):
    return CachingGeocoder(source_geocoder, cache)


def test_repeated_search_is_served_from_the_cache(source_geocoder, caching_geocoder):
    caching_geocoder.search_addresses("Casa", LISBON)

    assert caching_geocoder.search_addresses("casa", LISBON) == [build_address()]
    assert len(source_geocoder.queries) == 1


def test_search_near_another_position_is_a_miss(source_geocoder, caching_geocoder):
    caching_geocoder.search_addresses("casa", LISBON)
    caching_geocoder.search_addresses("casa", PORTO)

    assert len(source_geocoder.queries) == 2


def test_failure_is_not_cached(source_geocoder, caching_geocoder):
    source_geocoder.is_failing = True
    with pytest.raises(GeocoderUnavailableError):
        caching_geocoder.search_addresses("casa", None)
    source_geocoder.is_failing = False

    assert caching_geocoder.search_addresses("casa", None) == [build_address()]


def test_entry_expires(caching_geocoder, redis):
    caching_geocoder.search_addresses("casa", None)

    (key,) = redis.scan_iter("locations:*")
    assert redis.ttl(key) > 0


def test_entry_of_an_older_schema_is_a_miss(caching_geocoder, redis):
    caching_geocoder.search_addresses("casa", None)
    (key,) = redis.scan_iter("locations:*")
    redis.set(key, '{"items": [{}]}')

    assert caching_geocoder.search_addresses("casa", None) == [build_address()]


def test_search_works_while_redis_is_down(source_geocoder, closed_port):
    cache = ResultCache(f"redis://127.0.0.1:{closed_port}/0")

    addresses = CachingGeocoder(source_geocoder, cache).search_addresses("casa", None)

    assert addresses == [build_address()]


@pytest.mark.parametrize(
    ("start", "mode", "language", "expected_request_count"),
    [
        (Position(lat=38.78131, lng=-9.13591), RouteMode.DRIVING, "en", 1),
        (PORTO, RouteMode.DRIVING, "en", 2),
        (LISBON_AIRPORT, RouteMode.WALKING, "en", 2),
        (LISBON_AIRPORT, RouteMode.DRIVING, "de", 2),
    ],
)
def test_route_is_cached_by_position_mode_and_language(
    cache, start, mode, language, expected_request_count
):
    source_router = FakeRouter()
    caching_router = CachingRouter(source_router, cache)

    caching_router.find_route(LISBON_AIRPORT, LISBON, RouteMode.DRIVING, "en")
    caching_router.find_route(start, LISBON, mode, language)

    assert len(source_router.requests) == expected_request_count


def test_configured_photon_is_cached(settings, redis, httpserver, httpserver_url):
    httpserver.expect_request("/api").respond_with_json({"features": []})
    settings.photon_url = httpserver_url
    geocoder = create_geocoder(settings)

    geocoder.search_addresses("casa", None)
    geocoder.search_addresses("casa", None)

    assert len(httpserver.log) == 1


def test_no_provider_has_a_default_address(settings):
    assert (create_geocoder(settings), create_router(settings)) == (None, None)
