from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.auth.sessions import get_current_session, get_current_user_id
from gatefold.notifications.device_tokens import remove_device_token, save_device_token
from gatefold.notifications.receipts import acknowledge_notifications, mark_notifications_read
from gatefold.notifications.schemas import (
    DeviceTokenInput,
    NotificationIds,
    NotificationSettingsSchema,
)
from gatefold.notifications.settings import load_settings, save_settings

blueprint = Blueprint("notifications", __name__)


@blueprint.post("/notifications/acknowledgements")
@declare_endpoint()
def create_acknowledgements(json: NotificationIds) -> None:
    """Record that this device displayed the alerts, which cancels their fallback e-mails."""
    acknowledge_notifications(get_current_user_id(), json.ids)


@blueprint.post("/notifications/reads")
@declare_endpoint()
def create_reads(json: NotificationIds) -> None:
    """Mark the alerts as read on all of the user's devices."""
    mark_notifications_read(get_current_user_id(), json.ids)


@blueprint.get("/notification-settings")
@declare_endpoint(NotificationSettingsSchema)
def get_notification_settings() -> NotificationSettingsSchema:
    """Get the switches for each kind of alert and for e-mail."""
    return load_settings(get_current_user_id())


@blueprint.put("/notification-settings")
@declare_endpoint(NotificationSettingsSchema)
def update_notification_settings(json: NotificationSettingsSchema) -> NotificationSettingsSchema:
    """Replace the switches."""
    save_settings(get_current_user_id(), json)
    return json


@blueprint.put("/device-token")
@declare_endpoint()
def update_device_token(json: DeviceTokenInput) -> None:
    """Register this session's push token."""
    save_device_token(get_current_session(), json)


@blueprint.delete("/device-token")
@declare_endpoint()
def delete_device_token() -> None:
    """Remove this session's push token."""
    remove_device_token(get_current_session().id)
