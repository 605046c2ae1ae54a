import traceback

import pytest

from gatefold.locations.geocoder import GeocoderUnavailableError
from gatefold.locations.photon_geocoder import PhotonGeocoder
from tests.locations.fakes import LISBON, build_address

LISBON_PROPERTIES = {"city": "Lisboa", "country": "Portugal", "countrycode": "PT"}


@pytest.fixture
def photon(httpserver_url):
    return PhotonGeocoder(httpserver_url)


@pytest.fixture
def search_feature(httpserver, photon):
    def search_with_properties(**properties):
        geometry = {"type": "Point", "coordinates": [-9.1303, 38.7133]}
        feature = {"type": "Feature", "geometry": geometry, "properties": properties}
        httpserver.expect_request("/api").respond_with_json({"features": [feature]})
        return photon.search_addresses("query", None)[0]

    return search_with_properties


def test_query_and_bias_are_sent_as_parameters(httpserver, photon):
    httpserver.expect_request("/api").respond_with_json({"features": []})

    photon.search_addresses("B&B São Tomé #2", LISBON)

    ((request, _),) = httpserver.log
    assert request.args.to_dict() == {
        "q": "B&B São Tomé #2",
        "limit": "10",
        "lat": "38.72",
        "lon": "-9.13",
        "zoom": "11",
    }


def test_building_becomes_an_exact_address_with_its_time_zone(search_feature):
    address = search_feature(
        type="house",
        name="Casa do Miradouro",
        street="Rua de São Tomé",
        housenumber="52",
        postcode="1100-563",
        **LISBON_PROPERTIES,
    )

    assert address == build_address()


def test_british_address_starts_with_the_house_number(search_feature):
    address = search_feature(
        type="house",
        street="Gower Street",
        housenumber="42",
        postcode="WC1E 6HG",
        city="London",
        countrycode="GB",
    )

    assert address.address == "42 Gower Street, London WC1E 6HG"


def test_building_without_a_street_uses_its_name(search_feature):
    address = search_feature(type="house", name="Aeroporto", **LISBON_PROPERTIES)

    assert address.address == "Aeroporto, Lisboa, Portugal"


@pytest.mark.parametrize(
    "properties",
    [{"type": "city"}, {"type": "street"}, {"type": "other", "osm_key": "place"}],
)
def test_area_is_approximate(search_feature, properties):
    address = search_feature(name="Lisboa", **properties, **LISBON_PROPERTIES)

    assert (address.address, address.is_approximate) == ("Lisboa, Portugal", True)


@pytest.mark.parametrize(("body", "status"), [("", 500), ("{}", 400), ("<html>", 200)])
def test_invalid_response_is_unavailable(httpserver, photon, body, status):
    httpserver.expect_request("/api").respond_with_data(body, status)

    with pytest.raises(GeocoderUnavailableError):
        photon.search_addresses("hotel", None)


def test_connection_error_does_not_reveal_the_query(closed_port):
    query = "Miradouro"

    with pytest.raises(GeocoderUnavailableError) as raised:
        PhotonGeocoder(f"http://127.0.0.1:{closed_port}").search_addresses(query, None)

    assert query not in "".join(traceback.format_exception(raised.value))
