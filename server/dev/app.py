"""Builds the application with stand-ins in place of every external service."""

import logging

from flask import Flask
from flask_cors import CORS

from dev import flights, outbox
from dev.flight_feed import ScriptedFlightFeed
from dev.locations import SampleGeocoder, SampleRouter
from dev.settings import SIGN_IN_CODE, load_development_settings
from gatefold.app import create_app
from gatefold.logging_config import configure_logging
from gatefold.providers import Providers

PREVIEW_ORIGIN_PATTERN = r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"

DEVELOPMENT_BLUEPRINTS = [
    flights.blueprint,
    outbox.blueprint,
]


def create_development_app() -> Flask:
    configure_logging(logging.WARNING)
    settings = load_development_settings()
    providers = Providers(
        mailer=outbox.OutboxMailer(),
        generate_sign_in_code=lambda: SIGN_IN_CODE,
        flight_feed=ScriptedFlightFeed(settings.redis_url),
        geocoder=SampleGeocoder(),
        router=SampleRouter(),
    )
    app = create_app(settings, providers)
    for blueprint in DEVELOPMENT_BLUEPRINTS:
        app.register_blueprint(blueprint)
    CORS(app, origins=PREVIEW_ORIGIN_PATTERN, expose_headers=["Retry-After"], max_age=3600)
    return app
