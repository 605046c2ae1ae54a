"""Read queries. They select plain rows, which cost less than ORM objects."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, select

from gatefold.database import db
from gatefold.flights.models import FlightInfo
from gatefold.flights.schemas import FlightInfoSchema
from gatefold.trips.models import Segment, SegmentType, Trip
from gatefold.trips.schemas import SegmentSchema, TripSchema

FLIGHT_FIELDS = tuple(FlightInfoSchema.model_fields)
SEGMENT_FIELDS = tuple(name for name in SegmentSchema.model_fields if name != "flight")

SELECT_TRIPS: Select[Any] = select(
    *(Trip.__table__.c[name] for name in TripSchema.model_fields)
).order_by(Trip.start_date, Trip.id)

# One statement reads a segment and its flight, so that both are of the same revision.
SELECT_SEGMENTS: Select[Any] = (
    select(
        *(Segment.__table__.c[name] for name in SEGMENT_FIELDS),
        *(FlightInfo.__table__.c[name] for name in FLIGHT_FIELDS),
    )
    .outerjoin_from(Segment.__table__, FlightInfo.__table__)
    .order_by(Segment.start_at, Segment.id)
)


def parse_trips(rows: Iterable[Row[Any]]) -> list[TripSchema]:
    """Convert the rows of SELECT_TRIPS."""
    return [TripSchema.model_validate(row._asdict()) for row in rows]


def parse_segments(rows: Iterable[Row[Any]]) -> list[SegmentSchema]:
    """Convert the rows of SELECT_SEGMENTS."""
    segments = []
    for row in rows:
        values = dict(zip(SEGMENT_FIELDS, row, strict=False))
        flight_values = zip(FLIGHT_FIELDS, row[len(SEGMENT_FIELDS) :], strict=True)
        values["flight"] = dict(flight_values) if values["type"] is SegmentType.FLIGHT else None
        segments.append(SegmentSchema.model_validate(values))
    return segments


def load_trips(*conditions: ColumnElement[bool]) -> list[TripSchema]:
    return parse_trips(db.session.execute(SELECT_TRIPS.where(*conditions)))


def load_segments(*conditions: ColumnElement[bool]) -> list[SegmentSchema]:
    return parse_segments(db.session.execute(SELECT_SEGMENTS.where(*conditions)))
