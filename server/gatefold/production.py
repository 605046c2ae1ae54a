"""Builds the production application from the environment."""

from typing import TypeVar

from flask import Flask
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from gatefold.app import create_app
from gatefold.bookings.factories import create_offer_provider, create_payment_gateway
from gatefold.flights.http_feed import HttpFlightStatusFeed
from gatefold.locations.factories import create_geocoder, create_router
from gatefold.logging_config import configure_logging
from gatefold.mail import SmtpMailer
from gatefold.providers import Providers
from gatefold.settings import Settings, SmtpSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class InvalidSettingsError(Exception):
    """A required environment variable is missing, or one is invalid."""


def _create_providers(settings: Settings, smtp_settings: SmtpSettings) -> Providers:
    feed_url = settings.flight_feed_url
    return Providers(
        mailer=SmtpMailer(smtp_settings),
        flight_feed=HttpFlightStatusFeed(feed_url) if feed_url else None,
        geocoder=create_geocoder(settings),
        router=create_router(settings),
        offer_provider=create_offer_provider(settings),
        payment_gateway=create_payment_gateway(settings),
    )


def load_settings() -> tuple[Settings, SmtpSettings]:
    """Read the environment, or raise with one line for each missing or invalid variable."""
    problems: list[str] = []
    settings = _read_settings(Settings, problems)
    smtp_settings = _read_settings(SmtpSettings, problems)
    if settings is None or smtp_settings is None:
        raise InvalidSettingsError("\n".join(["Gatefold cannot start:", *problems]))
    return settings, smtp_settings


def create_production_app() -> Flask:
    settings, smtp_settings = load_settings()
    configure_logging()
    return create_app(settings, _create_providers(settings, smtp_settings))


def _read_settings(settings_class: type[SettingsT], problems: list[str]) -> SettingsT | None:
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            variable = str(detail["loc"][0]).upper() if detail["loc"] else "Settings"
            problems.append(f"  {variable}: {detail['msg']}")
        return None
