from uuid import UUID

from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.auth.sessions import get_current_user_id
from gatefold.destinations import service, suggestions
from gatefold.destinations.schemas import Country, CountryQuery, Forecast, SuggestionList
from gatefold.locations.schemas import PositionQuery

blueprint = Blueprint("destinations", __name__)


@blueprint.get("/weather")
@declare_endpoint(Forecast)
def get_weather(query: PositionQuery) -> Forecast:
    """Get five days of weather at a position. Fails with `weather_unavailable`."""
    return service.get_forecast(query)


@blueprint.get("/country")
@declare_endpoint(Country)
def get_country(query: CountryQuery) -> Country:
    """Get advance information about a country."""
    return service.get_country(query.country_code)


@blueprint.get("/trips/<uuid:id>/suggestions")
@declare_endpoint(SuggestionList, errors=(404,))
def list_suggestions(id: UUID) -> SuggestionList:
    """List sights at a trip's destination, and taxi rides between its segments."""
    return suggestions.list_suggestions(get_current_user_id(), id)
