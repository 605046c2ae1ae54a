from sqlalchemy import select

from gatefold.database import db
from gatefold.notifications.models import DeviceToken


def register_token(client, token):
    assert client.put("/device-token", json={"token": token, "platform": "ios"}).status_code == 204


def get_user_ids_by_token():
    return {row.token: row.user_id for row in db.session.scalars(select(DeviceToken))}


def test_new_token_replaces_the_sessions_previous_token(client, user):
    register_token(client, "first")

    register_token(client, "second")

    assert get_user_ids_by_token() == {"second": user.id}


def test_token_moves_to_the_user_who_registered_it_last(client, other_client, other_user):
    register_token(client, "shared")

    register_token(other_client, "shared")

    assert get_user_ids_by_token() == {"shared": other_user.id}


def test_delete_keeps_the_tokens_of_other_devices(client, create_client, user):
    register_token(client, "phone")
    register_token(create_client(user), "tablet")

    client.delete("/device-token")

    assert list(get_user_ids_by_token()) == ["tablet"]


def test_sign_out_removes_the_token(client):
    register_token(client, "phone")

    client.post("/auth/sign-out")

    assert get_user_ids_by_token() == {}
