import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.flight_feed import ScriptedFlightFeed
from dev.locations import SampleGeocoder, SampleRouter
from dev.openapi import OPENAPI_PATH, render_openapi
from tests.bookings.fakes import FakeOfferProvider, FakePaymentGateway, ProviderHooks

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict(
        {"seed": 1, "phases": {"coverage": {"enabled": False}}, "generation": {"mode": "all"}}
    ),
)


@pytest.fixture
def all_providers(providers, base_settings):
    providers.flight_feed = ScriptedFlightFeed(base_settings.redis_url)
    providers.geocoder = SampleGeocoder()
    providers.router = SampleRouter()
    providers.offer_provider = FakeOfferProvider(ProviderHooks())
    providers.payment_gateway = FakePaymentGateway(ProviderHooks())


def test_openapi_file_matches_the_routes(app):
    assert OPENAPI_PATH.read_text() == render_openapi(app), "Run `npm run generate-api`"


@pytest.mark.usefixtures("all_providers")
@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, client):
    # Schemathesis's WSGI transport does not decompress.
    headers = {
        "Authorization": client.environ_base["HTTP_AUTHORIZATION"],
        "Accept-Encoding": "identity",
    }

    with app.app_context():
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
