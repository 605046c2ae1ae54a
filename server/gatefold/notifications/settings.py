"""Each user's switches for the kinds of alert and for e-mail."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gatefold.database import db
from gatefold.notifications.models import NotificationKind, NotificationSettings
from gatefold.notifications.schemas import NotificationSettingsSchema

DEFAULT_SETTINGS = NotificationSettingsSchema(
    is_status_change_enabled=True,
    is_gate_change_enabled=True,
    is_checkin_open_enabled=True,
    is_cancellation_enabled=True,
    is_email_enabled=True,
)


def load_settings_by_user(user_ids: Collection[UUID]) -> dict[UUID, NotificationSettingsSchema]:
    rows = db.session.scalars(
        select(NotificationSettings).where(NotificationSettings.user_id.in_(user_ids))
    )
    saved_settings = {row.user_id: NotificationSettingsSchema.model_validate(row) for row in rows}
    return dict.fromkeys(user_ids, DEFAULT_SETTINGS) | saved_settings


def load_settings(user_id: UUID) -> NotificationSettingsSchema:
    return load_settings_by_user([user_id])[user_id]


def save_settings(user_id: UUID, settings: NotificationSettingsSchema) -> None:
    values = settings.model_dump(by_alias=False)
    db.session.execute(
        insert(NotificationSettings)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[NotificationSettings.user_id], set_=values)
    )
    db.session.commit()


def is_any_kind_enabled(
    settings: NotificationSettingsSchema, kinds: Iterable[NotificationKind]
) -> bool:
    is_enabled_by_kind = {
        NotificationKind.STATUS_CHANGE: settings.is_status_change_enabled,
        NotificationKind.GATE_CHANGE: settings.is_gate_change_enabled,
        NotificationKind.CHECKIN_OPEN: settings.is_checkin_open_enabled,
        NotificationKind.CANCELLATION: settings.is_cancellation_enabled,
    }
    return any(is_enabled_by_kind[kind] for kind in kinds)
