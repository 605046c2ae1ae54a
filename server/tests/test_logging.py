import logging

import pytest
import requests
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from gatefold.database import db
from gatefold.http_client import http_client
from gatefold.logging_config import RedactingFormatter


def format_exception(exception):
    exception_info = (exception.type, exception.value, exception.tb)
    return RedactingFormatter().format(logging.makeLogRecord({"exc_info": exception_info}))


def test_failed_request_is_logged_without_its_query_string(closed_port):
    parameters = {"q": "Rua Castilho", "lat": 38.7228}
    with pytest.raises(requests.ConnectionError) as exception:
        http_client.get(f"http://127.0.0.1:{closed_port}/api", params=parameters)

    output = format_exception(exception)

    assert "/api?[redacted]" in output
    assert "Castilho" not in output
    assert "38.7228" not in output


def test_failed_statement_is_logged_without_its_values(app):
    parameters = {"notes": "First line\nRua Castilho"}
    with pytest.raises(IntegrityError) as exception:
        db.session.execute(text("INSERT INTO segments (notes) VALUES (:notes)"), parameters)

    output = format_exception(exception)

    assert "violates not-null constraint" in output
    assert "Castilho" not in output
