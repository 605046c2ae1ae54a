from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Protocol, Self
from uuid import UUID

from pydantic import Field, NonNegativeInt, StringConstraints, model_validator

from gatefold.bookings.offer_details import OfferDetails, TaxiStop
from gatefold.locations.schemas import Airport, City
from gatefold.schemas import InputSchema, Schema

# The largest integer that the app's JavaScript numbers hold exactly.
MAX_AMOUNT_MINOR = 2**53 - 1


class FlightSearch(Schema):
    origin: Airport
    destination: Airport
    departure_date: date
    return_date: date | None
    passenger_count: int


class HotelSearch(Schema):
    city: City
    check_in_date: date
    check_out_date: date
    guest_count: int


class TaxiSearch(Schema):
    pickup: TaxiStop
    drop_off: TaxiStop
    country_code: str
    pickup_at: datetime
    passenger_count: int


class ProviderOffer(InputSchema):
    offer_ref: Annotated[str, StringConstraints(min_length=1, max_length=2000)]
    amount_minor: Annotated[int, Field(gt=0, le=MAX_AMOUNT_MINOR)]
    tax_minor: NonNegativeInt
    currency: Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
    details: OfferDetails

    @model_validator(mode="after")
    def check_tax(self) -> Self:
        if self.tax_minor > self.amount_minor:
            raise ValueError("taxMinor must not exceed amountMinor")
        return self


class OfferProvider(Protocol):
    """Every call raises ProviderUnavailableError when the provider gives no usable answer."""

    @property
    def is_sample(self) -> bool: ...

    def search_flights(self, search: FlightSearch) -> Sequence[ProviderOffer]: ...

    def search_hotels(self, search: HotelSearch) -> Sequence[ProviderOffer]: ...

    def search_taxis(self, search: TaxiSearch) -> Sequence[ProviderOffer]: ...

    def check_offer(self, offer_ref: str) -> None:
        """Raise BookingRefusedError unless the offer is still available at its price."""

    def reserve_offer(
        self, booking_id: UUID, offer_ref: str, traveller_names: Sequence[str]
    ) -> str:
        """Return the booking reference, or raise BookingRefusedError. Idempotent."""

    def release_reservation(self, booking_id: UUID) -> None:
        """Cancel the reservation, if any, and refuse a later one for `booking_id`. Idempotent."""
