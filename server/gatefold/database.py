"""The declarative base, the scoped session and post-commit callbacks."""

from collections.abc import Callable
from datetime import datetime
from enum import StrEnum

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, event, exc, make_url
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, registry

AFTER_COMMIT_CALLBACKS = "after_commit_callbacks"
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        # Enumerations are VARCHAR(32) columns, so a new member needs no migration.
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
        },
    )


db = SQLAlchemy(metadata=Base.metadata)


def parse_database_url(database_url: str) -> URL:
    """Select psycopg2, whichever PostgreSQL scheme `database_url` has."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")


def run_after_commit(callback: Callable[[], None]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    The callback cannot use the session.
    """
    db.session.info.setdefault(AFTER_COMMIT_CALLBACKS, []).append(callback)


@event.listens_for(db.session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(AFTER_COMMIT_CALLBACKS, []):
            callback()


@event.listens_for(db.session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(AFTER_COMMIT_CALLBACKS, None)
