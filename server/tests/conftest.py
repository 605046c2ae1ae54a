import os
import socket
from datetime import timedelta

import pytest
from flask import has_app_context
from flask.testing import FlaskClient
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from dev.database import create_database, drop_database
from gatefold.app import create_app
from gatefold.auth.sessions import create_session
from gatefold.database import db
from gatefold.providers import Providers
from gatefold.settings import Settings
from tests.factories import create_flight, create_user
from tests.fakes import FakeClock, FakeMailer, FakeTaskQueue
from tests.flights.support import DEPARTURE_AT, FakeFlightFeed, poll_next_tick
from tests.smtp_server import SmtpServer

DATABASE_URL = os.environ.get(
    "TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/gatefold_test"
)
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1")

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, so that a missing commit fails the test."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if has_app_context():
            db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def base_settings():
    return Settings(secret_key="test" * 8, database_url=DATABASE_URL, redis_url=REDIS_URL)


@pytest.fixture(scope="session")
def migrated_app(base_settings):
    drop_database(DATABASE_URL)
    create_database(DATABASE_URL)
    app = create_app(base_settings, Providers(mailer=FakeMailer()))
    app.test_client_class = IsolatedClient
    app.testing = True
    with app.app_context():
        upgrade()
    return app


@pytest.fixture
def settings(base_settings):
    return base_settings.model_copy()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def providers(clock, mailer):
    """No optional provider is configured. A test assigns the ones that it needs."""
    return Providers(clock=clock, mailer=mailer)


@pytest.fixture
def task_queue(migrated_app, monkeypatch):
    queue = FakeTaskQueue()
    celery = migrated_app.extensions["celery"]
    celery.set_current()
    monkeypatch.setattr(celery, "send_task", queue.send_task)
    return queue


@pytest.fixture
def app(migrated_app, settings, providers, task_queue):
    """The application with an empty database, inside an app context."""
    migrated_app.extensions.update(settings=settings, providers=providers)
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        yield migrated_app


@pytest.fixture
def create_configured_app(app, settings, providers):
    """Builds a second application, for the settings that are read only at start-up."""
    apps = []

    def create_with_overrides(**overrides):
        apps.append(create_app(settings.model_copy(update=overrides), providers))
        return apps[-1]

    yield create_with_overrides
    for configured_app in apps:
        with configured_app.app_context():
            db.engine.dispose()


@pytest.fixture
def guest_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session(user.id)}"
        db.session.commit()
        return client

    return create_signed_in_client


@pytest.fixture
def user(app):
    return create_user("traveller@example.com")


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def other_user(app):
    return create_user("other@example.com")


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def signalled_user_ids(app, monkeypatch):
    """The id, as a string, of the user of each Socket.IO signal."""
    user_ids = []
    monkeypatch.setattr(app.extensions["socketio"], "emit", lambda _event, to: user_ids.append(to))
    return user_ids


@pytest.fixture
def sql_statements(app):
    """Every statement sent to PostgreSQL. Clear the list before the call under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_context):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections: it is bound, but nothing listens on it."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def smtp_server():
    with SmtpServer() as server:
        yield server


@pytest.fixture
def httpserver_url(httpserver):
    """The base URL of `httpserver`, as an adapter takes it: without a trailing slash."""
    return httpserver.url_for("").rstrip("/")


@pytest.fixture
def feed(providers, clock):
    """Configures a flight feed, and sets the clock to 30 hours before departure."""
    clock.now = DEPARTURE_AT - timedelta(hours=30)
    providers.flight_feed = FakeFlightFeed(clock)
    return providers.flight_feed


@pytest.fixture
def observed_segment(feed, client):
    """A flight whose baseline is on time at gate B12."""
    segment = create_flight(client)
    poll_next_tick(feed, gate="B12")
    return segment
