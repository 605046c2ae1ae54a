from dev.bookings import FakePaymentGateway
from dev.flight_feed import ScriptedFlightFeed
from dev.locations import SampleGeocoder, SampleRouter


def test_server_without_providers_offers_only_bundled_data(guest_client):
    assert guest_client.get("/capabilities").json == {
        "hasFlightFeed": False,
        "hasGeocoder": False,
        "routeModes": ["driving", "walking"],
        "hasSampleOffers": True,
        "paymentTokenizationUrl": None,
    }


def test_configured_providers_are_reported(guest_client, providers, settings):
    providers.flight_feed = ScriptedFlightFeed(settings.redis_url)
    providers.geocoder = SampleGeocoder()
    providers.router = SampleRouter()
    providers.payment_gateway = FakePaymentGateway(settings.redis_url)

    assert guest_client.get("/capabilities").json == {
        "hasFlightFeed": True,
        "hasGeocoder": True,
        "routeModes": ["driving", "transit", "walking"],
        "hasSampleOffers": True,
        "paymentTokenizationUrl": "/dev/payment-tokens",
    }
