"""The blueprints and periodic tasks of every feature."""

from typing import Any

from gatefold.auth import routes as auth_routes
from gatefold.auth import tasks as auth_tasks
from gatefold.bookings import routes as bookings_routes
from gatefold.bookings import tasks as bookings_tasks
from gatefold.destinations import routes as destinations_routes
from gatefold.flights import routes as flights_routes
from gatefold.flights import tasks as flights_tasks
from gatefold.locations import routes as locations_routes
from gatefold.locations import tasks as locations_tasks
from gatefold.notifications import routes as notifications_routes
from gatefold.notifications import tasks as notifications_tasks
from gatefold.sync import routes as sync_routes
from gatefold.system import routes as system_routes
from gatefold.trips import routes as trips_routes

BLUEPRINTS = [
    auth_routes.blueprint,
    bookings_routes.blueprint,
    destinations_routes.blueprint,
    flights_routes.blueprint,
    locations_routes.blueprint,
    notifications_routes.blueprint,
    sync_routes.blueprint,
    system_routes.blueprint,
    trips_routes.blueprint,
]

BEAT_SCHEDULE: dict[str, Any] = {
    **auth_tasks.BEAT_SCHEDULE,
    **bookings_tasks.BEAT_SCHEDULE,
    **flights_tasks.BEAT_SCHEDULE,
    **locations_tasks.BEAT_SCHEDULE,
    **notifications_tasks.BEAT_SCHEDULE,
}
