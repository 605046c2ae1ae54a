"""Creates and drops the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, text

from gatefold.database import parse_database_url

MAINTENANCE_DATABASE = "postgres"


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )


def drop_database(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_engine(
        parse_database_url(database_url).set(database=MAINTENANCE_DATABASE),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    with engine.connect() as connection:
        yield connection
