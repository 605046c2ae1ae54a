"""Development stand-ins for the Geocoder and the Router."""

import math
from itertools import pairwise
from typing import NamedTuple

from dev.sample_addresses import SAMPLE_ADDRESSES
from gatefold.locations.bundled_geocoder import BundledGeocoder
from gatefold.locations.estimate_router import estimate_duration_seconds
from gatefold.locations.geometry import calculate_distance_meters
from gatefold.locations.router import NoRouteError
from gatefold.locations.schemas import Address, Maneuver, Position, Route, RouteMode, RouteStep
from gatefold.locations.search_index import has_word_prefixes, split_words

MAX_DISTANCES_METERS = {
    RouteMode.DRIVING: 1_500_000,
    RouteMode.TRANSIT: 150_000,
    RouteMode.WALKING: 50_000,
}
TRANSIT_WAIT_SECONDS = 300
# Each corner of a route: its progress from start to end, and its offset to the left of that line.
CORNERS = {
    RouteMode.DRIVING: [(0.1, 0.05), (0.28, -0.06), (0.74, 0.09), (0.92, -0.04)],
    RouteMode.TRANSIT: [(0.03, 0.03), (0.55, -0.13), (0.95, -0.03)],
    RouteMode.WALKING: [(0.14, -0.04), (0.36, 0.05), (0.68, -0.04), (0.88, 0.04)],
}


class SampleLeg(NamedTuple):
    maneuver: Maneuver
    name: str


LEGS = {
    RouteMode.DRIVING: [
        SampleLeg(Maneuver.DEPART, "Rua do Norte"),
        SampleLeg(Maneuver.RIGHT, "Av. de Roma"),
        SampleLeg(Maneuver.LEFT, "Av. Almirante Reis"),
        SampleLeg(Maneuver.RIGHT, "Rua da Palma"),
        SampleLeg(Maneuver.LEFT, "Rua dos Cavaleiros"),
    ],
    RouteMode.TRANSIT: [
        SampleLeg(Maneuver.WALK, "Alvalade"),
        SampleLeg(Maneuver.TRANSIT, "M2"),
        SampleLeg(Maneuver.TRANSIT, "28E"),
        SampleLeg(Maneuver.WALK, "Largo da Graça"),
    ],
    RouteMode.WALKING: [
        SampleLeg(Maneuver.DEPART, "Rua do Norte"),
        SampleLeg(Maneuver.LEFT, "Rua de Arroios"),
        SampleLeg(Maneuver.RIGHT, "Rua dos Anjos"),
        SampleLeg(Maneuver.LEFT, "Rua do Benformoso"),
        SampleLeg(Maneuver.RIGHT, "Calçada de Santo André"),
    ],
}
INSTRUCTIONS = {
    "en": {
        Maneuver.DEPART: "Start on {name}.",
        Maneuver.LEFT: "Turn left onto {name}.",
        Maneuver.RIGHT: "Turn right onto {name}.",
        Maneuver.WALK: "Walk to {name}.",
        Maneuver.TRANSIT: "Take line {name}.",
        Maneuver.ARRIVE: "You have arrived.",
    },
    "de": {
        Maneuver.DEPART: "Starte auf {name}.",
        Maneuver.LEFT: "Links abbiegen auf {name}.",
        Maneuver.RIGHT: "Rechts abbiegen auf {name}.",
        Maneuver.WALK: "Zu Fuß bis {name}.",
        Maneuver.TRANSIT: "Nimm die Linie {name}.",
        Maneuver.ARRIVE: "Du bist am Ziel.",
    },
}


class SampleGeocoder:
    """Finds the sample addresses, then airports and cities. It ignores `near`."""

    def search_addresses(self, query: str, near: Position | None) -> list[Address]:
        words = split_words(query.partition(",")[0])
        samples = [
            sample
            for sample in SAMPLE_ADDRESSES
            if has_word_prefixes(f"{sample.name or ''} {sample.address}", words)
        ]
        return [*samples, *BundledGeocoder().search_addresses(query, near)]


class SampleRouter:
    """Draws the same few turns between any two positions within MAX_DISTANCES_METERS."""

    modes = tuple(RouteMode)

    def find_route(self, start: Position, end: Position, mode: RouteMode, language: str) -> Route:
        if calculate_distance_meters(start, end) > MAX_DISTANCES_METERS[mode]:
            raise NoRouteError(mode)
        corners = [create_corner(start, end, *corner) for corner in CORNERS[mode]]
        points = [start, *corners, end]
        distances = [calculate_distance_meters(*ends) for ends in pairwise(points)]
        instructions = INSTRUCTIONS.get(language, INSTRUCTIONS["en"])
        steps = [
            RouteStep(
                instruction=instructions[leg.maneuver].format(name=leg.name),
                maneuver=leg.maneuver,
                distance_meters=round(distance),
                duration_seconds=calculate_leg_seconds(leg, distance, mode),
            )
            for leg, distance in zip(LEGS[mode], distances, strict=True)
        ]
        arrival = RouteStep(
            instruction=instructions[Maneuver.ARRIVE],
            maneuver=Maneuver.ARRIVE,
            distance_meters=0,
            duration_seconds=0,
        )
        return Route(
            duration_seconds=sum(step.duration_seconds for step in steps),
            distance_meters=sum(step.distance_meters for step in steps),
            points=points,
            steps=[*steps, arrival],
            summary=LEGS[mode][distances.index(max(distances))].name,
            is_estimate=False,
        )


def create_corner(start: Position, end: Position, progress: float, offset: float) -> Position:
    lat_delta = end.lat - start.lat
    lng_delta = math.remainder(end.lng - start.lng, 360)
    lat = start.lat + lat_delta * progress + lng_delta * offset
    lng = start.lng + lng_delta * progress - lat_delta * offset
    return Position(lat=max(-90, min(90, lat)), lng=math.remainder(lng, 360))


def calculate_leg_seconds(leg: SampleLeg, distance_meters: float, mode: RouteMode) -> int:
    leg_mode = RouteMode.WALKING if leg.maneuver is Maneuver.WALK else mode
    wait_seconds = TRANSIT_WAIT_SECONDS if leg.maneuver is Maneuver.TRANSIT else 0
    return estimate_duration_seconds(distance_meters, leg_mode) + wait_seconds
