"""Renders openapi.json from the production routes."""

import json
from pathlib import Path

from flask import Flask

from gatefold.api import api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi(app: Flask) -> str:
    with app.app_context():
        document = api.spec
    paths = {path: item for path, item in document["paths"].items() if not path.startswith("/dev/")}
    return json.dumps({**document, "paths": paths}, indent=2, sort_keys=True) + "\n"
