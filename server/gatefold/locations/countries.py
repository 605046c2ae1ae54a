"""Country names, from the CLDR data in Babel."""

from functools import cache

from babel import Locale

ENGLISH_COUNTRY_NAMES = Locale("en").territories
COMMON_ALIASES = {"US": "USA", "GB": "UK England Scotland Wales", "AE": "UAE"}


def get_country_name(country_code: str) -> str:
    return str(ENGLISH_COUNTRY_NAMES.get(country_code, country_code))


@cache
def get_country_search_text(country_code: str) -> str:
    """Return the words by which a query may name the country."""
    return f"{country_code} {get_country_name(country_code)} {COMMON_ALIASES.get(country_code, '')}"
