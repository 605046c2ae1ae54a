import pytest

from gatefold.trips import trip_service
from tests.factories import build_flight, build_trip, create_hotel, create_trip

TEXT_SAMPLES = [
    "Sommer 🏖️👨‍👩‍👧",
    "رحلة إلى دبي",
    "\u200fטיול (2027)\u200e",
    "東京",
    "50% '; {code} <b>\\",
]


@pytest.mark.parametrize("text", TEXT_SAMPLES)
def test_text_is_stored_verbatim(client, text):
    trip = create_trip(client, title=text)
    create_hotel(client, trip["id"], notes=text)

    page = client.get("/sync").json

    assert (page["trips"][0]["title"], page["segments"][0]["notes"]) == (text, text)


def test_nul_character_is_a_field_error(client):
    response = client.post("/trips", json=build_trip(title="Lis\x00bon"))

    assert response.json["fields"] == {"title": "invalid_character"}


def test_nul_character_in_a_nested_field_is_a_field_error(client):
    body = build_flight(create_trip(client)["id"], {"mealPref": "\x00"})

    response = client.post("/segments", json=body)

    assert response.json["fields"] == {"flight.mealPref": "invalid_character"}


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b'{"displayName": "\\ud83e"}', b'{"locale": NaN}', b"[" * 100_000],
    ids=["empty", "truncated", "not UTF-8", "unpaired surrogate", "NaN", "deep nesting"],
)
def test_malformed_json_is_a_bad_request(client, body):
    response = client.patch("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_form_body_is_an_unsupported_media_type(client):
    assert client.post("/trips", data={"title": "Lisbon"}).status_code == 415


def test_unknown_path_has_the_common_error_shape(client):
    assert client.get("/trips/not-a-uuid").json.keys() == {"code", "message", "fields"}


def test_wrong_method_names_the_allowed_ones(client):
    response = client.put("/sync")

    assert response.json["code"] == "method_not_allowed"
    assert "GET" in response.headers["Allow"]


def test_unhandled_exception_reveals_no_detail(app, client, monkeypatch):
    def raise_error(_user_id):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(trip_service, "list_trips", raise_error)
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)

    response = client.get("/trips")

    assert (response.status_code, response.json["code"]) == (500, "internal_server_error")
    assert "internal detail" not in response.text


def test_responses_forbid_caching(client):
    assert client.get("/sync").headers["Cache-Control"] == "no-store"
