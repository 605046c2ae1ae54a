"""The per-user counter that orders every synced change."""

from collections.abc import Collection
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select, update

from gatefold.auth.models import User
from gatefold.database import db, run_after_commit
from gatefold.errors import NotFoundError
from gatefold.sync.socket import signal_change

INCREMENT_REVISION = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(revision=User.revision + 1)
    .returning(User.revision)
)


def increment_revision(user_id: UUID) -> int:
    """Lock the user's row until the transaction ends and return the next revision.

    Call this before reading the rows to change, and store the result in their `revision`.
    The lock makes revisions commit in order, so a sync cursor never skips one. The user's
    devices are signalled after the commit.
    """
    revision = db.session.connection().scalar(INCREMENT_REVISION, {"user_id": user_id})
    if revision is None:
        raise NotFoundError("user", user_id)
    run_after_commit(partial(signal_change, user_id))
    return revision


def increment_revisions(user_ids: Collection[UUID]) -> dict[UUID, int]:
    """Do `increment_revision` for many users in one statement; deleted users are left out.

    Rows are locked in id order, so that two such transactions cannot deadlock.
    """
    locked_ids = (
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    rows = db.session.connection().execute(
        update(User)
        .where(User.id.in_(locked_ids))
        .values(revision=User.revision + 1)
        .returning(User.id, User.revision)
    )
    revisions = {row.id: row.revision for row in rows}
    for user_id in revisions:
        run_after_commit(partial(signal_change, user_id))
    return revisions
