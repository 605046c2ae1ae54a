"""Socket.IO clients of the production entry point, signalled from another process."""

from queue import Queue

import pytest
import socketio

from gatefold.sync.socket import signal_change
from tests.factories import create_trip
from tests.system.deployment import TIMEOUT_SECONDS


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
