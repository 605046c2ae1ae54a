"""Builds the application with stand-ins in place of every external service."""

import logging

from flask import Flask
from flask_cors import CORS

from dev import bookings, demo, flights, outbox
from dev.flight_feed import ScriptedFlightFeed
from dev.locations import SampleGeocoder, SampleRouter
from dev.settings import SIGN_IN_CODE, load_development_settings
from dev.weather import ArcticFailureWeatherProvider
from gatefold.app import create_app
from gatefold.logging_config import configure_logging
from gatefold.providers import Providers
from gatefold.settings import Settings

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"

DEVELOPMENT_BLUEPRINTS = [
    bookings.blueprint,
    demo.blueprint,
    flights.blueprint,
    outbox.blueprint,
]


def create_development_providers(settings: Settings) -> Providers:
    return Providers(
        mailer=outbox.OutboxMailer(),
        generate_sign_in_code=lambda: SIGN_IN_CODE,
        flight_feed=ScriptedFlightFeed(settings.redis_url),
        geocoder=SampleGeocoder(),
        router=SampleRouter(),
        weather_provider=ArcticFailureWeatherProvider(),
        offer_provider=bookings.FakeOfferProvider(settings.redis_url),
        payment_gateway=bookings.FakePaymentGateway(settings.redis_url),
    )


def create_development_app() -> Flask:
    configure_logging(logging.WARNING)
    settings = load_development_settings()
    app = create_app(settings, create_development_providers(settings))
    for blueprint in DEVELOPMENT_BLUEPRINTS:
        app.register_blueprint(blueprint)
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, expose_headers=["Retry-After"], max_age=3600)
    return app
