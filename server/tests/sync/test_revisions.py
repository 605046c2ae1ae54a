from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from gatefold.database import db
from gatefold.sync.revisions import increment_revision, increment_revisions
from tests.factories import build_trip, create_trip


def test_second_writer_waits_for_the_first_commit(app, user):
    user_id = user.id
    increment_revision(user_id)

    with app.app_context():
        db.session.execute(text("SET LOCAL lock_timeout = '1ms'"))
        with pytest.raises(OperationalError, match="lock timeout"):
            increment_revision(user_id)


def test_concurrent_replays_create_one_trip(client):
    body = build_trip()

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: client.post("/trips", json=body), range(8)))

    assert {response.status_code for response in responses} == {201}
    assert len(client.get("/trips").json["items"]) == 1


def test_bulk_increment_returns_each_users_revision(user, other_user):
    increment_revision(user.id)

    assert increment_revisions([user.id, other_user.id]) == {user.id: 2, other_user.id: 1}


def test_save_signals_its_user(client, user, signalled_user_ids):
    create_trip(client)

    assert signalled_user_ids == [str(user.id)]


def test_signal_waits_for_the_outermost_commit(user, signalled_user_ids):
    increment_revision(user.id)

    db.session.begin_nested().commit()

    assert signalled_user_ids == []


def test_rollback_discards_the_signal(user, signalled_user_ids):
    increment_revision(user.id)

    db.session.rollback()
    db.session.commit()

    assert signalled_user_ids == []
