from uuid import uuid4

import pytest


def request_code(client, email=None, address="192.0.2.1", forwarded_for=None):
    return client.post(
        "/auth/code",
        json={"email": email or f"{uuid4().hex}@example.com"},
        environ_base={"REMOTE_ADDR": address},
        headers={"X-Forwarded-For": forwarded_for} if forwarded_for else {},
    )


@pytest.fixture
def single_code_limit(settings):
    settings.sign_in_codes_per_client_per_hour = 1


@pytest.fixture
def proxied_client(create_configured_app):
    app = create_configured_app(trusted_proxy_count=1, sign_in_codes_per_client_per_hour=1)
    return app.test_client()


def test_sixth_unused_code_for_an_address_is_refused(guest_client, clock):
    for index in range(5):
        request_code(guest_client, "name@example.com", address=f"192.0.2.{index}")
    clock.advance(minutes=20)

    response = request_code(guest_client, "name@example.com", address="192.0.2.9")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "2400"


def test_address_limit_ends_after_an_hour(guest_client, clock):
    for _ in range(5):
        request_code(guest_client, "name@example.com")
    clock.advance(hours=1)

    assert request_code(guest_client, "name@example.com").status_code == 204


def test_sign_in_resets_the_address_limit(guest_client, providers):
    providers.generate_sign_in_code = lambda: "004217"
    for _ in range(5):
        request_code(guest_client, "name@example.com")
    guest_client.post("/auth/verify", json={"email": "name@example.com", "code": "004217"})

    assert request_code(guest_client, "name@example.com").status_code == 204


@pytest.mark.usefixtures("single_code_limit")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limit_applies_per_client(guest_client, first_address, second_address, expected_status):
    request_code(guest_client, address=first_address)

    assert request_code(guest_client, address=second_address).status_code == expected_status


@pytest.mark.usefixtures("single_code_limit")
def test_forwarded_header_is_ignored_without_a_trusted_proxy(guest_client):
    request_code(guest_client, forwarded_for="198.51.100.1")

    assert request_code(guest_client, forwarded_for="198.51.100.2").status_code == 429


def test_clients_behind_a_trusted_proxy_have_separate_limits(proxied_client):
    request_code(proxied_client, forwarded_for="198.51.100.1")

    assert request_code(proxied_client, forwarded_for="198.51.100.2").status_code == 204


def test_only_the_address_that_the_proxy_appended_counts(proxied_client):
    request_code(proxied_client, forwarded_for="203.0.113.1, 198.51.100.1")

    response = request_code(proxied_client, forwarded_for="203.0.113.2, 198.51.100.1")

    assert response.status_code == 429
