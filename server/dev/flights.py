"""Routes that change what the scripted feed reports."""

from datetime import timedelta
from uuid import uuid4

from celery import shared_task
from flask import Blueprint
from flask.typing import ResponseReturnValue
from redis import Redis
from sqlalchemy import select

from dev.flight_feed import FlightKeySchema, FlightReport, ScriptedFlightFeed
from dev.request_body import parse_request_body
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.models import FlightInfo
from gatefold.flights.polling import store_observations
from gatefold.providers import get_providers
from gatefold.settings import get_settings
from gatefold.worker import enqueue_task

WORKER_TIMEOUT_SECONDS = 30

blueprint = Blueprint("dev_flights", __name__)


def get_scripted_feed() -> ScriptedFlightFeed:
    feed = get_providers().flight_feed
    if not isinstance(feed, ScriptedFlightFeed):
        raise ApiError(409, "conflict", "The flight feed is not the scripted feed")
    return feed


def poll_flight(key: FlightKey) -> None:
    """Poll `key` whether or not it is inside its window."""
    observation = get_scripted_feed().fetch_observation(key)
    if observation:
        store_observations({key: observation})


@shared_task
def poll_flight_and_reply(serialized_key: str, reply_key: str) -> None:
    poll_flight(FlightKeySchema.model_validate_json(serialized_key).to_key())
    with Redis.from_url(get_settings().redis_url) as redis:
        redis.rpush(reply_key, "committed")
        redis.expire(reply_key, WORKER_TIMEOUT_SECONDS)


@blueprint.post("/dev/flight-events")
def create_flight_event() -> ResponseReturnValue:
    """Publish the report, have the worker poll the flight, and return after its commit."""
    flight = parse_request_body(FlightKeySchema)
    report = parse_request_body(FlightReport)
    get_scripted_feed().publish_report(flight.to_key(), report)

    reply_key = f"gatefold:dev:poll-reply:{uuid4()}"
    enqueue_task(poll_flight_and_reply, flight.model_dump_json(), reply_key)
    with Redis.from_url(get_settings().redis_url, socket_timeout=None) as redis:
        reply = redis.blpop([reply_key], WORKER_TIMEOUT_SECONDS)
    if reply is None:
        message = f"No worker polled the flight within {WORKER_TIMEOUT_SECONDS} seconds"
        raise ApiError(504, "worker_timeout", message)
    return "", 204


@blueprint.get("/dev/flights")
def list_upcoming_flights() -> ResponseReturnValue:
    """List all users' flights that depart yesterday or later, once per key."""
    yesterday = get_current_time().date() - timedelta(days=1)
    flights = db.session.scalars(
        select(FlightInfo)
        .where(FlightInfo.departure_date >= yesterday)
        .order_by(FlightInfo.departure_date)
    )
    items_by_key = {
        flight.key: FlightKeySchema.model_validate(flight).model_dump(mode="json")
        | {"hasBaseline": flight.observed_at is not None}
        for flight in flights
    }
    return {"items": list(items_by_key.values())}
