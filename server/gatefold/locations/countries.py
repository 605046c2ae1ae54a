"""Country names and currencies, from the CLDR data in Babel."""

from functools import cache

from babel import Locale
from babel.numbers import get_territory_currencies

from gatefold.locations.search_index import create_search_key

ENGLISH_COUNTRY_NAMES = Locale("en").territories
COMMON_ALIASES = {"US": ["USA"], "GB": ["UK", "England", "Scotland", "Wales"], "AE": ["UAE"]}
SEARCH_LOCALES = [
    Locale(language)
    for language in ("en", "de", "es", "fr", "it", "ja", "ko", "nl", "pl", "pt", "tr", "zh")
]


def get_country_name(country_code: str) -> str:
    return str(ENGLISH_COUNTRY_NAMES.get(country_code, country_code))


def get_country_currency(country_code: str) -> str | None:
    """Return the ISO 4217 code of the country's main currency, or None if it has none."""
    currencies = get_territory_currencies(country_code)
    # A national currency's code starts with its country's: Namibia has NAD beside ZAR.
    national_currencies = [code for code in currencies if code.startswith(country_code)]
    return next(iter(national_currencies or currencies), None)


def _list_country_names(country_code: str) -> set[str]:
    names = {str(locale.territories.get(country_code, country_code)) for locale in SEARCH_LOCALES}
    return names.union(COMMON_ALIASES.get(country_code, []))


@cache
def get_country_search_text(country_code: str) -> str:
    """Return the words by which a query may name the country."""
    return " ".join([country_code, *sorted(_list_country_names(country_code))])


def is_country_name(text: str) -> bool:
    return create_search_key(text) in _load_country_keys()


@cache
def _load_country_keys() -> set[str]:
    return {
        create_search_key(name)
        for country_code in ENGLISH_COUNTRY_NAMES
        for name in _list_country_names(str(country_code))
    }
