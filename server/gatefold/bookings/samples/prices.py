"""Converts the euro amounts in which samples are modelled to a country's own currency."""

from dataclasses import dataclass

from iso4217 import Currency

from gatefold.locations.countries import get_country_currency

FALLBACK_CURRENCY = "USD"

# Orders of magnitude that make a sample price look local. They are not exchange rates.
UNITS_PER_EURO = {
    "AED": 4, "AUD": 1.7, "BRL": 6, "CAD": 1.5, "CHF": 0.95, "CLP": 1000, "CNY": 8, "COP": 4500,
    "CZK": 25, "DKK": 7.5, "EGP": 55, "EUR": 1, "GBP": 0.85, "HKD": 9, "HUF": 400, "IDR": 18000,
    "ILS": 4, "INR": 95, "ISK": 145, "JPY": 165, "KES": 145, "KRW": 1550, "KWD": 0.35, "MAD": 11,
    "MXN": 21, "MYR": 5, "NOK": 11.5, "NZD": 1.9, "PEN": 4, "PHP": 65, "PLN": 4.3, "QAR": 4,
    "RON": 5, "SAR": 4.2, "SEK": 11, "SGD": 1.5, "THB": 38, "TRY": 48, "TWD": 35, "USD": 1.1,
    "VND": 29000, "ZAR": 20,
}  # fmt: skip

# The cost of local services relative to western Europe, which is 1.
COUNTRIES_BY_PRICE_LEVEL = {
    1.4: "CH DK GB IS JP NO SG US",
    1.0: "AE AT AU BE CA DE FI FR HK IE IL IT LU NL NZ QA SE",
    0.4: "CO EG ID IN KE MA MY PE PH TH TR VN ZA",
}
DEFAULT_PRICE_LEVEL = 0.7


@dataclass(frozen=True)
class SamplePrice:
    amount_minor: int
    currency: str


def get_price_level(country_code: str) -> float:
    for price_level, country_codes in COUNTRIES_BY_PRICE_LEVEL.items():
        if country_code in country_codes.split():
            return price_level
    return DEFAULT_PRICE_LEVEL


def convert_euros(euros: float, country_code: str) -> SamplePrice:
    """Return `euros` in the country's currency, rounded to three significant digits."""
    local_currency = get_country_currency(country_code)
    currency = local_currency if local_currency in UNITS_PER_EURO else FALLBACK_CURRENCY
    amount = float(f"{euros * UNITS_PER_EURO[currency]:.3g}")
    exponent = Currency(currency).exponent or 0
    return SamplePrice(amount_minor=round(amount * 10**exponent), currency=currency)


def approximate_price(price: SamplePrice) -> SamplePrice:
    """Round `price` to two significant digits and to at least one whole unit."""
    minor_units_per_unit = 10 ** (Currency(price.currency).exponent or 0)
    units = round(float(f"{price.amount_minor / minor_units_per_unit:.2g}"))
    return SamplePrice(amount_minor=max(units, 1) * minor_units_per_unit, currency=price.currency)
