"""The time zone of a position, from the boundaries bundled by `tzfpy`."""

from tzfpy import get_tz

from gatefold.locations.geometry import HasPosition

OPEN_SEA_ZONE_PREFIX = "Etc/"


def find_time_zone(position: HasPosition) -> str | None:
    """Return the IANA zone at `position`, or None on the open sea."""
    time_zone = get_tz(position.lng, position.lat)
    return time_zone if time_zone and not time_zone.startswith(OPEN_SEA_ZONE_PREFIX) else None
