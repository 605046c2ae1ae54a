"""The Celery application and task submission."""

import logging
import ssl
from collections.abc import Mapping
from datetime import timedelta
from functools import partial
from typing import Any, Protocol

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError

from gatefold.database import run_after_commit

BROKER_TIMEOUT_SECONDS = 1

logger = logging.getLogger(__name__)


class NamedTask(Protocol):
    name: str


def create_celery(app: Flask, redis_url: str, beat_schedule: Mapping[str, Any]) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=redis_url,
        # With no options, Kombu accepts any certificate on a rediss:// URL.
        broker_use_ssl=redis_url.startswith("rediss://") and {"ssl_cert_reqs": ssl.CERT_REQUIRED},
        broker_connection_max_retries=None,
        broker_transport_options={
            # A request must not wait for the broker. Workers reconnect under the setting above.
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        beat_schedule=dict(beat_schedule),
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


def create_beat_entry(task: NamedTask, interval: timedelta) -> dict[str, Any]:
    """A run expires when the next one is due, so a stopped worker does not return to a backlog."""
    seconds = interval.total_seconds()
    return {task.name: {"task": task.name, "schedule": seconds, "options": {"expires": seconds}}}


def get_celery() -> Celery:
    celery: Celery = current_app.extensions["celery"]
    return celery


def enqueue_task(task: NamedTask, *arguments: object) -> None:
    """Submit `task`, or log a warning if the broker is unreachable.

    Submission only lowers latency: a periodic task must find the same work in the database.
    """
    try:
        get_celery().send_task(task.name, arguments)
    except OperationalError:
        logger.warning("Task %s was not enqueued: the broker is unreachable", task.name)


def enqueue_after_commit(task: NamedTask, *arguments: object) -> None:
    run_after_commit(partial(enqueue_task, task, *arguments))
