"""Text that users read, from `<feature>/messages/<language>.json`."""

import json
from functools import cache
from pathlib import Path

DEFAULT_LANGUAGE = "en"


@cache
def load_catalogs(feature: str) -> dict[str, dict[str, str]]:
    """Return the feature's message templates by language, then by key."""
    directory = Path(__file__).parent / feature / "messages"
    return {path.stem: json.loads(path.read_bytes()) for path in directory.glob("*.json")}


def resolve_language(feature: str, locale: str) -> str:
    """Return the language that `feature` has for `locale`: `de` for `de-AT`, else English."""
    primary_subtag = locale.split("-")[0]
    matches = (name for name in load_catalogs(feature) if name.split("-")[0] == primary_subtag)
    return next(matches, DEFAULT_LANGUAGE)


def format_message(feature: str, key: str, locale: str, /, **values: object) -> str:
    """Fill the `{name}` placeholders of the template `key` with `values`."""
    return load_catalogs(feature)[resolve_language(feature, locale)][key].format(**values)
