"""Writes and checks the tombstones of deleted records."""

from collections.abc import Sequence
from typing import NoReturn
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from gatefold.database import db
from gatefold.errors import ApiError, NotFoundError
from gatefold.sync.models import RecordType, Tombstone

SELECT_TOMBSTONE = select(Tombstone.revision).where(
    Tombstone.user_id == bindparam("user_id"),
    Tombstone.record_type == bindparam("record_type"),
    Tombstone.record_id == bindparam("record_id"),
)


def add_tombstones(
    user_id: UUID, record_type: RecordType, record_ids: Sequence[UUID], revision: int
) -> None:
    shared_values = {"user_id": user_id, "record_type": record_type, "revision": revision}
    if record_ids:
        db.session.execute(
            insert(Tombstone),
            [{**shared_values, "record_id": record_id} for record_id in record_ids],
        )


def has_tombstone(user_id: UUID, record_type: RecordType, record_id: UUID) -> bool:
    parameters = {"user_id": user_id, "record_type": record_type, "record_id": record_id}
    return db.session.connection().scalar(SELECT_TOMBSTONE, parameters) is not None


def reject_deleted_record(user_id: UUID, record_type: RecordType, record_id: UUID) -> None:
    if has_tombstone(user_id, record_type, record_id):
        raise ApiError(410, "record_deleted", f"{record_type} {record_id} has been deleted")


def raise_missing_record(user_id: UUID, record_type: RecordType, record_id: UUID) -> NoReturn:
    """Raise 410 if the user deleted the record, and 404 otherwise."""
    reject_deleted_record(user_id, record_type, record_id)
    raise NotFoundError(record_type, record_id)
