from uuid import uuid4

import pytest

from gatefold.notifications.tasks import deliver_notifications
from tests.flights.support import list_notifications, poll_next_tick, run_task


@pytest.fixture
def notification(feed, client, observed_segment):
    poll_next_tick(feed, gate="C4")
    return list_notifications(client)[0]


def test_read_mark_reaches_other_devices(client, notification):
    cursor = client.get("/sync").json["cursor"]

    client.post("/notifications/reads", json={"ids": [notification["id"]]})

    [synced] = client.get("/sync", query_string={"cursor": cursor}).json["notifications"]
    assert synced["readAt"] == notification["sentAt"]


def test_acknowledgement_leaves_the_alert_unread(client, notification):
    client.post("/notifications/acknowledgements", json={"ids": [notification["id"]]})

    assert list_notifications(client)[0]["readAt"] is None


@pytest.mark.parametrize("path", ["/notifications/acknowledgements", "/notifications/reads"])
def test_another_user_cannot_change_the_alert(
    client, other_client, clock, mailer, notification, path
):
    other_client.post(path, json={"ids": [notification["id"]]})
    clock.advance(minutes=2)
    run_task(deliver_notifications)

    assert (list_notifications(client)[0]["readAt"], len(mailer.messages)) == (None, 1)


def test_unknown_id_is_ignored(client):
    assert client.post("/notifications/reads", json={"ids": [str(uuid4())]}).status_code == 204
