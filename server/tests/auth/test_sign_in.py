import re

import pytest
from sqlalchemy import select

from gatefold.auth.code_generator import generate_random_code
from gatefold.auth.models import SignInCode
from gatefold.database import db
from tests.factories import create_user

EMAIL = "name@example.com"
CODE = "004217"


@pytest.fixture(autouse=True)
def use_fixed_code(providers):
    providers.generate_sign_in_code = lambda: CODE


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/code", json={"email": email, **fields})


def verify_code(client, code=CODE, email=EMAIL, **fields):
    return client.post("/auth/verify", json={"email": email, "code": code, **fields})


def test_random_code_has_six_digits():
    assert all(re.fullmatch(r"\d{6}", generate_random_code()) for _ in range(200))


def test_code_is_mailed_to_the_address(guest_client, mailer):
    response = request_code(guest_client)

    [message] = mailer.messages
    assert response.status_code == 204
    assert message.recipient == EMAIL
    assert CODE in message.body


def test_verified_code_gives_a_working_token(guest_client):
    request_code(guest_client)

    result = verify_code(guest_client).json

    account = guest_client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})
    assert account.json == result["user"]
    assert account.json["email"] == EMAIL


def test_pasted_code_with_whitespace_is_accepted(guest_client):
    request_code(guest_client)

    assert verify_code(guest_client, " 004 217\n").status_code == 200


def test_address_in_another_case_opens_the_same_account(guest_client):
    user = create_user(EMAIL)
    request_code(guest_client, " Name@Example.COM ")

    response = verify_code(guest_client, email="NAME@example.com")

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["name", "name@example", "jörg@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_malformed_address_is_a_field_error(guest_client, email):
    assert list(request_code(guest_client, email).json["fields"]) == ["email"]


def test_wrong_code_is_rejected(guest_client):
    request_code(guest_client)

    response = verify_code(guest_client, "999999")

    assert (response.status_code, response.json["code"]) == (400, "invalid_code")


def test_code_is_single_use(guest_client):
    request_code(guest_client)
    verify_code(guest_client)

    assert verify_code(guest_client).json["code"] == "code_expired"


def test_code_works_until_it_expires(guest_client, clock):
    request_code(guest_client)
    clock.advance(minutes=9, seconds=59)

    assert verify_code(guest_client).status_code == 200


def test_code_expires_after_ten_minutes(guest_client, clock):
    request_code(guest_client)
    clock.advance(minutes=10)

    assert verify_code(guest_client).json["code"] == "code_expired"


def test_code_does_not_open_another_address(guest_client):
    request_code(guest_client)

    assert verify_code(guest_client, email="other@example.com").status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(guest_client, failure_count, expected_status):
    request_code(guest_client)
    for _ in range(failure_count):
        verify_code(guest_client, "999999")

    assert verify_code(guest_client).status_code == expected_status


def test_new_code_replaces_the_previous_one(guest_client, providers):
    request_code(guest_client)
    providers.generate_sign_in_code = lambda: "555555"
    request_code(guest_client)

    assert verify_code(guest_client).json["code"] == "invalid_code"


def test_code_and_address_are_stored_only_as_hashes(guest_client):
    request_code(guest_client)

    row = db.session.execute(select(SignInCode.__table__)).one()

    assert {CODE, EMAIL, "127.0.0.1"}.isdisjoint(row)


def test_mail_failure_is_reported(guest_client, mailer):
    mailer.is_failing = True

    response = request_code(guest_client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_mail_failure_keeps_the_previous_code_valid(guest_client, mailer, providers):
    request_code(guest_client)
    providers.generate_sign_in_code = lambda: "555555"
    mailer.is_failing = True
    request_code(guest_client)

    assert verify_code(guest_client).status_code == 200


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        ("de-AT", "004217 ist dein Gatefold-Code"),
        ("en", "004217 is your Gatefold code"),
        ("tlh", "004217 is your Gatefold code"),
    ],
)
def test_mail_is_in_the_requested_language(guest_client, mailer, locale, expected_subject):
    request_code(guest_client, locale=locale)

    assert mailer.messages[0].subject == expected_subject


def test_mail_defaults_to_the_account_language(guest_client, mailer):
    create_user(EMAIL, locale="de")

    request_code(guest_client)

    assert "Anmeldecode" in mailer.messages[0].body


def test_new_account_takes_the_device_locale(guest_client):
    request_code(guest_client)

    assert verify_code(guest_client, locale="de").json["user"]["locale"] == "de"
