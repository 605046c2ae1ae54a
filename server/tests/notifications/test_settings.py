import pytest

from gatefold.notifications.tasks import deliver_notifications
from tests.flights.support import list_notifications, poll_next_tick, run_task

PATH = "/notification-settings"


def disable_setting(client, name):
    settings = client.get(PATH).json | {name: False}
    assert client.put(PATH, json=settings).status_code == 200


def test_everything_is_enabled_by_default(client):
    assert set(client.get(PATH).json.values()) == {True}


def test_settings_are_saved_per_user(client, other_client):
    disable_setting(client, "isCheckinOpenEnabled")
    disable_setting(client, "isEmailEnabled")

    assert list(client.get(PATH).json.values()).count(False) == 2
    assert all(other_client.get(PATH).json.values())


@pytest.mark.parametrize(
    ("setting", "observation"),
    [
        ("isGateChangeEnabled", {"gate": "C4"}),
        ("isStatusChangeEnabled", {"delay_minutes": 30}),
        ("isCancellationEnabled", {"status": "cancelled"}),
    ],
)
def test_disabled_kind_is_stored_but_not_delivered(
    feed, client, clock, mailer, observed_segment, setting, observation
):
    disable_setting(client, setting)

    poll_next_tick(feed, **observation)
    clock.advance(minutes=5)
    run_task(deliver_notifications)

    [notification] = list_notifications(client)
    assert (notification["shouldDisplay"], notification["suppressed"]) == (False, False)
    assert mailer.messages == []


def test_delay_is_displayed_when_it_comes_with_a_disabled_gate_change(
    feed, client, observed_segment
):
    disable_setting(client, "isGateChangeEnabled")

    poll_next_tick(feed, gate="C4", delay_minutes=30)

    assert list_notifications(client)[0]["shouldDisplay"]


def test_disabling_email_keeps_the_alert_in_the_app(feed, client, mailer, observed_segment):
    disable_setting(client, "isEmailEnabled")

    poll_next_tick(feed, status="cancelled")
    run_task(deliver_notifications)

    assert (list_notifications(client)[0]["shouldDisplay"], mailer.messages) == (True, [])
