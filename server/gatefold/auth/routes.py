from flask import Blueprint

from gatefold.api import declare_endpoint
from gatefold.auth import service, sign_in
from gatefold.auth.client_address import get_client_address
from gatefold.auth.schemas import (
    CodeRequest,
    CodeVerification,
    SignInResult,
    UserSchema,
    UserUpdate,
)
from gatefold.auth.sessions import get_current_session, get_current_user, get_current_user_id

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/code")
@declare_endpoint(errors=(429,), is_public=True)
def request_code(json: CodeRequest) -> None:
    """Send a six-digit sign-in code by e-mail."""
    sign_in.send_code(json, get_client_address())


@blueprint.post("/auth/verify")
@declare_endpoint(SignInResult, is_public=True)
def verify_code(json: CodeVerification) -> SignInResult:
    """Exchange a code for a session token.

    A 400 has the code invalid_code, code_expired or too_many_attempts.
    """
    return sign_in.exchange_code(json)


@blueprint.post("/auth/sign-out")
@declare_endpoint()
def sign_out() -> None:
    """Revoke the session and remove its device token."""
    sign_in.revoke_session(get_current_session().id)


@blueprint.get("/me")
@declare_endpoint(UserSchema)
def get_account() -> UserSchema:
    """Read the signed-in user."""
    return UserSchema.model_validate(get_current_user())


@blueprint.patch("/me")
@declare_endpoint(UserSchema)
def update_account(json: UserUpdate) -> UserSchema:
    """Change the display name or the locale."""
    return service.update_user(get_current_user(), json)


@blueprint.delete("/me")
@declare_endpoint(errors=(409,))
def delete_account() -> None:
    """Delete the account and all of its data; 409 while a payment is in progress."""
    service.delete_user(get_current_user_id())
