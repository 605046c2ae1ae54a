import pytest


@pytest.mark.parametrize(
    ("lat", "lng", "expected_zone"),
    [
        (38.88, -7.16, "Europe/Lisbon"),
        (38.88, -6.97, "Europe/Madrid"),
        (51.48, 0.0, "Europe/London"),
        (30.0, -40.0, None),
    ],
)
def test_time_zone_follows_the_borders(client, lat, lng, expected_zone):
    response = client.get("/time-zone", query_string={"lat": lat, "lng": lng})

    assert response.json == {"timeZone": expected_zone}
