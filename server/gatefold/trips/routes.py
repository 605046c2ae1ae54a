from uuid import UUID

from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.auth.sessions import get_current_user_id
from gatefold.trips import segment_service, trip_service
from gatefold.trips.schemas import (
    DeleteQuery,
    SegmentInput,
    SegmentList,
    SegmentQuery,
    SegmentSchema,
    TripInput,
    TripList,
    TripSchema,
)

blueprint = Blueprint("trips", __name__)


@blueprint.get("/trips")
@declare_endpoint(TripList)
def list_trips() -> TripList:
    """List the user's trips by start date."""
    return trip_service.list_trips(get_current_user_id())


@blueprint.post("/trips")
@declare_endpoint(TripSchema, status=201, errors=(404, 410))
def create_trip(json: TripInput) -> TripSchema:
    """Create a trip with the client's id. Idempotent."""
    return trip_service.create_trip(get_current_user_id(), json)


@blueprint.get("/trips/<uuid:id>")
@declare_endpoint(TripSchema, errors=(404,))
def get_trip(id: UUID) -> TripSchema:
    """Read a trip."""
    return trip_service.get_trip(get_current_user_id(), id)


@blueprint.put("/trips/<uuid:id>")
@declare_endpoint(TripSchema, errors=(404, 409, 410))
def update_trip(id: UUID, json: TripInput) -> TripSchema:
    """Replace a trip, unless it has a later updatedAt."""
    return trip_service.update_trip(get_current_user_id(), id, json)


@blueprint.delete("/trips/<uuid:id>")
@declare_endpoint(errors=(404, 409))
def delete_trip(id: UUID, query: DeleteQuery) -> None:
    """Delete a trip and its segments, unless one of them has a later updatedAt. Idempotent."""
    trip_service.delete_trip(get_current_user_id(), id, query)


@blueprint.get("/segments")
@declare_endpoint(SegmentList)
def list_segments(query: SegmentQuery) -> SegmentList:
    """List the user's segments, or those of one trip, by start time."""
    return segment_service.list_segments(get_current_user_id(), query)


@blueprint.post("/segments")
@declare_endpoint(SegmentSchema, status=201, errors=(404, 410))
def create_segment(json: SegmentInput) -> SegmentSchema:
    """Create a segment with the client's id. Idempotent."""
    return segment_service.create_segment(get_current_user_id(), json)


@blueprint.get("/segments/<uuid:id>")
@declare_endpoint(SegmentSchema, errors=(404,))
def get_segment(id: UUID) -> SegmentSchema:
    """Read a segment."""
    return segment_service.get_segment(get_current_user_id(), id)


@blueprint.put("/segments/<uuid:id>")
@declare_endpoint(SegmentSchema, errors=(404, 409, 410))
def update_segment(id: UUID, json: SegmentInput) -> SegmentSchema:
    """Replace a segment, unless it has a later updatedAt."""
    return segment_service.update_segment(get_current_user_id(), id, json)


@blueprint.delete("/segments/<uuid:id>")
@declare_endpoint(errors=(404, 409))
def delete_segment(id: UUID, query: DeleteQuery) -> None:
    """Delete a segment, unless it has a later updatedAt. Idempotent."""
    segment_service.delete_segment(get_current_user_id(), id, query)
