from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator
from pydantic_core import PydanticCustomError

from gatefold.flights.schemas import FlightInfoSchema, FlightInput
from gatefold.schemas import (
    CalendarDate,
    CountryCode,
    InputSchema,
    Instant,
    ItemList,
    Latitude,
    Longitude,
    Schema,
    TimeZoneName,
)
from gatefold.trips.limits import MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH, MAX_TRIP_DAYS
from gatefold.trips.models import SegmentType, TripCover


def _convert_blank_to_null(text: str | None) -> str | None:
    return text or None


BlankAsNull = AfterValidator(_convert_blank_to_null)


def _convert_to_zone(instant: datetime | None, time_zone: str) -> datetime | None:
    return instant and instant.astimezone(ZoneInfo(time_zone))


def _check_coordinate_pair(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise PydanticCustomError(
            "incomplete_coordinates", "Latitude and longitude must be both set or both null"
        )


class TripInput(InputSchema):
    id: UUID
    title: str = Field(min_length=1, max_length=80)
    destination_city: str = Field(max_length=200)
    destination_lat: Latitude | None = None
    destination_lng: Longitude | None = None
    destination_country_code: CountryCode | None = None
    destination_time_zone: TimeZoneName | None = None
    start_date: CalendarDate
    end_date: CalendarDate
    cover: TripCover | None = None
    updated_at: Instant

    @field_validator("end_date")
    @classmethod
    def check_date_range(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if day_count < 1:
            raise PydanticCustomError("end_before_start", "End date must be after start")
        if day_count > MAX_TRIP_DAYS:
            raise PydanticCustomError(
                "trip_too_long", f"A trip can span at most {MAX_TRIP_DAYS} days"
            )
        return end_date

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        _check_coordinate_pair(self.destination_lat, self.destination_lng)
        return self


class TripSchema(Schema):
    id: UUID
    title: str
    destination_city: str
    destination_lat: float | None
    destination_lng: float | None
    destination_country_code: str | None
    destination_time_zone: str | None
    start_date: date
    end_date: date
    cover: TripCover | None
    created_at: datetime
    updated_at: datetime


class TripList(ItemList[TripSchema]):
    pass


class SegmentInput(InputSchema):
    """For a flight, the server takes the zones, addresses and coordinates from its airports."""

    id: UUID
    trip_id: UUID
    type: SegmentType
    title: str = Field(min_length=1, max_length=200)
    start_at: Instant
    start_time_zone: TimeZoneName
    end_at: Instant | None = None
    end_time_zone: TimeZoneName | None = Field(None, description="Defaults to startTimeZone.")
    address: Annotated[str | None, BlankAsNull] = Field(None, max_length=MAX_ADDRESS_LENGTH)
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_pin_manual: bool = False
    end_address: Annotated[str | None, BlankAsNull] = Field(None, max_length=MAX_ADDRESS_LENGTH)
    end_lat: Latitude | None = None
    end_lng: Longitude | None = None
    is_end_pin_manual: bool = False
    booking_ref: Annotated[str | None, BlankAsNull] = Field(None, max_length=100)
    notes: Annotated[str | None, BlankAsNull] = Field(None, max_length=MAX_NOTES_LENGTH)
    updated_at: Instant
    flight: FlightInput | None = None

    @field_validator("end_at")
    @classmethod
    def check_time_order(cls, end_at: datetime | None, info: ValidationInfo) -> datetime | None:
        if end_at and end_at < info.data.get("start_at", end_at):
            raise PydanticCustomError("end_before_start", "endAt must not be before startAt")
        return end_at

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        _check_coordinate_pair(self.lat, self.lng)
        _check_coordinate_pair(self.end_lat, self.end_lng)
        return self

    @model_validator(mode="after")
    def check_flight(self) -> Self:
        if (self.type is SegmentType.FLIGHT) != (self.flight is not None):
            raise PydanticCustomError(
                "flight_mismatch", "flight must be set if and only if type is flight"
            )
        return self


class SegmentSchema(Schema):
    """Departure and arrival instants carry the UTC offset of their own time zone."""

    id: UUID
    trip_id: UUID
    type: SegmentType
    title: str
    start_time_zone: str
    end_time_zone: str | None
    start_at: datetime
    end_at: datetime | None
    address: str | None
    lat: float | None
    lng: float | None
    is_pin_manual: bool
    end_address: str | None
    end_lat: float | None
    end_lng: float | None
    is_end_pin_manual: bool
    booking_ref: str | None
    notes: str | None
    updated_at: datetime
    flight: FlightInfoSchema | None

    # These validators read the time zones from `info.data`, so the zones are declared first.
    @field_validator("start_at")
    @classmethod
    def localize_start(cls, start_at: datetime, info: ValidationInfo) -> datetime | None:
        return _convert_to_zone(start_at, info.data["start_time_zone"])

    @field_validator("end_at")
    @classmethod
    def localize_end(cls, end_at: datetime | None, info: ValidationInfo) -> datetime | None:
        return _convert_to_zone(end_at, info.data["end_time_zone"])

    @field_validator("flight")
    @classmethod
    def localize_estimates(
        cls, flight: FlightInfoSchema | None, info: ValidationInfo
    ) -> FlightInfoSchema | None:
        if flight and flight.estimated_departure_at:
            flight.estimated_departure_at = _convert_to_zone(
                flight.estimated_departure_at, info.data["start_time_zone"]
            )
        if flight and flight.estimated_arrival_at:
            flight.estimated_arrival_at = _convert_to_zone(
                flight.estimated_arrival_at, info.data["end_time_zone"]
            )
        return flight


class SegmentList(ItemList[SegmentSchema]):
    pass


class SegmentQuery(InputSchema):
    trip_id: UUID | None = None


class DeleteQuery(InputSchema):
    updated_at: Instant | None = Field(None, description="When the user deleted. Defaults to now.")
