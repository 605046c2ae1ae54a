"""The airlines to which sample flights are attributed."""

from typing import NamedTuple


class Carrier(NamedTuple):
    code: str
    name: str


FALLBACK_CARRIER = Carrier("ZZ", "Sample Airways")

CARRIERS_BY_COUNTRY = {
    "AE": Carrier("EK", "Emirates"),
    "AR": Carrier("AR", "Aerolíneas Argentinas"),
    "AT": Carrier("OS", "Austrian Airlines"),
    "AU": Carrier("QF", "Qantas"),
    "BE": Carrier("SN", "Brussels Airlines"),
    "BR": Carrier("LA", "LATAM"),
    "CA": Carrier("AC", "Air Canada"),
    "CH": Carrier("LX", "SWISS"),
    "CL": Carrier("LA", "LATAM"),
    "CN": Carrier("CA", "Air China"),
    "CO": Carrier("AV", "Avianca"),
    "DE": Carrier("LH", "Lufthansa"),
    "DK": Carrier("SK", "SAS"),
    "EG": Carrier("MS", "EgyptAir"),
    "ES": Carrier("IB", "Iberia"),
    "ET": Carrier("ET", "Ethiopian Airlines"),
    "FI": Carrier("AY", "Finnair"),
    "FR": Carrier("AF", "Air France"),
    "GB": Carrier("BA", "British Airways"),
    "GR": Carrier("A3", "Aegean Airlines"),
    "HK": Carrier("CX", "Cathay Pacific"),
    "ID": Carrier("GA", "Garuda Indonesia"),
    "IE": Carrier("EI", "Aer Lingus"),
    "IN": Carrier("AI", "Air India"),
    "IS": Carrier("FI", "Icelandair"),
    "IT": Carrier("AZ", "ITA Airways"),
    "JP": Carrier("NH", "ANA"),
    "KE": Carrier("KQ", "Kenya Airways"),
    "KR": Carrier("KE", "Korean Air"),
    "MA": Carrier("AT", "Royal Air Maroc"),
    "MX": Carrier("AM", "Aeroméxico"),
    "MY": Carrier("MH", "Malaysia Airlines"),
    "NL": Carrier("KL", "KLM"),
    "NO": Carrier("SK", "SAS"),
    "NZ": Carrier("NZ", "Air New Zealand"),
    "PL": Carrier("LO", "LOT Polish Airlines"),
    "PT": Carrier("TP", "TAP Air Portugal"),
    "QA": Carrier("QR", "Qatar Airways"),
    "SE": Carrier("SK", "SAS"),
    "SG": Carrier("SQ", "Singapore Airlines"),
    "TH": Carrier("TG", "Thai Airways"),
    "TR": Carrier("TK", "Turkish Airlines"),
    "US": Carrier("UA", "United Airlines"),
    "VN": Carrier("VN", "Vietnam Airlines"),
    "ZA": Carrier("SA", "South African Airways"),
}


def get_route_carriers(*country_codes: str) -> list[Carrier]:
    carriers = [CARRIERS_BY_COUNTRY[code] for code in country_codes if code in CARRIERS_BY_COUNTRY]
    return carriers or [FALLBACK_CARRIER]
