from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from gatefold.auth.code_generator import CODE_LENGTH
from gatefold.schemas import InputSchema, LanguageTag, Schema

MAX_DISPLAY_NAME_LENGTH = 80


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


def _require_ascii_local_part(address: str) -> str:
    """Flask-Mail cannot send to an address that needs SMTPUTF8."""
    if not address.rpartition("@")[0].isascii():
        raise ValueError("The part before the @ must be ASCII")
    return address


EmailAddress = Annotated[
    EmailStr, AfterValidator(_require_ascii_local_part), AfterValidator(str.lower)
]
Code = Annotated[
    str, Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(_remove_whitespace)
]


class CodeRequest(InputSchema):
    email: EmailAddress
    locale: LanguageTag | None = Field(
        None, description="The e-mail's language. Defaults to the account's, then to English."
    )


class CodeVerification(InputSchema):
    email: EmailAddress
    code: Code
    locale: LanguageTag | None = Field(None, description="The locale of a new account.")


class UserSchema(Schema):
    id: UUID
    email: str
    display_name: str
    locale: str
    created_at: datetime


class UserUpdate(InputSchema):
    """A field that is absent or null keeps its value."""

    display_name: str | None = Field(None, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
    locale: LanguageTag | None = None


class SignInResult(Schema):
    token: str
    user: UserSchema
