import pytest
from pydantic import ValidationError

from gatefold.bookings.factories import create_offer_provider, create_payment_gateway
from gatefold.settings import Settings

BOOKING_SETTINGS = {
    "offer_provider_url": "https://offers.test",
    "offer_provider_api_key": "offer-key",
    "offer_callback_secret": "callback" * 4,
    "payment_gateway_url": "https://gateway.test/",
    "payment_gateway_api_key": "gateway-key",
}


def build_settings(base_settings, **overrides):
    return Settings(**{**base_settings.model_dump(), **overrides})


def test_default_offers_are_samples(base_settings):
    assert create_offer_provider(base_settings).is_sample


def test_default_has_no_gateway(base_settings):
    assert create_payment_gateway(base_settings) is None


def test_settings_select_the_http_offer_provider(base_settings):
    settings = build_settings(base_settings, **BOOKING_SETTINGS)

    assert not create_offer_provider(settings).is_sample


def test_settings_select_the_http_gateway(base_settings):
    settings = build_settings(base_settings, **BOOKING_SETTINGS)

    assert create_payment_gateway(settings).tokenization_url == "https://gateway.test/tokens"


@pytest.mark.parametrize("name", sorted(BOOKING_SETTINGS.keys() - {"payment_gateway_url"}))
def test_gateway_requires_every_other_setting(base_settings, name):
    other_settings = {key: value for key, value in BOOKING_SETTINGS.items() if key != name}

    with pytest.raises(ValidationError, match=name.upper()):
        build_settings(base_settings, **other_settings)


def test_gateway_must_use_https(base_settings):
    settings = {**BOOKING_SETTINGS, "payment_gateway_url": "http://gateway.test"}

    with pytest.raises(ValidationError, match="must use https"):
        build_settings(base_settings, **settings)
