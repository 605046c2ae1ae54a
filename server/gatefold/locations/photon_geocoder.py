"""The Geocoder adapter for Photon's `/api` endpoint."""

import requests
from pydantic import BaseModel, ValidationError

from gatefold.http_client import http_client
from gatefold.locations.geocoder import GeocoderUnavailableError
from gatefold.locations.schemas import Address, Position
from gatefold.locations.time_zones import find_time_zone
from gatefold.schemas import Latitude, Longitude

RESULT_LIMIT = 10
# The bias covers a city and its outskirts. Photon's default covers a few streets.
BIAS_ZOOM = 11
AREA_LAYERS = {"street", "locality", "district", "city", "county", "state", "country"}
# Countries that write "10 Downing Street"; most others write "Rua Augusta 10".
NUMBER_FIRST_COUNTRY_CODES = {
    "AU", "CA", "FR", "GB", "HK", "IE", "IN", "LU", "MY", "NZ", "PH", "SG", "TH", "US", "VN", "ZA",
}  # fmt: skip
CITY_FIRST_COUNTRY_CODES = {"AU", "CA", "GB", "IE", "IN", "NZ", "SG", "TH", "US", "ZA"}


class PhotonProperties(BaseModel):
    type: str | None = None
    osm_key: str | None = None
    name: str | None = None
    housenumber: str | None = None
    street: str | None = None
    district: str | None = None
    postcode: str | None = None
    city: str | None = None
    state: str | None = None
    country: str | None = None
    countrycode: str | None = None


class PhotonGeometry(BaseModel):
    coordinates: tuple[Longitude, Latitude]


class PhotonFeature(BaseModel):
    properties: PhotonProperties
    geometry: PhotonGeometry


class PhotonResponse(BaseModel):
    features: list[PhotonFeature]


class PhotonGeocoder:
    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url}/api"

    def search_addresses(self, query: str, near: Position | None) -> list[Address]:
        # Without `lang`, Photon answers in the local language, which a driver can read.
        parameters: dict[str, str | float] = {"q": query, "limit": RESULT_LIMIT}
        if near:
            parameters |= {"lat": near.lat, "lon": near.lng, "zoom": BIAS_ZOOM}
        try:
            response = http_client.get(self._url, params=parameters)
            response.raise_for_status()
            features = PhotonResponse.model_validate_json(response.content).features
        except (requests.RequestException, ValidationError) as error:
            # The exception's text holds the URL, and so the user's query: keep it out of logs.
            raise GeocoderUnavailableError(type(error).__name__) from None
        return [address for address in map(_convert_feature, features) if address.address]


def _convert_feature(feature: PhotonFeature) -> Address:
    properties = feature.properties
    lng, lat = feature.geometry.coordinates
    is_approximate = _is_area(properties)
    return Address(
        name=None if is_approximate else properties.name,
        address=_format_address(properties),
        lat=lat,
        lng=lng,
        time_zone=find_time_zone(Position(lat=lat, lng=lng)),
        country_code=properties.countrycode,
        is_approximate=is_approximate,
    )


def _is_area(properties: PhotonProperties) -> bool:
    """Photon puts postcodes and islands in the layer `other`, under the key `place`."""
    is_unnumbered_area = properties.osm_key in {"place", "boundary"} and not properties.housenumber
    return properties.type in AREA_LAYERS or is_unnumbered_area


def _format_address(properties: PhotonProperties) -> str:
    street_parts = [properties.street, properties.housenumber]
    if properties.countrycode in NUMBER_FIRST_COUNTRY_CODES:
        street_parts.reverse()
    city_parts = [properties.postcode, properties.city or properties.district or properties.state]
    if properties.countrycode in CITY_FIRST_COUNTRY_CODES:
        city_parts.reverse()

    has_street_line = properties.street and not _is_area(properties)
    first_line = _join_address_parts(street_parts) if has_street_line else properties.name
    lines = [first_line, _join_address_parts(city_parts), properties.country]
    return ", ".join(dict.fromkeys(filter(None, lines)))


def _join_address_parts(parts: list[str | None]) -> str:
    return " ".join(filter(None, parts))
