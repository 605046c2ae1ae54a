"""The rules that order edits from several devices: the latest `updatedAt` wins."""

from datetime import datetime
from uuid import UUID

from gatefold.clock import get_current_time
from gatefold.errors import ApiError
from gatefold.sync.models import RecordType


def clamp_edit_time(updated_at: datetime | None) -> datetime:
    """Return `updated_at`, or now if it is absent or in the future.

    The result is truncated to milliseconds, the precision with which devices send it back.
    """
    now = get_current_time()
    edit_time = min(updated_at or now, now)
    return edit_time.replace(microsecond=edit_time.microsecond // 1000 * 1000)


def reject_stale_edit(
    record_type: RecordType, record_id: UUID, edit_time: datetime, last_edit_time: datetime
) -> None:
    """An equal time is accepted, so that a replayed edit succeeds."""
    if edit_time < last_edit_time:
        raise ApiError(
            409,
            "edit_conflict",
            f"{record_type} {record_id} was edited at {last_edit_time.isoformat()}, "
            f"after updatedAt {edit_time.isoformat()}",
        )
