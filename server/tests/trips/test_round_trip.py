"""Generated segments with valid ids, which the OpenAPI fuzzer seldom produces."""

from datetime import UTC, datetime

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from gatefold.schemas import TIME_ZONE_NAMES
from tests.factories import create_hotel

# Liberia, the last zone whose UTC offset had seconds, dropped them in January 1972.
instants = st.datetimes(datetime(1973, 1, 1), datetime(2199, 12, 30), timezones=st.just(UTC))  # noqa: DTZ001
texts = st.text(st.characters(codec="utf-8", exclude_characters="\x00")).map("<{}>".format)


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(instants, st.sampled_from(sorted(TIME_ZONE_NAMES)), texts, st.floats(-90, 90))
def test_saved_values_read_back_equal(client, start_at, time_zone, notes, lat):
    segment_id = create_hotel(
        client,
        startAt=start_at.isoformat(),
        startTimeZone=time_zone,
        endAt=None,
        notes=notes,
        lat=lat,
    )["id"]

    segment = client.get(f"/segments/{segment_id}").json

    assert datetime.fromisoformat(segment["startAt"]) == start_at
    assert (segment["notes"], segment["lat"]) == (notes, lat)
