from uuid import UUID

from flask import Blueprint, request

from gatefold.api import declare_endpoint
from gatefold.auth.sessions import get_current_user_id
from gatefold.bookings import offer_search, service
from gatefold.bookings.callback_signature import SIGNATURE_HEADER, verify_callback_signature
from gatefold.bookings.schemas import (
    BookingInput,
    BookingList,
    BookingSchema,
    CancellationInput,
    FlightOfferQuery,
    HotelOfferQuery,
    OfferList,
    TaxiOfferQuery,
)

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/offers/flights")
@declare_endpoint(OfferList)
def search_flight_offers(query: FlightOfferQuery) -> OfferList:
    """Search flights, cheapest first."""
    return offer_search.search_flight_offers(get_current_user_id(), query)


@blueprint.get("/offers/hotels")
@declare_endpoint(OfferList)
def search_hotel_offers(query: HotelOfferQuery) -> OfferList:
    """Search hotels, cheapest first."""
    return offer_search.search_hotel_offers(get_current_user_id(), query)


@blueprint.get("/offers/taxis")
@declare_endpoint(OfferList)
def search_taxi_offers(query: TaxiOfferQuery) -> OfferList:
    """Search taxis, cheapest first."""
    return offer_search.search_taxi_offers(get_current_user_id(), query)


@blueprint.get("/bookings")
@declare_endpoint(BookingList)
def list_bookings() -> BookingList:
    """List bookings, newest first."""
    return BookingList.model_validate({"items": service.list_bookings(get_current_user_id())})


@blueprint.get("/bookings/<uuid:booking_id>")
@declare_endpoint(BookingSchema, errors=(404,))
def get_booking(booking_id: UUID) -> BookingSchema:
    return BookingSchema.model_validate(service.get_booking(get_current_user_id(), booking_id))


@blueprint.post("/bookings")
@declare_endpoint(BookingSchema, status=201, errors=(404, 409))
def create_booking(json: BookingInput) -> BookingSchema:
    """Pay for an offer. The booking's state is the outcome: paid, failed or still pending."""
    return BookingSchema.model_validate(service.book_offer(get_current_user_id(), json))


@blueprint.post("/booking-cancellations")
@declare_endpoint(errors=(401, 404, 409), is_public=True)
def cancel_booking(json: CancellationInput) -> None:
    """The offer provider's callback, signed in the X-Gatefold-Signature header."""
    verify_callback_signature(request.get_data(), request.headers.get(SIGNATURE_HEADER, ""))
    service.cancel_booking(json.booking_id)
