from babel.numbers import get_territory_currencies


def get_country_currency(country_code: str) -> str | None:
    """Return the ISO 4217 code of the country's main currency, or None if it has none."""
    currencies = get_territory_currencies(country_code)
    return currencies[0] if currencies else None
