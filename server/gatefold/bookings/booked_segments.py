"""Turns a booking into segments of its trip."""

import logging
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from gatefold.bookings.errors import BookingFailureCode, BookingRefusedError
from gatefold.bookings.models import Booking
from gatefold.bookings.offer_details import (
    FlightDetails,
    FlightLeg,
    HotelDetails,
    OfferDetails,
    TaxiDetails,
    TaxiStop,
    offer_details_adapter,
)
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.trips.limits import MAX_ADDRESS_LENGTH
from gatefold.trips.models import SegmentType
from gatefold.trips.schemas import SegmentInput
from gatefold.trips.segment_service import add_segment

SegmentFields = dict[str, Any]

logger = logging.getLogger(__name__)


def add_booked_segments(booking: Booking, provider_ref: str) -> list[UUID]:
    """Flush the segments under the user's lock, or raise BookingRefusedError if one is refused."""
    if booking.trip_id is None:
        raise BookingRefusedError(BookingFailureCode.TRIP_UNAVAILABLE)
    segment_inputs = [
        SegmentInput(
            id=uuid4(),
            trip_id=booking.trip_id,
            booking_ref=provider_ref,
            updated_at=get_current_time(),
            **fields,
        )
        for fields in _build_segment_fields(offer_details_adapter.validate_python(booking.details))
    ]
    try:
        for segment_input in segment_inputs:
            add_segment(booking.user_id, segment_input, booking.revision)
            db.session.flush()
    except ApiError as error:
        logger.warning("A segment of booking %s was refused: %s", booking.id, error.code)
        raise BookingRefusedError(BookingFailureCode.TRIP_UNAVAILABLE) from error
    return [segment_input.id for segment_input in segment_inputs]


def _build_segment_fields(details: OfferDetails) -> list[SegmentFields]:
    match details:
        case FlightDetails():
            return [_build_flight_fields(leg) for leg in (details.outbound, details.inbound) if leg]
        case HotelDetails():
            return [_build_hotel_fields(details)]
        case TaxiDetails():
            return [_build_taxi_fields(details)]


def _build_flight_fields(leg: FlightLeg) -> SegmentFields:
    return {
        "type": SegmentType.FLIGHT,
        "title": f"{leg.carrier_code} {leg.flight_number}",
        "start_at": leg.departure_at,
        # The segment service replaces this with the departure airport's zone.
        "start_time_zone": "UTC",
        "end_at": leg.arrival_at,
        "flight": leg.model_dump(include={"carrier_code", "flight_number", "dep_iata", "arr_iata"}),
    }


def _build_hotel_fields(hotel: HotelDetails) -> SegmentFields:
    return {
        "type": SegmentType.HOTEL,
        "title": hotel.name,
        "start_at": hotel.check_in_at,
        "start_time_zone": hotel.time_zone,
        "end_at": hotel.check_out_at,
        "address": hotel.address,
        "lat": hotel.lat,
        "lng": hotel.lng,
    }


def _build_taxi_fields(taxi: TaxiDetails) -> SegmentFields:
    return {
        "type": SegmentType.TAXI,
        "title": taxi.drop_off.name,
        "start_at": taxi.pickup_at,
        "start_time_zone": taxi.pickup.time_zone,
        "end_at": taxi.pickup_at + timedelta(minutes=taxi.duration_minutes),
        "end_time_zone": taxi.drop_off.time_zone,
        "address": _format_stop_address(taxi.pickup),
        "lat": taxi.pickup.lat,
        "lng": taxi.pickup.lng,
        "end_address": _format_stop_address(taxi.drop_off),
        "end_lat": taxi.drop_off.lat,
        "end_lng": taxi.drop_off.lng,
    }


def _format_stop_address(stop: TaxiStop) -> str:
    address = stop.address if stop.name in stop.address else f"{stop.name}, {stop.address}"
    return address[:MAX_ADDRESS_LENGTH]
