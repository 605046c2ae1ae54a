import pytest
from pydantic import SecretStr

from gatefold.auth.models import SignInCode, UserSession
from gatefold.auth.tasks import purge_expired_credentials
from tests.queries import count_rows


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_is_rejected(guest_client, header):
    response = guest_client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_is_rejected(client, settings):
    settings.secret_key = SecretStr("rotated" * 8)

    assert client.get("/me").status_code == 401


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, create_client, user):
    second_device = create_client(user)

    client.post("/auth/sign-out")

    assert second_device.get("/me").status_code == 200


def test_session_expires_after_a_year_without_use(client, clock):
    clock.advance(days=365)

    assert client.get("/me").status_code == 401


def test_use_extends_a_session(client, clock):
    clock.advance(days=300)
    client.get("/me")
    clock.advance(days=300)

    assert client.get("/me").status_code == 200


def test_purge_deletes_only_expired_sessions(create_client, user, clock):
    create_client(user)
    clock.advance(days=365)
    active_client = create_client(user)

    purge_expired_credentials()

    assert count_rows(UserSession) == 1
    assert active_client.get("/me").status_code == 200


def test_purge_keeps_the_codes_that_rate_limits_count(guest_client, clock):
    guest_client.post("/auth/code", json={"email": "first@example.com"})
    clock.advance(minutes=30)
    guest_client.post("/auth/code", json={"email": "second@example.com"})
    clock.advance(minutes=30)

    purge_expired_credentials()

    assert count_rows(SignInCode) == 1
