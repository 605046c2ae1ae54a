"""The Socket.IO signal that tells a user's devices to call GET /sync."""

from typing import Any
from uuid import UUID

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from gatefold.auth.sessions import UnauthorizedError, authenticate_token
from gatefold.database import DATABASE_OUTAGE_ERRORS, parse_database_url
from gatefold.settings import Settings

CHANGED_EVENT = "changed"
# A save waits for its signal to be published, with two attempts.
REDIS_TIMEOUT_SECONDS = 0.5
MAX_PACKET_BYTES = 4096


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Closing a room disconnects its sockets, whichever process holds them."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


def create_socket_server(app: Flask, settings: Settings) -> SocketIO:
    # Redis channels are shared by all of a server's numbered databases, so the name is scoped.
    channel = f"gatefold:{parse_database_url(settings.database_url).database}"
    options: dict[str, Any] = {
        "async_mode": "gevent",
        "client_manager": DisconnectingRedisManager(
            settings.redis_url,
            channel=channel,
            redis_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        ),
        "transports": ["websocket"],
        "max_http_buffer_size": MAX_PACKET_BYTES,
        # None accepts the API's own origin, which is what the phone's WebSocket client sends.
        "cors_allowed_origins": settings.socket_allowed_origin,
    }
    socket_server = SocketIO(app, **options)
    socket_server.on_event("connect", join_user_room)
    return socket_server


def join_user_room(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(str(token))
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from None
    except DATABASE_OUTAGE_ERRORS:
        # An unhandled exception would leave the client connected to no room, with no reply.
        raise SocketRefusedError("service_unavailable") from None
    join_room(str(session.user_id))
    join_room(str(session.id))


def signal_change(user_id: UUID) -> None:
    """Best effort: with Redis down, the Redis manager logs the failure and returns."""
    _get_socket_server().emit(CHANGED_EVENT, to=str(user_id))


def disconnect_sockets(user_or_session_id: UUID) -> None:
    """Best effort, like `signal_change`. A socket that remains learns only when data changes."""
    _get_socket_server().close_room(str(user_or_session_id))


def _get_socket_server() -> SocketIO:
    socket_server: SocketIO = current_app.extensions["socketio"]
    return socket_server
