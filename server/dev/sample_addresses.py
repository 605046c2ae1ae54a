"""Sample businesses and street addresses, for the development geocoder."""

from gatefold.locations.schemas import Address, Position
from gatefold.locations.time_zones import find_time_zone

# Name, address, latitude and longitude, by country. Porto Alegre precedes Porto on purpose:
# only the bias towards the trip's destination ranks the nearer hotel first.
SAMPLE_ROWS: dict[str, list[tuple[str | None, str, float, float]]] = {
    "BR": [
        ("Hotel Porto Centro", "Rua dos Andradas 1200, Porto Alegre, Brazil", -30.0297, -51.2291),
    ],
    "PT": [
        ("Casa do Miradouro", "Rua de São Tomé 52, 1100-563 Lisboa, Portugal", 38.7133, -9.1303),
        ("Castilho Car Hire", "Rua Castilho 40, 1250-071 Lisboa, Portugal", 38.7228, -9.1517),
        (
            "Lisbon Airport, Terminal 1",
            "Alameda das Comunidades Portuguesas, 1700-111 Lisboa, Portugal",
            38.7696,
            -9.1283,
        ),
        (
            "Hotel Jacarandá",
            "Avenida da Liberdade 120, 1250-146 Lisboa, Portugal",
            38.7196,
            -9.1448,
        ),
        ("Hotel Azulejo", "Rua Garrett 64, 1200-204 Lisboa, Portugal", 38.7108, -9.1412),
        (
            "Santa Apolónia Station",
            "Avenida Infante Dom Henrique 1, 1100-105 Lisboa, Portugal",
            38.7139,
            -9.1226,
        ),
        (None, "Rua Augusta 100, 1100-053 Lisboa, Portugal", 38.7102, -9.1376),
        (None, "Avenida Almirante Reis 65, 1150-011 Lisboa, Portugal", 38.7268, -9.1349),
        (
            "Hotel Porto Centro",
            "Rua de Santa Catarina 210, 4000-442 Porto, Portugal",
            41.1478,
            -8.6064,
        ),
        ("Douro Car Hire", "Rua da Estação 30, 4300-171 Porto, Portugal", 41.1489, -8.5866),
        (
            "Quinta das Levadas",
            "Estrada Monumental 180, 9000-098 Funchal, Portugal",
            32.6388,
            -16.9312,
        ),
    ],
    "ES": [
        ("Hotel Tres Olivos", "Calle de Atocha 34, 28012 Madrid, Spain", 40.4131, -3.7012),
        ("Atocha Car Hire", "Calle de Méndez Álvaro 8, 28045 Madrid, Spain", 40.4057, -3.6912),
    ],
    "DE": [
        ("Hotel Lindenhof", "Torstraße 96, 10119 Berlin, Germany", 52.5295, 13.4042),
        (None, "Kaiserstraße 40, 60329 Frankfurt am Main, Germany", 50.1089, 8.6692),
    ],
    "FR": [("Hôtel des Tilleuls", "28 Rue de Turenne, 75003 Paris, France", 48.8571, 2.3646)],
    "GB": [
        ("The Larkspur Hotel", "42 Gower Street, London WC1E 6HG, United Kingdom", 51.5212, -0.1313)
    ],
    "IT": [("Albergo dei Pini", "Via del Corso 126, 00186 Roma, Italy", 41.9051, 12.4789)],
    "JP": [("Hotel Kasumi", "2-14-5 Asakusa, Taito, Tokyo 111-0032, Japan", 35.7156, 139.7952)],
    "TH": [
        ("Baan Rim Nam Hotel", "48 Charoen Krung Road, Bangkok 10500, Thailand", 13.7238, 100.5162)
    ],
    "US": [
        (
            "The Alder Hotel",
            "130 West 44th Street, New York 10036, United States",
            40.7565,
            -73.9843,
        ),
        (
            "Plumeria Beach Hotel",
            "2330 Kalakaua Avenue, Honolulu 96815, United States",
            21.2779,
            -157.8272,
        ),
    ],
}

SAMPLE_ADDRESSES = [
    Address(
        name=name,
        address=address,
        lat=lat,
        lng=lng,
        time_zone=find_time_zone(Position(lat=lat, lng=lng)),
        country_code=country_code,
        is_approximate=False,
    )
    for country_code, rows in SAMPLE_ROWS.items()
    for name, address, lat, lng in rows
]
