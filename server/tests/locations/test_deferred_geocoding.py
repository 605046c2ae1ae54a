import pytest

from gatefold.locations.tasks import retry_geocoding
from tests.factories import create_car, create_hotel, create_taxi
from tests.locations.fakes import build_address

MADRID_ADDRESS = build_address(
    name=None,
    address="Calle de Atocha 34, Madrid, Spain",
    lat=40.4131,
    lng=-3.7012,
    time_zone="Europe/Madrid",
)


@pytest.fixture(autouse=True)
def set_known_addresses(geocoder):
    geocoder.addresses = [build_address(), MADRID_ADDRESS]


def create_unlocated_hotel(client, **overrides):
    return create_hotel(client, lat=None, lng=None, **overrides)


def reload_segment(client, segment):
    return client.get(f"/segments/{segment['id']}").json


def test_address_without_a_pin_gets_one_and_nothing_else_changes(client, task_queue):
    hotel = create_unlocated_hotel(client)

    task_queue.run_all()

    assert reload_segment(client, hotel) == hotel | {"lat": 38.7133, "lng": -9.1303}


def test_new_pin_reaches_the_next_sync(client, task_queue):
    create_unlocated_hotel(client)
    cursor = client.get("/sync").json["cursor"]

    task_queue.run_all()

    (segment,) = client.get("/sync", query_string={"cursor": cursor}).json["segments"]
    assert segment["lat"] == 38.7133


def test_segment_with_a_pin_is_not_geocoded(client, task_queue, geocoder):
    create_hotel(client, isPinManual=True)

    task_queue.run_all()

    assert geocoder.queries == []


def test_wall_times_stay_when_the_zone_changes(client, task_queue):
    hotel = create_unlocated_hotel(client, address="Calle de Atocha 34, Madrid")

    task_queue.run_all()

    segment = reload_segment(client, hotel)
    assert (segment["startAt"], segment["endAt"]) == (
        "2027-05-10T15:00:00+02:00",
        "2027-05-14T11:00:00+02:00",
    )


def test_end_address_changes_only_the_end(client, task_queue):
    car = create_car(client, endAddress="Calle de Atocha 34, Madrid")

    task_queue.run_all()

    assert reload_segment(client, car) == car | {
        "endLat": 40.4131,
        "endLng": -3.7012,
        "endAt": "2027-05-14T11:00:00+02:00",
        "endTimeZone": "Europe/Madrid",
    }


def test_times_stay_if_the_new_zone_would_put_the_end_first(client, task_queue):
    taxi = create_taxi(
        client,
        endAddress="Calle de Atocha 34, Madrid",
        endAt="2027-05-10T15:30:00+01:00",
    )

    task_queue.run_all()

    assert reload_segment(client, taxi) == taxi | {"endLat": 40.4131, "endLng": -3.7012}


def test_city_centre_never_becomes_the_pin(client, task_queue, providers):
    providers.geocoder = None
    hotel = create_unlocated_hotel(client, address="Lisbon, Portugal")

    task_queue.run_all()

    assert reload_segment(client, hotel)["lat"] is None


def test_unknown_address_is_looked_up_once(client, task_queue, geocoder, clock):
    create_unlocated_hotel(client, address="The blue door")
    task_queue.run_all()

    clock.advance(hours=1)
    retry_geocoding()
    task_queue.run_all()

    assert len(geocoder.queries) == 1


def test_geocoder_failure_is_retried(client, task_queue, geocoder):
    geocoder.is_failing = True
    hotel = create_unlocated_hotel(client)
    task_queue.run_all()

    geocoder.is_failing = False
    retry_geocoding()
    task_queue.run_all()

    assert reload_segment(client, hotel)["lat"] == 38.7133


def test_retry_waits_for_its_interval(client, task_queue):
    create_unlocated_hotel(client)
    retry_geocoding()
    task_queue.tasks.clear()

    retry_geocoding()

    assert task_queue.tasks == []


def test_pin_set_during_the_lookup_is_kept(client, task_queue, geocoder, clock):
    hotel = create_unlocated_hotel(client)
    clock.advance(minutes=1)
    edit = {"lat": 38.7, "lng": -9.1, "isPinManual": True, "updatedAt": clock.now.isoformat()}
    geocoder.on_search = lambda: client.put(f"/segments/{hotel['id']}", json=hotel | edit)

    task_queue.run_all()

    assert reload_segment(client, hotel)["lat"] == 38.7


def test_deleted_segment_is_not_geocoded(client, task_queue, geocoder):
    hotel = create_unlocated_hotel(client)
    client.delete(f"/segments/{hotel['id']}")

    task_queue.run_all()

    assert geocoder.queries == []
