"""The external dependencies that an entry point passes to `create_app`."""

from __future__ import annotations

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import TYPE_CHECKING

from flask import current_app

from gatefold.auth.code_generator import generate_random_code
from gatefold.bookings.samples.provider import SampleOfferProvider
from gatefold.destinations.sights import BundledSightProvider, SightProvider
from gatefold.destinations.weather import SampleWeatherProvider, WeatherProvider

if TYPE_CHECKING:
    from gatefold.bookings.offer_provider import OfferProvider
    from gatefold.bookings.payment_gateway import PaymentGateway
    from gatefold.flights.feed import FlightStatusFeed
    from gatefold.locations.geocoder import Geocoder
    from gatefold.locations.router import Router
    from gatefold.mail import Mailer


def read_system_clock() -> datetime:
    return datetime.now(UTC)


@dataclass(kw_only=True)
class Providers:
    """A provider is None when this deployment has not configured it."""

    mailer: Mailer
    clock: Callable[[], datetime] = read_system_clock
    generate_sign_in_code: Callable[[], str] = generate_random_code
    weather_provider: WeatherProvider = field(default_factory=SampleWeatherProvider)
    sight_provider: SightProvider = field(default_factory=BundledSightProvider)
    flight_feed: FlightStatusFeed | None = None
    geocoder: Geocoder | None = None
    router: Router | None = None
    offer_provider: OfferProvider = field(default_factory=SampleOfferProvider)
    payment_gateway: PaymentGateway | None = None


def get_providers() -> Providers:
    providers: Providers = current_app.extensions["providers"]
    return providers
