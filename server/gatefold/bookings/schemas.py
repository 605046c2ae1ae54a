from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from gatefold.bookings.errors import BookingFailureCode
from gatefold.bookings.models import BookingKind, BookingState
from gatefold.bookings.offer_details import (
    MAX_TRAVELLER_COUNT,
    AddressText,
    Name,
    OfferDetails,
    TravellerCount,
)
from gatefold.locations.schemas import City
from gatefold.schemas import (
    CalendarDate,
    CountryCode,
    IataCode,
    InputSchema,
    Instant,
    ItemList,
    Latitude,
    Longitude,
    Schema,
    TimeZoneName,
)

TravellerName = Annotated[str, StringConstraints(min_length=1, max_length=100)]


class FlightOfferQuery(InputSchema):
    origin: IataCode
    destination: IataCode
    departure_date: CalendarDate
    return_date: CalendarDate | None = None
    passenger_count: TravellerCount = 1


class HotelOfferQuery(InputSchema):
    city: Name
    country_code: CountryCode
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName
    check_in_date: CalendarDate
    check_out_date: CalendarDate
    guest_count: TravellerCount = 1


class TaxiOfferQuery(InputSchema):
    pickup_name: Name
    pickup_address: AddressText
    pickup_lat: Latitude
    pickup_lng: Longitude
    drop_off_name: Name
    drop_off_address: AddressText
    drop_off_lat: Latitude
    drop_off_lng: Longitude
    pickup_date: CalendarDate
    pickup_time: time = Field(description="HH:MM, local to the pickup")
    passenger_count: TravellerCount = 1


class OfferSchema(Schema):
    id: UUID
    amount_minor: int = Field(description="The total for all travellers, taxes included")
    tax_minor: int
    currency: str
    details: OfferDetails


class OfferList(ItemList[OfferSchema]):
    is_sample: bool
    destination: City = Field(description="The destination of a new trip for these offers")


class BookingInput(InputSchema):
    idempotency_key: UUID
    offer_id: UUID
    trip_id: UUID
    payment_token: Annotated[str, StringConstraints(min_length=1, max_length=500)]
    traveller_names: list[TravellerName] = Field(
        min_length=1,
        max_length=MAX_TRAVELLER_COUNT,
        description="Every passenger of a flight; the lead traveller of a hotel or taxi",
    )
    allows_duplicate: bool = Field(
        default=False,
        description="Book even if a pending or paid booking has the same details",
    )


class BookingSchema(Schema):
    id: UUID
    trip_id: UUID | None
    segment_id: UUID | None
    kind: BookingKind
    state: BookingState
    failure_code: BookingFailureCode | None
    provider_ref: str | None = Field(description="The booking reference, once paid")
    amount_minor: int
    currency: str
    details: OfferDetails
    traveller_names: list[str]
    created_at: Instant


class BookingList(ItemList[BookingSchema]):
    pass


class CancellationInput(InputSchema):
    booking_id: UUID
