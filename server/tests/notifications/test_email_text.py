from uuid import uuid4

import pytest

from gatefold.messages import load_catalogs
from gatefold.notifications.email_text import compose_alert_email
from gatefold.notifications.schemas import NO_CHANGES, NotificationSchema
from tests.flights.support import DEPARTURE_AT, FLIGHT_KEY


def build_delay(minutes):
    return {
        "previous_minutes": 20,
        "current_minutes": minutes,
        "estimated_departure_at": "2027-05-10T14:10:00+02:00",
    }


def build_status(status):
    return {"previous": "scheduled", "current": status}


def compose_email(locale="en", **changes):
    notification = NotificationSchema(
        id=uuid4(),
        segment_id=uuid4(),
        kind="status_change",
        key="change",
        flight={**FLIGHT_KEY._asdict(), "arr_city": "Lisbon"},
        changes=NO_CHANGES.model_dump() | changes,
        sent_at=DEPARTURE_AT,
        suppressed=False,
        should_display=True,
        read_at=None,
    )
    return compose_alert_email(notification, "traveller@example.com", locale)


SUBJECTS_BY_CHANGES = [
    ({"gate": {"previous": None, "current": "B12"}}, "gate B12"),
    ({"gate": {"previous": "B12", "current": "C4"}}, "gate changed to C4"),
    ({"terminal": {"previous": None, "current": "1"}}, "terminal 1"),
    ({"terminal": {"previous": "1", "current": "2"}}, "terminal changed to 2"),
    ({"delay": build_delay(35), "status": build_status("delayed")}, "delayed by 35 min"),
    ({"delay": build_delay(5)}, "back on time"),
    ({"status": build_status("scheduled")}, "back on time"),
    ({"status": build_status("delayed")}, "delayed"),
    ({"status": build_status("boarding")}, "boarding"),
    ({"status": build_status("departed")}, "departed"),
    ({"status": build_status("landed")}, "landed"),
    ({"status": build_status("cancelled")}, "cancelled"),
]


@pytest.mark.parametrize(("changes", "expected_summary"), SUBJECTS_BY_CHANGES)
def test_subject_names_the_change(changes, expected_summary):
    assert compose_email(**changes).subject == f"TP 573 to Lisbon: {expected_summary}"


@pytest.mark.parametrize("language", load_catalogs("notifications"))
def test_every_language_has_a_message_for_every_change(language):
    messages = [compose_email(language, **changes) for changes, _ in SUBJECTS_BY_CHANGES]

    assert all("TP 573" in message.subject and "FRA" in message.body for message in messages)


def test_body_lists_every_change_with_the_local_time():
    body = compose_email(gate={"previous": "B12", "current": "C4"}, delay=build_delay(35)).body

    assert "The gate has changed from B12 to C4." in body
    assert "The new departure time is 14:10, local time." in body


def test_german_body_has_a_german_date():
    assert "Montag, 10. Mai 2027" in compose_email("de", status=build_status("cancelled")).body
