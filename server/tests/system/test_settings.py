import pytest

from gatefold.database import parse_database_url
from gatefold.production import InvalidSettingsError, load_settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "k" * 32,
    "DATABASE_URL": "postgres://127.0.0.1/gatefold",
    "REDIS_URL": "redis://127.0.0.1/0",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_mail_is_encrypted_by_default():
    _, smtp_settings = load_settings()

    assert smtp_settings.smtp_security == "starttls"


def test_no_proxy_is_trusted_by_default():
    settings, _ = load_settings()

    assert settings.trusted_proxy_count == 0


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(InvalidSettingsError, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_is_refused_without_being_quoted(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "guessable")

    with pytest.raises(InvalidSettingsError, match="SECRET_KEY") as exception:
        load_settings()

    assert "guessable" not in str(exception.value)


def test_provider_address_needs_a_scheme(monkeypatch):
    monkeypatch.setenv("PHOTON_URL", "localhost:2322")

    with pytest.raises(InvalidSettingsError, match="PHOTON_URL"):
        load_settings()


def test_payments_need_an_offer_provider(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY_URL", "http://127.0.0.1/payments")

    with pytest.raises(InvalidSettingsError, match="requires OFFER_PROVIDER_URL"):
        load_settings()


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_every_postgresql_scheme_selects_psycopg2(scheme):
    assert parse_database_url(f"{scheme}://127.0.0.1/gatefold").get_driver_name() == "psycopg2"
