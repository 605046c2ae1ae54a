import pytest
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from gatefold.auth.sessions import create_session
from gatefold.sync.socket import join_user_room
from tests.factories import build_flight, build_hotel, create_record, create_trip


@pytest.fixture
def client_without_redis(create_configured_app, client, closed_port):
    app = create_configured_app(redis_url=f"redis://127.0.0.1:{closed_port}/0")
    signed_in_client = app.test_client()
    signed_in_client.environ_base = client.environ_base
    return signed_in_client


@pytest.fixture
def client_without_database(create_configured_app, closed_port):
    app = create_configured_app(database_url=f"postgresql://127.0.0.1:{closed_port}/gatefold")
    return app.test_client()


def test_health_is_ok_with_both_dependencies(guest_client):
    assert guest_client.get("/health").json == {"status": "ok"}


def test_health_is_degraded_without_redis(client_without_redis):
    response = client_without_redis.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "degraded"})


def test_saves_that_enqueue_tasks_work_without_redis(client_without_redis, clock):
    clock.advance(days=38)
    trip_id = create_trip(client_without_redis)["id"]
    bodies = [build_flight(trip_id), build_hotel(trip_id, lat=None, lng=None)]

    segments = [create_record(client_without_redis, "/segments", body) for body in bodies]

    assert client_without_redis.get("/sync").json["segments"] == segments


def test_sign_in_code_is_sent_without_redis(client_without_redis, mailer):
    client_without_redis.post("/auth/code", json={"email": "name@example.com"})

    assert len(mailer.messages) == 1


def test_readiness_fails_without_the_database(client_without_database):
    response = client_without_database.get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_liveness_holds_without_the_database(client_without_database):
    assert client_without_database.get("/health/live").status_code == 200


def test_socket_is_refused_without_the_database(client_without_database, user):
    token = create_session(user.id)

    with (
        client_without_database.application.app_context(),
        pytest.raises(SocketRefusedError, match="service_unavailable"),
    ):
        join_user_room({"token": token})
