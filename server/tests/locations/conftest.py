import pytest

from tests.locations.fakes import FakeGeocoder, FakeRouter


@pytest.fixture
def geocoder(providers):
    providers.geocoder = FakeGeocoder()
    return providers.geocoder


@pytest.fixture
def router(providers):
    providers.router = FakeRouter()
    return providers.router
