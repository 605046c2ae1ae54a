"""Read queries. They select plain rows, which cost less than ORM objects."""

from typing import Any

from sqlalchemy import ColumnElement, Select, select

from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.flights.schemas import FlightInfoSchema
from gatefold.trips.models import Segment, Trip
from gatefold.trips.schemas import SegmentSchema, TripSchema

FLIGHT_FIELDS = tuple(FlightInfoSchema.model_fields)
SEGMENT_FIELDS = tuple(name for name in SegmentSchema.model_fields if name != "flight")

SELECT_TRIPS: Select[Any] = select(
    *(Trip.__table__.c[name] for name in TripSchema.model_fields)
).order_by(Trip.start_date, Trip.id)

SELECT_SEGMENTS: Select[Any] = (
    select(
        *(Segment.__table__.c[name] for name in SEGMENT_FIELDS),
        *(FlightInfo.__table__.c[name] for name in FLIGHT_FIELDS),
    )
    .outerjoin_from(Segment.__table__, FlightInfo.__table__)
    .order_by(Segment.start_at, Segment.id)
)


def select_trips(*conditions: ColumnElement[bool]) -> list[TripSchema]:
    rows = db.session.connection().execute(SELECT_TRIPS.where(*conditions))
    return [TripSchema.model_validate(row._asdict()) for row in rows]


def select_segments(*conditions: ColumnElement[bool]) -> list[SegmentSchema]:
    """One statement reads a segment and its flight, so that both are of the same revision."""
    segments = []
    for row in db.session.connection().execute(SELECT_SEGMENTS.where(*conditions)).all():
        values = dict(zip(SEGMENT_FIELDS, row, strict=False))
        flight = dict(zip(FLIGHT_FIELDS, row[len(SEGMENT_FIELDS) :], strict=True))
        values["flight"] = flight if flight["carrier_code"] else None
        segments.append(SegmentSchema.model_validate(values))
    return segments
