import pytest

from gatefold.locations.countries import get_country_currency


def test_country_has_its_currency(client):
    assert client.get("/country?countryCode=jp").json["currency"] == "JPY"


def test_national_currency_precedes_a_foreign_legal_tender(client):
    assert client.get("/country?countryCode=NA").json["currency"] == "NAD"


@pytest.mark.parametrize(("country_code", "expected"), [("CZ", "CZK"), ("AQ", None), ("ZZ", None)])
def test_currency_is_none_only_without_a_legal_tender(country_code, expected):
    assert get_country_currency(country_code) == expected
