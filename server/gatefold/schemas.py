"""The base class and field types of every request and response schema."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 1970
MAX_YEAR = 2199
TIME_ZONE_NAMES = frozenset(available_timezones() - {"localtime", "Factory"})

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", bound=date)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Unknown fields are ignored.

    The OpenAPI name is the class name without a `Schema` suffix.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class InputSchema(Schema):
    """Data from a client or a provider. Strings are trimmed, and NUL is rejected."""

    model_config = ConfigDict(str_strip_whitespace=True)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            raise PydanticCustomError("invalid_character", "String must not contain U+0000")
        return value


class ItemList(Schema, Generic[ItemT]):
    items: list[ItemT]


class ErrorSchema(Schema):
    code: str
    message: str
    fields: dict[str, str] = Field(description="Error codes by field path, such as flight.depIata")


def _check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "Value must be an IANA time zone name")
    return name


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "date_out_of_range", f"Year must be from {MIN_YEAR} to {MAX_YEAR}"
        )
    return value


def _convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
TimeZoneName = Annotated[str, AfterValidator(_check_time_zone)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
IataCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True)]
LanguageTag = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$")]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(_convert_to_utc)]
