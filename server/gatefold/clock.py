"""The current time, read from the injected clock."""

from datetime import datetime

from gatefold.providers import get_providers


def get_current_time() -> datetime:
    """Return the current instant in UTC."""
    return get_providers().clock()
