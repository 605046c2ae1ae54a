import pytest

from dev.send_flight_event import create_parser, matches_arguments

SAVED_FLIGHT = {
    "carrierCode": "U2",
    "flightNumber": "812",
    "departureDate": "2027-05-10",
    "depIata": "LGW",
}


@pytest.mark.parametrize(
    ("arguments", "is_match"),
    [
        (["u2812"], True),
        (["U2", "0812", "--from", "lgw", "--date", "2027-05-10"], True),
        (["U2812", "--date", "2027-05-11"], False),
        (["U28120"], False),
        ([], False),
    ],
)
def test_command_selects_the_flight(arguments, is_match):
    assert matches_arguments(SAVED_FLIGHT, create_parser().parse_args(arguments)) is is_match
