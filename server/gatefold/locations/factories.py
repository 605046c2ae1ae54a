"""Builds the production Geocoder and Router. None selects the bundled default."""

from gatefold.locations.caching import CachingGeocoder, CachingRouter, ResultCache
from gatefold.locations.geocoder import Geocoder
from gatefold.locations.photon_geocoder import PhotonGeocoder
from gatefold.locations.router import Router
from gatefold.locations.valhalla_router import ValhallaRouter
from gatefold.settings import Settings


def create_geocoder(settings: Settings) -> Geocoder | None:
    if settings.photon_url is None:
        return None
    return CachingGeocoder(PhotonGeocoder(settings.photon_url), ResultCache(settings.redis_url))


def create_router(settings: Settings) -> Router | None:
    if settings.valhalla_url is None:
        return None
    return CachingRouter(ValhallaRouter(settings.valhalla_url), ResultCache(settings.redis_url))
