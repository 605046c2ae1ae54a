from datetime import datetime, timedelta

import pytest

from dev.demo import DEMO_EMAIL, create_demo_account
from gatefold.auth.service import find_user

pytestmark = pytest.mark.usefixtures("scripted_feed")


def read_demo_account(create_client):
    return create_client(find_user(DEMO_EMAIL)).get("/sync").json


@pytest.mark.parametrize("hour", [0, 12, 23])
def test_current_trip_has_every_segment_type(create_client, clock, hour):
    clock.now = clock.now.replace(hour=hour)
    today = clock.now.astimezone().date().isoformat()

    create_demo_account()

    page = read_demo_account(create_client)
    [trip] = [trip for trip in page["trips"] if trip["startDate"] <= today <= trip["endDate"]]
    types = {segment["type"] for segment in page["segments"] if segment["tripId"] == trip["id"]}
    assert types == {"flight", "taxi", "hotel", "car"}


def test_flight_leaves_in_a_few_hours_from_gate_b12(create_client, clock):
    create_demo_account()

    segments = read_demo_account(create_client)["segments"]
    [segment] = [segment for segment in segments if segment["title"] == "TP 573"]
    assert datetime.fromisoformat(segment["startAt"]) - clock.now == timedelta(hours=4, minutes=35)
    assert segment["flight"]["gate"] == "B12"


def test_every_trip_has_a_located_destination(create_client):
    create_demo_account()

    assert all(trip["destinationTimeZone"] for trip in read_demo_account(create_client)["trips"])


def test_account_is_loaded_once(create_client):
    create_demo_account()
    trips = read_demo_account(create_client)["trips"]

    create_demo_account()

    assert read_demo_account(create_client)["trips"] == trips
