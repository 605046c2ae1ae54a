"""Changes a saved flight in the scripted feed of a running dev server."""

import argparse
import sys
import time
from datetime import date
from typing import Any

import requests

from dev.settings import DevelopmentEnvironment
from gatefold.flights.status import FlightStatus

DEMO_FLIGHT_CODE = "TP573"
REQUEST_TIMEOUT_SECONDS = 40
BASELINE_NOTE = "  This first event is the baseline: a gate or terminal alerts from the next one."

SCRIPTS: dict[str, list[dict[str, object]]] = {
    "flight": [
        {"terminal": "1", "gate": "B12"},
        {"gate": "C4"},
        {"delayMinutes": 35},
        {"status": FlightStatus.BOARDING},
        {"status": FlightStatus.DEPARTED},
        {"status": FlightStatus.LANDED},
    ],
    "cancellation": [{"delayMinutes": 50}, {"status": FlightStatus.CANCELLED}],
}


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="npm run dev:send-flight-event --", description=__doc__)
    parser.add_argument("flight", nargs="*", help=f"flight code (default: {DEMO_FLIGHT_CODE})")
    parser.add_argument("--date", type=date.fromisoformat, help="only the flight on YYYY-MM-DD")
    parser.add_argument("--from", dest="dep_iata", type=str.upper, help="only from this airport")
    parser.add_argument("--gate")
    parser.add_argument("--terminal")
    parser.add_argument("--delay", type=int, metavar="MINUTES")
    parser.add_argument("--status", choices=[status.value for status in FlightStatus])
    parser.add_argument("--script", choices=SCRIPTS, help="replay a sequence of events")
    parser.add_argument(
        "--interval", type=float, default=6, metavar="SECONDS", help="between scripted events"
    )
    return parser


def create_reports(arguments: argparse.Namespace) -> list[dict[str, object]]:
    options = {
        "gate": arguments.gate,
        "terminal": arguments.terminal,
        "delayMinutes": arguments.delay,
        "status": arguments.status,
    }
    report = {name: value for name, value in options.items() if value is not None}
    return ([report] if report else []) + SCRIPTS.get(arguments.script, [])


def format_flight(flight: dict[str, str]) -> str:
    return "{carrierCode} {flightNumber} from {depIata} on {departureDate}".format(**flight)


def matches_arguments(flight: dict[str, str], arguments: argparse.Namespace) -> bool:
    flight_code = "".join("".join(arguments.flight).split()).upper() or DEMO_FLIGHT_CODE
    carrier_code = flight["carrierCode"]
    return (
        flight_code.startswith(carrier_code)
        and flight_code.removeprefix(carrier_code).lstrip("0") == flight["flightNumber"]
        and arguments.date in (None, date.fromisoformat(flight["departureDate"]))
        and arguments.dep_iata in (None, flight["depIata"])
    )


def call_api(method: str, path: str, body: dict[str, Any] | None = None) -> requests.Response:
    url = f"http://127.0.0.1:{DevelopmentEnvironment().api_port}{path}"
    try:
        response = requests.request(method, url, json=body, timeout=REQUEST_TIMEOUT_SECONDS)
    except requests.RequestException:
        sys.exit(f"{url} did not answer. Start the server with `npm run dev`, or set API_PORT.")
    if not response.ok:
        sys.exit(f"{url} returned {response.status_code}: {response.text}")
    return response


def main() -> None:
    parser = create_parser()
    arguments = parser.parse_args()
    reports = create_reports(arguments)
    if not reports:
        parser.error("give --gate, --terminal, --delay, --status or --script")

    saved_flights = call_api("GET", "/dev/flights").json()["items"]
    flights = [flight for flight in saved_flights if matches_arguments(flight, arguments)]
    if not flights:
        heading = "No upcoming flight matches. Add it in the app first, or choose one of these:"
        sys.exit("\n  ".join([heading, *map(format_flight, saved_flights)]))

    for index, report in enumerate(reports):
        if index > 0:
            time.sleep(arguments.interval)
        for flight in flights:
            call_api("POST", "/dev/flight-events", flight | report)
            description = ", ".join(f"{name} {value}" for name, value in report.items())
            print(f"{format_flight(flight)}: {description}", flush=True)
            if index == 0 and not flight["hasBaseline"]:
                print(BASELINE_NOTE)


if __name__ == "__main__":
    main()
