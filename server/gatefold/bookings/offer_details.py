"""What an offer or a booking is for. Each time carries the offset of its own location."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    NonNegativeInt,
    StringConstraints,
    TypeAdapter,
    computed_field,
    model_validator,
)

from gatefold.flights.schemas import CarrierCode, FlightNumber
from gatefold.locations.airports import find_airport
from gatefold.schemas import IataCode, InputSchema, Latitude, Longitude, TimeZoneName, check_year
from gatefold.trips.limits import MAX_ADDRESS_LENGTH

MAX_TRAVELLER_COUNT = 9

Name = Annotated[str, StringConstraints(min_length=1, max_length=200)]
AddressText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ADDRESS_LENGTH)]
TravellerCount = Annotated[int, Field(ge=1, le=MAX_TRAVELLER_COUNT)]
LocalInstant = Annotated[AwareDatetime, AfterValidator(check_year)]


class HotelAmenity(StrEnum):
    BREAKFAST = "breakfast"
    WIFI = "wifi"
    POOL = "pool"
    PARKING = "parking"


class VehicleClass(StrEnum):
    STANDARD = "standard"
    COMFORT = "comfort"
    VAN = "van"


def _get_airport_city(iata: str) -> str:
    airport = find_airport(iata)
    return airport.city if airport else iata


class FlightLeg(InputSchema):
    carrier_code: CarrierCode
    carrier_name: Name
    flight_number: FlightNumber
    dep_iata: IataCode
    arr_iata: IataCode
    departure_at: LocalInstant
    arrival_at: LocalInstant
    stop_count: NonNegativeInt = 0

    @computed_field  # type: ignore[prop-decorator]
    @property
    def dep_city(self) -> str:
        return _get_airport_city(self.dep_iata)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def arr_city(self) -> str:
        return _get_airport_city(self.arr_iata)

    @model_validator(mode="after")
    def check_time_order(self) -> Self:
        if self.arrival_at <= self.departure_at:
            raise ValueError("arrivalAt must be after departureAt")
        return self


class FlightDetails(InputSchema):
    kind: Literal["flight"] = "flight"
    outbound: FlightLeg
    inbound: FlightLeg | None = None
    passenger_count: TravellerCount


class HotelDetails(InputSchema):
    kind: Literal["hotel"] = "hotel"
    name: Name
    address: AddressText
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName
    check_in_at: LocalInstant
    check_out_at: LocalInstant
    star_count: Annotated[int, Field(ge=1, le=5)]
    amenities: list[HotelAmenity]
    guest_count: TravellerCount

    @model_validator(mode="after")
    def check_time_order(self) -> Self:
        if self.check_out_at <= self.check_in_at:
            raise ValueError("checkOutAt must be after checkInAt")
        return self


class TaxiStop(InputSchema):
    name: Name
    address: AddressText
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName


class TaxiDetails(InputSchema):
    kind: Literal["taxi"] = "taxi"
    vehicle_class: VehicleClass
    seat_count: TravellerCount
    pickup: TaxiStop
    drop_off: TaxiStop
    pickup_at: LocalInstant
    duration_minutes: Annotated[int, Field(ge=1, le=24 * 60)]
    passenger_count: TravellerCount


OfferDetails = Annotated[FlightDetails | HotelDetails | TaxiDetails, Field(discriminator="kind")]

offer_details_adapter: TypeAdapter[OfferDetails] = TypeAdapter(OfferDetails)
