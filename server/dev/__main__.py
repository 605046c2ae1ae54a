"""Development commands: `python -m dev --help`."""

import os
import sys
from pathlib import Path
from urllib.parse import urlsplit

import click
from flask_migrate import upgrade
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from dev.app import create_development_app
from dev.database import create_database, drop_database
from dev.demo import create_demo_account
from dev.flights import get_scripted_feed
from dev.openapi import OPENAPI_PATH, render_openapi
from dev.outbox import create_outbox_table
from dev.settings import get_api_address, load_development_settings
from gatefold.database import parse_database_url
from gatefold.locations.service import load_search_indexes
from gatefold.system.service import is_redis_reachable

SERVER_DIRECTORY = Path(__file__).parent.parent


@click.group()
def cli() -> None:
    """Run Gatefold's server with stand-ins for its external services."""


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(reset: bool) -> None:
    """Create and migrate the database, and load the demo account once."""
    try:
        settings = load_development_settings()
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"{str(problem['loc'][0]).upper()} is invalid: {problem['msg']}")
    if not is_redis_reachable(settings.redis_url):
        address = urlsplit(settings.redis_url).netloc.rpartition("@")[2]
        sys.exit(f"Cannot reach Redis at {address}: start it, or set REDIS_URL=redis://HOST:PORT/0")
    try:
        if reset:
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except OperationalError:
        sys.exit(
            f"Cannot connect to PostgreSQL at {parse_database_url(settings.database_url)}: "
            "start it, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/gatefold_dev"
        )
    with create_development_app().app_context():
        upgrade()
        create_outbox_table()
        if reset:
            get_scripted_feed().clear_reports()
        create_demo_account()


@cli.command("api")
@click.option("--reload", is_flag=True, help="Restart when a source file changes.")
def run_api(reload: bool) -> None:
    """Serve the API on API_HOST:API_PORT."""
    options = ["--bind", get_api_address(), "--graceful-timeout", "1", "--log-level", "warning"]
    if reload:
        options.append("--reload")
    os.chdir(SERVER_DIRECTORY)
    os.execv(
        sys.executable,
        [sys.executable, "-m", "gunicorn", *options, "dev.app:create_development_app()"],
    )


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker with beat."""
    celery = create_development_app().extensions["celery"]
    # The solo pool runs one task at a time, so a first geocoding would hold up the alerts.
    load_search_indexes()
    # The in-memory scheduler leaves no state file behind.
    beat_options = ["--beat", "--scheduler", "celery.beat:Scheduler"]
    celery.start(["--quiet", "worker", "--pool", "solo", "--without-mingle", *beat_options])


@cli.command("write-openapi")
def write_openapi() -> None:
    """Regenerate openapi.json."""
    OPENAPI_PATH.write_text(render_openapi(create_development_app()))


if __name__ == "__main__":
    cli()
