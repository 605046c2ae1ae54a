"""Every later migration must open the database of the first release. Never edit its dump."""

import json
from pathlib import Path

import pytest
from flask_migrate import upgrade

from dev.database import create_database, drop_database
from gatefold.database import db, parse_database_url

FIXTURE_DIRECTORY = Path(__file__).parent / "stored_formats"
EXPECTED = json.loads((FIXTURE_DIRECTORY / "release_1.json").read_bytes())


@pytest.fixture
def upgraded_client(create_configured_app, settings):
    url = parse_database_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_release_1").render_as_string(
        hide_password=False
    )
    drop_database(database_url)
    create_database(database_url)
    app = create_configured_app(database_url=database_url)
    with app.app_context():
        with db.engine.begin() as connection:
            connection.exec_driver_sql(
                (FIXTURE_DIRECTORY / "release_1.sql").read_text("utf-8"),
                execution_options={"no_parameters": True},
            )
        upgrade()

    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {EXPECTED['token']}"
    yield client
    drop_database(database_url)


def drop_added_fields(actual, expected):
    """Reduce `actual` to the fields of `expected`, since later releases may add fields."""
    if isinstance(expected, dict):
        return {key: drop_added_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [drop_added_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def test_stored_session_reads_the_same_records(upgraded_client):
    responses = {path: upgraded_client.get(path).json for path in EXPECTED["responses"]}

    assert drop_added_fields(responses, EXPECTED["responses"]) == EXPECTED["responses"]


def test_stored_segments_can_be_saved(upgraded_client):
    segments = EXPECTED["responses"]["/sync"]["segments"]

    responses = [
        upgraded_client.put(f"/segments/{segment['id']}", json=segment) for segment in segments
    ]

    assert {response.status_code for response in responses} == {200}
