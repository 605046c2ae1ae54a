from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.locations import service
from gatefold.locations.airport_search import search_airports
from gatefold.locations.cities import search_cities
from gatefold.locations.schemas import (
    AddressList,
    AddressQuery,
    AirportList,
    CityList,
    PositionQuery,
    PositionTimeZone,
    Route,
    RouteQuery,
    SearchQuery,
)
from gatefold.locations.time_zones import find_time_zone

blueprint = Blueprint("locations", __name__)


@blueprint.get("/airports")
@declare_endpoint(AirportList)
def list_airports(query: SearchQuery) -> AirportList:
    """Search airports by code, name or city, best match first."""
    return AirportList(items=search_airports(query.query))


@blueprint.get("/cities")
@declare_endpoint(CityList)
def list_cities(query: SearchQuery) -> CityList:
    """Search cities by name, best match first."""
    return CityList(items=search_cities(query.query))


@blueprint.get("/addresses")
@declare_endpoint(AddressList)
def list_addresses(query: AddressQuery) -> AddressList:
    """Search addresses and businesses. Matches near `lat` and `lng` come first."""
    return AddressList(items=service.search_addresses(query.query, query.near))


@blueprint.get("/time-zone")
@declare_endpoint(PositionTimeZone)
def get_time_zone(query: PositionQuery) -> PositionTimeZone:
    """Get the IANA time zone at a position."""
    return PositionTimeZone(time_zone=find_time_zone(query))


@blueprint.get("/routes")
@declare_endpoint(Route, errors=(404,))
def get_route(query: RouteQuery) -> Route:
    """Get the best route between two positions. Fails with `no_route` or `mode_unavailable`."""
    return service.find_route(query.start, query.end, query.mode, query.language)
