"""HTTP requests to the production entry point, which mails through a local SMTP server."""

import socket
import subprocess

import pytest
import requests

from tests.factories import build_hotel, build_trip
from tests.system.deployment import TIMEOUT_SECONDS, start_gunicorn


def call_api(deployment, account, method, path, **options):
    headers = {"Authorization": f"Bearer {account['token']}"}
    return requests.request(method, deployment.url + path, headers=headers, **options)


def test_api_refuses_to_start_without_settings():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = start_gunicorn(listener, {}, subprocess.PIPE)
        output, _ = process.communicate(timeout=TIMEOUT_SECONDS)

    assert process.returncode != 0
    assert "SECRET_KEY: Field required" in output


def test_mailed_code_signs_in_and_saves_a_trip(deployment, sign_in):
    account = sign_in("name@example.com")

    trip = call_api(deployment, account, "POST", "/trips", json=build_trip()).json()

    assert call_api(deployment, account, "GET", "/sync").json()["trips"] == [trip]


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/flight-events", "/dev/demo-data"])
def test_development_routes_are_absent(deployment, path):
    assert requests.options(deployment.url + path).status_code == 404


def test_oversized_chunked_request_is_rejected(deployment):
    chunks = iter([b'{"email": "', b"x" * 256 * 1024, b'"}'])
    headers = {"Content-Type": "application/json"}

    response = requests.post(f"{deployment.url}/auth/code", data=chunks, headers=headers)

    assert response.status_code == 413


def test_logs_hold_no_code_token_position_or_address(deployment, sign_in):
    account = sign_in("private@example.com")
    trip = call_api(deployment, account, "POST", "/trips", json=build_trip()).json()
    call_api(deployment, account, "POST", "/segments", json=build_hotel(trip["id"]))
    query = {"query": "Miradouro", "lat": 38.7133, "lng": -9.1303}
    call_api(deployment, account, "GET", "/addresses", params=query)
    # gunicorn logs after it responds; the single worker has done so once it answers again.
    requests.get(f"{deployment.url}/health/live")

    log = deployment.log_path.read_text()

    private_values = [account["code"], account["token"], "private@", "Miradouro", "38.7133"]
    assert "GET /addresses 200" in log
    assert [value for value in private_values if value in log] == []
