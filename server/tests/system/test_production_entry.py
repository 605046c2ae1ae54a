"""Runs the production entry point under gunicorn, with a local SMTP server."""

import re
import signal
import socket
import subprocess
import sys
from pathlib import Path
from queue import Queue
from typing import NamedTuple

import pytest
import requests
import socketio

from gatefold.sync.socket import signal_change
from tests.factories import build_hotel, build_trip, create_trip
from tests.smtp_server import SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 120


class Deployment(NamedTuple):
    url: str
    smtp_server: SmtpServer
    log_path: Path


def start_gunicorn(listener, environment, output):
    return subprocess.Popen(
        [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        pass_fds=[listener.fileno()],
        stdout=output,
        stderr=subprocess.STDOUT,
        text=True,
    )


@pytest.fixture(scope="module")
def deployment(migrated_app, base_settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("gunicorn") / "output.log"
    with (
        SmtpServer() as smtp_server,
        socket.create_server(("127.0.0.1", 0)) as listener,
        log_path.open("w") as log_file,
    ):
        environment = {
            "SECRET_KEY": base_settings.secret_key.get_secret_value(),
            "DATABASE_URL": base_settings.database_url,
            "REDIS_URL": base_settings.redis_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "no-reply@example.com",
        }
        with start_gunicorn(listener, environment, log_file) as process:
            try:
                url = f"http://127.0.0.1:{listener.getsockname()[1]}"
                # The port is already bound, so this request waits in its backlog for the worker.
                requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
                yield Deployment(url, smtp_server, log_path)
            finally:
                process.send_signal(signal.SIGINT)


@pytest.fixture
def sign_in(app, deployment):
    def sign_in_by_mail(email):
        requests.post(f"{deployment.url}/auth/code", json={"email": email})
        code = re.search(r"\d{6}", deployment.smtp_server.messages[-1].get_content())[0]
        body = {"email": email, "code": code}
        return {"code": code, **requests.post(f"{deployment.url}/auth/verify", json=body).json()}

    return sign_in_by_mail


@pytest.fixture
def connect_socket(deployment):
    clients = []

    def connect_with_token(token):
        """Return a queue that receives the name of each event."""
        events = Queue()
        clients.append(socketio.Client(reconnection=False))
        clients[-1].on("*", events.put)
        clients[-1].on("disconnect", lambda _reason: events.put("disconnect"))
        clients[-1].connect(
            deployment.url,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return events

    yield connect_with_token
    for client in clients:
        client.disconnect()


def get_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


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


def test_change_in_another_process_signals_the_socket(sign_in, connect_socket, client, user):
    events = connect_socket(sign_in(user.email)["token"])

    create_trip(client)

    assert events.get(timeout=TIMEOUT_SECONDS) == "changed"


def test_signal_reaches_only_its_user(app, sign_in, connect_socket, user, other_user):
    events = connect_socket(sign_in(other_user.email)["token"])

    signal_change(user.id)
    # Events arrive in order, so this one follows any that the signal caused.
    app.extensions["socketio"].emit("sentinel")

    assert events.get(timeout=TIMEOUT_SECONDS) == "sentinel"


def test_sign_out_in_another_process_disconnects_the_socket(connect_socket, client):
    events = connect_socket(get_token(client))

    client.post("/auth/sign-out")

    assert events.get(timeout=TIMEOUT_SECONDS) == "disconnect"


def test_sign_out_keeps_the_socket_of_another_device(connect_socket, create_client, client, user):
    events = connect_socket(get_token(create_client(user)))

    client.post("/auth/sign-out")
    signal_change(user.id)

    assert events.get(timeout=TIMEOUT_SECONDS) == "changed"


def test_account_deletion_disconnects_every_device(connect_socket, create_client, client, user):
    events = connect_socket(get_token(create_client(user)))

    client.delete("/me")

    assert {events.get(timeout=TIMEOUT_SECONDS) for _ in range(2)} == {"changed", "disconnect"}


@pytest.mark.parametrize("token", [None, "a.b.c"])
def test_socket_needs_a_valid_token(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError, match="failed to connect"):
        connect_socket(token)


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
