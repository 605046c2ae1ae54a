"""The interface to a routing engine."""

from collections.abc import Sequence
from typing import Protocol

from gatefold.errors import ApiError
from gatefold.locations.schemas import Position, Route, RouteMode


class NoRouteError(ApiError):
    def __init__(self, mode: RouteMode) -> None:
        super().__init__(404, "no_route", f"No route with mode={mode} connects the two positions")


class ModeUnavailableError(ApiError):
    def __init__(self, mode: RouteMode) -> None:
        super().__init__(422, "mode_unavailable", f"The router does not support mode={mode}")


class RouterUnavailableError(ApiError):
    def __init__(self, cause: str) -> None:
        super().__init__(503, "router_unavailable", f"The router request failed: {cause}")


class Router(Protocol):
    @property
    def modes(self) -> Sequence[RouteMode]: ...

    def find_route(self, start: Position, end: Position, mode: RouteMode, language: str) -> Route:
        """Return the best route, or raise one of this module's errors.

        `mode` is one of `modes`. `language` is the BCP 47 tag for the instructions.
        """
