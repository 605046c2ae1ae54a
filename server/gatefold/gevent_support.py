"""Lets psycopg2 yield to other greenlets while it waits for PostgreSQL."""

from gevent.socket import wait_read, wait_write
from psycopg2 import OperationalError, extensions

# A wait callback disables libpq's connect_timeout, so this limit covers connecting too.
DATABASE_TIMEOUT_SECONDS = 20


def _wait_for_database(connection: extensions.connection) -> None:
    while (state := connection.poll()) != extensions.POLL_OK:
        wait = wait_read if state == extensions.POLL_READ else wait_write
        try:
            wait(connection.fileno(), timeout=DATABASE_TIMEOUT_SECONDS)
        except TimeoutError:
            message = f"PostgreSQL did not answer within {DATABASE_TIMEOUT_SECONDS} seconds"
            raise OperationalError(message) from None


def install_wait_callback() -> None:
    extensions.set_wait_callback(_wait_for_database)
