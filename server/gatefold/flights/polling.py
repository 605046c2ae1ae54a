"""Fetches observations from the feed and stores them with their notifications."""

import logging
from collections.abc import Mapping
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait

from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.flights.alert_rules import apply_observation
from gatefold.flights.feed import FlightFeedError, FlightObservation, FlightStatusFeed
from gatefold.flights.flight_key import FlightKey
from gatefold.flights.poll_queue import claim_due_flights, select_subscribers
from gatefold.notifications.alerts import Alert, add_notifications, create_change_alert
from gatefold.notifications.schemas import NO_CHANGES
from gatefold.sync.revisions import increment_revisions
from gatefold.trips.models import Segment

MAX_CONCURRENT_POLLS = 64
# While only slow requests are in flight, newly due flights are claimed at this interval.
CLAIM_INTERVAL_SECONDS = 1

logger = logging.getLogger(__name__)


def poll_due_flights(feed: FlightStatusFeed, concurrency: int = MAX_CONCURRENT_POLLS) -> None:
    """Poll until no flight is due, with up to `concurrency` feed requests in flight.

    Only the requests run in threads. Replies are committed as they arrive, so a slow request
    occupies one slot and delays no other flight.
    """
    pending_polls: dict[Future[FlightObservation | None], FlightKey] = {}
    with ThreadPoolExecutor(concurrency, thread_name_prefix="flight-poll") as executor:
        while True:
            for key in claim_due_flights(limit=concurrency - len(pending_polls)):
                pending_polls[executor.submit(_fetch_observation, feed, key)] = key
            if not pending_polls:
                return
            completed_polls, _ = wait(pending_polls, CLAIM_INTERVAL_SECONDS, FIRST_COMPLETED)
            replies = {pending_polls.pop(poll): poll.result() for poll in completed_polls}
            observations = {key: reply for key, reply in replies.items() if reply}
            if observations:
                store_observations(observations)


def store_observations(observations: Mapping[FlightKey, FlightObservation]) -> None:
    """Apply each observation to its subscribers and commit that with their notifications."""
    subscribers = select_subscribers(list(observations))
    user_ids = set(db.session.scalars(subscribers.with_only_columns(Segment.user_id)))
    revisions = increment_revisions(user_ids)

    now = get_current_time()
    alerts: list[Alert] = []
    for flight in db.session.scalars(subscribers.where(Segment.user_id.in_(revisions))).all():
        changes = apply_observation(flight, observations[flight.key], now)
        flight.segment.revision = revisions[flight.segment.user_id]
        if changes != NO_CHANGES:
            flight.alert_count += 1
            alerts.append(create_change_alert(flight, changes))
    add_notifications(alerts, revisions)
    db.session.commit()


def _fetch_observation(feed: FlightStatusFeed, key: FlightKey) -> FlightObservation | None:
    try:
        return feed.fetch_observation(key)
    except FlightFeedError as error:
        logger.warning("Poll of %s failed and is repeated at the next tick: %s", key, error)
        return None
