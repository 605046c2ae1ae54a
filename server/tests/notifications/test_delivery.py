import multiprocessing
import os
import signal
from datetime import timedelta

import pytest

from gatefold.database import db
from gatefold.flights.tasks import create_checkin_reminders
from gatefold.notifications.delivery import MAX_EMAIL_ATTEMPTS
from gatefold.notifications.tasks import deliver_notifications
from tests.factories import create_flight
from tests.flights.support import (
    DEPARTURE_AT,
    get_flight,
    list_notifications,
    poll_next_tick,
    run_task,
    update_flight,
)


def deliver_after(clock, **duration):
    clock.advance(**duration)
    run_task(deliver_notifications)


def acknowledge_all(client, path="/notifications/acknowledgements"):
    ids = [notification["id"] for notification in list_notifications(client)]
    assert client.post(path, json={"ids": ids}).status_code == 204


def kill_own_process(*_arguments, **_options):
    os.kill(os.getpid(), signal.SIGKILL)


def run_worker_until_killed(work):
    """Run `work` in a forked process, which must end by calling `kill_own_process`."""
    db.session.close()
    db.engine.dispose()
    worker = multiprocessing.get_context("fork").Process(target=work)
    worker.start()
    worker.join()
    assert worker.exitcode == -signal.SIGKILL


def test_unacknowledged_change_is_emailed_after_2_minutes(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, gate="C4")
    deliver_after(clock, seconds=119)
    early_message_count = len(mailer.messages)

    deliver_after(clock, seconds=1)

    [message] = mailer.messages
    assert early_message_count == 0
    assert message.recipient == "traveller@example.com"
    assert message.subject == "TP 573 to Lisbon: gate changed to C4"


@pytest.mark.parametrize("path", ["/notifications/acknowledgements", "/notifications/reads"])
def test_acknowledged_change_is_not_emailed(feed, client, clock, mailer, observed_segment, path):
    poll_next_tick(feed, gate="C4")
    acknowledge_all(client, path)

    deliver_after(clock, minutes=5)

    assert mailer.messages == []


def test_cancellation_is_emailed_at_once_even_if_acknowledged(
    feed, client, mailer, observed_segment
):
    poll_next_tick(feed, status="cancelled")
    acknowledge_all(client)

    run_task(deliver_notifications)

    assert [message.subject for message in mailer.messages] == ["TP 573 to Lisbon: cancelled"]


def test_cancellation_supersedes_a_pending_delay_email(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, delay_minutes=50)
    poll_next_tick(feed, status="cancelled")

    deliver_after(clock, minutes=5)

    assert [message.subject for message in mailer.messages] == ["TP 573 to Lisbon: cancelled"]


def test_replacing_the_flight_drops_its_pending_email(
    feed, client, clock, mailer, observed_segment
):
    poll_next_tick(feed, delay_minutes=50)
    update_flight(client, clock, observed_segment, {"flightNumber": "575"})

    deliver_after(clock, minutes=5)

    assert mailer.messages == []


def test_email_is_sent_once(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, status="cancelled")

    for _ in range(3):
        deliver_after(clock, hours=2)

    assert len(mailer.messages) == 1


def test_email_is_in_the_users_language(feed, client, mailer, observed_segment):
    client.patch("/me", json={"locale": "de-AT"})
    poll_next_tick(feed, status="cancelled")

    run_task(deliver_notifications)

    assert mailer.messages[0].subject == "TP 573 nach Lisbon: annulliert"


def test_checkin_reminder_is_not_emailed(client, clock, mailer):
    create_flight(client)
    clock.now = DEPARTURE_AT - timedelta(hours=24)
    run_task(create_checkin_reminders)

    deliver_after(clock, minutes=5)

    assert (len(list_notifications(client)), mailer.messages) == (1, [])


def test_waitlisted_cancellation_is_suppressed(feed, client, clock, mailer):
    segment = create_flight(client, flight={"waitlisted": True})

    poll_next_tick(feed, status="cancelled", gate="C4")
    deliver_after(clock, minutes=5)

    [notification] = list_notifications(client)
    assert (notification["suppressed"], notification["shouldDisplay"]) == (True, False)
    assert mailer.messages == []
    assert get_flight(client, segment)["status"] == "cancelled"


def test_waitlisted_flight_still_alerts_for_a_delay(feed, client):
    create_flight(client, flight={"waitlisted": True})

    poll_next_tick(feed, delay_minutes=30)

    assert list_notifications(client)[0]["shouldDisplay"]


def test_failed_email_is_retried(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, status="cancelled")
    mailer.is_failing = True
    run_task(deliver_notifications)
    mailer.is_failing = False

    deliver_after(clock, seconds=30)

    assert len(mailer.messages) == 1


def test_retries_end_after_the_last_attempt(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, status="cancelled")
    mailer.is_failing = True
    for _ in range(MAX_EMAIL_ATTEMPTS):
        deliver_after(clock, hours=1)
    mailer.is_failing = False

    deliver_after(clock, hours=1)

    assert mailer.messages == []


def test_acknowledged_alert_is_not_signalled_again(
    feed, client, observed_segment, signalled_user_ids
):
    poll_next_tick(feed, gate="C4")
    acknowledge_all(client)

    run_task(deliver_notifications)

    assert len(signalled_user_ids) == 1


def test_worker_killed_between_commit_and_signal_loses_no_alert(
    app, feed, client, user, clock, mailer, observed_segment, signalled_user_ids
):
    user_id = str(user.id)

    def poll_until_signal():
        app.extensions["socketio"].emit = kill_own_process
        poll_next_tick(feed, status="cancelled")

    run_worker_until_killed(poll_until_signal)
    deliver_after(clock, minutes=15)

    assert [item["kind"] for item in list_notifications(client)] == ["cancellation"]
    assert signalled_user_ids == [user_id]
    assert len(mailer.messages) == 1


def test_worker_killed_while_sending_loses_no_email(feed, clock, mailer, observed_segment):
    poll_next_tick(feed, status="cancelled")

    def deliver_until_send():
        mailer.send = kill_own_process
        run_task(deliver_notifications)

    run_worker_until_killed(deliver_until_send)
    deliver_after(clock, seconds=30)

    assert len(mailer.messages) == 1
