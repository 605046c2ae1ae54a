from uuid import uuid4

from tests.factories import create_record, create_trip

QUERIES = {
    "flights": {"origin": "FRA", "destination": "LIS", "departureDate": "2027-05-10"},
    "hotels": {
        "city": "Lisbon",
        "countryCode": "PT",
        "lat": 38.72,
        "lng": -9.13,
        "timeZone": "Europe/Lisbon",
        "checkInDate": "2027-05-10",
        "checkOutDate": "2027-05-14",
    },
    "taxis": {
        "pickupName": "Lisbon Airport",
        "pickupAddress": "Lisbon Airport",
        "pickupLat": 38.7813,
        "pickupLng": -9.1359,
        "dropOffName": "Casa do Miradouro",
        "dropOffAddress": "Rua de São Tomé 52, Lisboa",
        "dropOffLat": 38.7133,
        "dropOffLng": -9.1303,
        "pickupDate": "2027-05-10",
        "pickupTime": "16:30",
    },
}


def search_offers(client, category, **overrides):
    return client.get(f"/offers/{category}", query_string={**QUERIES[category], **overrides})


def list_offers(client, category, **overrides):
    response = search_offers(client, category, **overrides)
    assert response.status_code == 200, response.json
    return response.json["items"]


def build_booking(client, offer=None, **overrides):
    return {
        "idempotencyKey": str(uuid4()),
        "offerId": (offer or list_offers(client, "flights")[0])["id"],
        "tripId": create_trip(client)["id"],
        "paymentToken": "approved",
        "travellerNames": ["Test Traveller"],
        **overrides,
    }


def create_booking(client, offer=None, **overrides):
    return create_record(client, "/bookings", build_booking(client, offer, **overrides))


def list_bookings(client):
    return client.get("/bookings").json["items"]


def list_segments(client):
    return client.get("/segments").json["items"]
