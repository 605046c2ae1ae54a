"""`client` owns the records, and `other_client` tries to read or change them."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from gatefold.database import db
from gatefold.flights.checkin_reminders import create_due_reminders
from tests.bookings.factories import build_booking, create_booking, list_offers
from tests.bookings.fakes import FakeOfferProvider, FakePaymentGateway, ProviderHooks
from tests.factories import build_hotel, create_flight, create_hotel
from tests.queries import list_owned_tables

PUBLIC_ROUTES = {
    "POST /auth/code",
    "POST /auth/verify",
    "POST /booking-cancellations",  # Authenticated by the provider's signature.
    "GET /capabilities",
    "GET /health",
    "GET /health/live",
}
PATH_PARAMETER = re.compile(r"<[^>]+>")


def list_routes(app):
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def read_owned_rows(user):
    """Every row of `user`, from every table that has an owner column."""
    statements = [
        select(table).where(table.c.user_id == user.id).order_by(*table.primary_key)
        for table in list_owned_tables()
    ]
    return [db.session.execute(statement).all() for statement in statements]


@pytest.fixture
def records(client, providers, clock):
    """One record of each type, by the name of its collection."""
    providers.payment_gateway = FakePaymentGateway(ProviderHooks())
    providers.offer_provider = FakeOfferProvider(ProviderHooks())
    clock.advance(days=38, hours=12)
    create_flight(client)
    create_due_reminders()
    create_booking(client, list_offers(client, "hotels")[0])
    client.put("/device-token", json={"token": "owner-device", "platform": "ios"})
    page = client.get("/sync").json
    return {name: page[name][0] for name in ("trips", "segments", "notifications", "bookings")}


def test_only_the_listed_routes_are_public(app, guest_client):
    public_routes = {
        f"{method} {path}"
        for method, path in list_routes(app)
        if guest_client.open(PATH_PARAMETER.sub(str(uuid4()), path), method=method).status_code
        != 401
    }

    assert public_routes <= PUBLIC_ROUTES


def test_every_route_with_an_id_answers_404_to_another_user(app, other_client, user, records):
    rows_before = read_owned_rows(user)
    statuses = {}

    for method, path in list_routes(app):
        if PATH_PARAMETER.search(path):
            record = records[path.split("/")[1]]
            url = PATH_PARAMETER.sub(record["id"], path)
            statuses[method, path] = other_client.open(url, method=method, json=record).status_code

    assert statuses == dict.fromkeys(statuses, 404) != {}
    assert read_owned_rows(user) == rows_before


def test_no_route_without_an_id_lists_another_users_record(app, other_client, records):
    paths = [path for method, path in list_routes(app) if method == "GET" and "<" not in path]
    query = {"tripId": records["segments"]["tripId"]}

    bodies = " ".join(other_client.get(path, query_string=query).text for path in paths)

    assert [name for name, record in records.items() if record["id"] in bodies] == []


@pytest.mark.parametrize("collection", ["trips", "segments"])
def test_create_cannot_take_over_an_id(other_client, records, collection):
    assert other_client.post(f"/{collection}", json=records[collection]).status_code == 404


def test_segment_cannot_be_added_to_another_users_trip(other_client, records):
    response = other_client.post("/segments", json=build_hotel(records["trips"]["id"]))

    assert response.status_code == 404


def test_segment_cannot_move_into_another_users_trip(other_client, records):
    hotel = {**create_hotel(other_client), "tripId": records["trips"]["id"]}

    assert other_client.put(f"/segments/{hotel['id']}", json=hotel).status_code == 404


def test_booking_cannot_target_another_users_trip(other_client, records):
    offer = list_offers(other_client, "hotels")[0]
    body = build_booking(other_client, offer, tripId=records["trips"]["id"])

    assert other_client.post("/bookings", json=body).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/notifications/acknowledgements"),
        ("POST", "/notifications/reads"),
        ("DELETE", "/device-token"),
        ("POST", "/auth/sign-out"),
        ("DELETE", "/me"),
    ],
)
def test_write_leaves_another_users_rows_unchanged(other_client, user, records, method, path):
    rows_before = read_owned_rows(user)

    response = other_client.open(
        path, method=method, json={"ids": [records["notifications"]["id"]]}
    )

    assert response.status_code == 204
    assert read_owned_rows(user) == rows_before


def test_deleted_id_is_not_revealed_to_another_user(client, other_client, records):
    path = f"/trips/{records['trips']['id']}"
    client.delete(path)

    assert other_client.delete(path).status_code == 404
