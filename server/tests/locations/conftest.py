import socket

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


@pytest.fixture
def refusing_port():
    """A loopback port that is bound but not listening, so connections to it are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]
