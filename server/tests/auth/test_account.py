from gatefold.flights.models import FlightInfo
from tests.factories import create_flight, create_hotel, create_trip
from tests.queries import count_rows, list_owned_tables


def test_display_name_is_trimmed_and_stored(client):
    client.patch("/me", json={"displayName": "  Night owl "})

    assert client.get("/me").json["displayName"] == "Night owl"


def test_locale_change_keeps_the_display_name(client):
    account = client.patch("/me", json={"locale": "de"}).json

    assert (account["locale"], account["displayName"]) == ("de", "traveller")


def test_blank_display_name_is_a_field_error(client):
    response = client.patch("/me", json={"displayName": " "})

    assert response.json["fields"] == {"displayName": "string_too_short"}


def test_email_cannot_be_changed(client):
    assert client.patch("/me", json={"email": "new@example.com"}).json["email"] != "new@example.com"


def test_delete_ends_every_session(client, create_client, user):
    second_device = create_client(user)

    assert client.delete("/me").status_code == 204
    assert second_device.get("/me").status_code == 401


def test_delete_removes_all_rows_of_the_user(client):
    create_flight(client)
    client.delete(f"/trips/{create_trip(client)['id']}")

    client.delete("/me")

    tables = [*list_owned_tables(), FlightInfo.__table__]
    assert [table.name for table in tables if count_rows(table)] == []


def test_delete_keeps_other_users_data(client, other_client):
    hotel = create_hotel(other_client)

    client.delete("/me")

    assert other_client.get("/segments").json["items"] == [hotel]
