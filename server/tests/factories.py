"""`build_*` returns a request body; `create_*` stores a record and returns the response body."""

from uuid import uuid4

from gatefold.auth.service import add_user
from gatefold.clock import get_current_time
from gatefold.database import db


def create_user(email, locale="en"):
    user = add_user(email, locale)
    db.session.commit()
    return user


def build_trip(**overrides):
    return {
        "id": str(uuid4()),
        "title": "Lisbon",
        "destinationCity": "Lisbon",
        "destinationLat": 38.72,
        "destinationLng": -9.13,
        "destinationCountryCode": "PT",
        "destinationTimeZone": "Europe/Lisbon",
        "startDate": "2027-05-10",
        "endDate": "2027-05-14",
        "updatedAt": get_current_time().isoformat(),
        **overrides,
    }


def build_hotel(trip_id, **overrides):
    return {
        "id": str(uuid4()),
        "tripId": trip_id,
        "type": "hotel",
        "title": "Casa do Miradouro",
        "startAt": "2027-05-10T15:00:00+01:00",
        "startTimeZone": "Europe/Lisbon",
        "endAt": "2027-05-14T11:00:00+01:00",
        "endTimeZone": "Europe/Lisbon",
        "address": "Rua de São Tomé 52, Lisboa",
        "lat": 38.7133,
        "lng": -9.1303,
        "updatedAt": get_current_time().isoformat(),
        **overrides,
    }


def build_flight(trip_id, flight=None, **overrides):
    """`flight` overrides the nested fields, such as `{"waitlisted": True}`."""
    return {
        "id": str(uuid4()),
        "tripId": trip_id,
        "type": "flight",
        "title": "TP 573",
        "startAt": "2027-05-10T13:35:00+02:00",
        "startTimeZone": "Europe/Berlin",
        "endAt": "2027-05-10T15:50:00+01:00",
        "endTimeZone": "Europe/Lisbon",
        "updatedAt": get_current_time().isoformat(),
        "flight": {
            "carrierCode": "TP",
            "flightNumber": "573",
            "depIata": "FRA",
            "arrIata": "LIS",
            **(flight or {}),
        },
        **overrides,
    }


def create_record(client, path, body):
    response = client.post(path, json=body)
    assert response.status_code == 201, response.json
    return response.json


def create_trip(client, **overrides):
    return create_record(client, "/trips", build_trip(**overrides))


def create_hotel(client, trip_id=None, **overrides):
    trip_id = trip_id or create_trip(client)["id"]
    return create_record(client, "/segments", build_hotel(trip_id, **overrides))


def create_car(client, trip_id=None, **overrides):
    return create_hotel(client, trip_id, type="car", title="Rental car", **overrides)


def create_taxi(client, trip_id=None, **overrides):
    return create_hotel(client, trip_id, type="taxi", title="Taxi", **overrides)


def create_flight(client, trip_id=None, **overrides):
    trip_id = trip_id or create_trip(client)["id"]
    return create_record(client, "/segments", build_flight(trip_id, **overrides))
