"""The application factory."""

from pathlib import Path

from flask import Flask, Response
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from gatefold.database import db, parse_database_url
from gatefold.error_handlers import register_error_handlers
from gatefold.features import BEAT_SCHEDULE, BLUEPRINTS
from gatefold.json_provider import StrictJsonProvider
from gatefold.providers import Providers
from gatefold.settings import Settings
from gatefold.sync.socket import create_socket_server
from gatefold.worker import create_celery

MAX_REQUEST_BYTES = 256 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, providers: Providers) -> Flask:
    app = Flask("gatefold", static_folder=None)
    app.json = StrictJsonProvider(app)
    app.extensions.update(settings=settings, providers=providers)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        COMPRESS_ALGORITHM=["gzip"],
        COMPRESS_LEVEL=1,
        COMPRESS_MIN_SIZE=1400,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            "executemany_mode": "values_plus_batch",
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
    )

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    Compress(app)
    create_celery(app, settings.redis_url, BEAT_SCHEDULE)
    create_socket_server(app, settings)

    app.after_request(_forbid_caching)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache would otherwise keep a user's data after sign-out."""
    response.headers["Cache-Control"] = "no-store"
    return response
