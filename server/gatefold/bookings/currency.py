from babel.numbers import get_territory_currencies


def get_country_currency(country_code: str) -> str | None:
    """Return the ISO 4217 code of the country's main currency, or None if it has none."""
    currencies = get_territory_currencies(country_code)
    # A national currency's code starts with its country's: Namibia has NAD beside ZAR.
    national_currencies = [code for code in currencies if code.startswith(country_code)]
    return next(iter(national_currencies or currencies), None)
