import pytest

from dev.locations import SampleGeocoder, SampleRouter
from gatefold.locations.router import NoRouteError
from gatefold.locations.schemas import Maneuver, RouteMode
from tests.locations.fakes import LISBON, LISBON_AIRPORT, PORTO


@pytest.mark.parametrize("query", ["casa do mira", "Rua de Sao Tome 52, Lisbon"])
def test_sample_address_is_found_by_name_or_street(query):
    assert SampleGeocoder().search_addresses(query, None)[0].name == "Casa do Miradouro"


@pytest.mark.parametrize("mode", RouteMode)
def test_sample_route_connects_its_ends(mode):
    route = SampleRouter().find_route(LISBON_AIRPORT, LISBON, mode, "en")

    assert (route.points[0], route.points[-1]) == (LISBON_AIRPORT, LISBON)
    assert route.steps[-1].maneuver is Maneuver.ARRIVE


def test_long_walk_has_no_sample_route():
    with pytest.raises(NoRouteError):
        SampleRouter().find_route(LISBON, PORTO, RouteMode.WALKING, "en")
