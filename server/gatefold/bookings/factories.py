"""Chooses the production providers from the settings."""

from gatefold.bookings.http_offer_provider import HttpOfferProvider
from gatefold.bookings.http_payment_gateway import HttpPaymentGateway
from gatefold.bookings.offer_provider import OfferProvider
from gatefold.bookings.payment_gateway import PaymentGateway
from gatefold.bookings.samples.provider import SampleOfferProvider
from gatefold.settings import Settings


def create_offer_provider(settings: Settings) -> OfferProvider:
    if settings.offer_provider_url is None:
        return SampleOfferProvider()
    api_key = settings.offer_provider_api_key.get_secret_value()
    return HttpOfferProvider(settings.offer_provider_url, api_key)


def create_payment_gateway(settings: Settings) -> PaymentGateway | None:
    if settings.payment_gateway_url is None:
        return None
    api_key = settings.payment_gateway_api_key.get_secret_value()
    return HttpPaymentGateway(settings.payment_gateway_url, api_key)
