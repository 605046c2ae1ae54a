"""Signs a user in by e-mail code, and out again."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from gatefold.auth.codes import CODE_LIFETIME, consume_code, issue_code
from gatefold.auth.models import UserSession
from gatefold.auth.schemas import (
    CodeRequest,
    CodeVerification,
    SignInResult,
    UserSchema,
)
from gatefold.auth.service import add_user, find_user
from gatefold.auth.sessions import create_session
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.mail import MailDeliveryError, MailMessage
from gatefold.messages import DEFAULT_LANGUAGE, format_message
from gatefold.providers import get_providers
from gatefold.sync.socket import disconnect_sockets

logger = logging.getLogger(__name__)


def send_code(code_request: CodeRequest, client_address: str) -> None:
    """Mail a code. The outcome is the same whether or not the address has an account."""
    code, record = issue_code(code_request.email, client_address)
    user = find_user(code_request.email)
    locale = code_request.locale or (user.locale if user else DEFAULT_LANGUAGE)
    # Commit first, so that a slow mail server holds no lock or database connection.
    db.session.commit()

    minutes = CODE_LIFETIME // timedelta(minutes=1)
    message = MailMessage(
        recipient=code_request.email,
        subject=format_message("auth", "codeSubject", locale, code=code),
        body=format_message("auth", "codeBody", locale, code=code, minutes=minutes),
    )
    try:
        get_providers().mailer.send(message)
    except MailDeliveryError as error:
        logger.error("Sign-in code was not sent: %s", error)
        # An unsent code must neither replace the previous one nor count towards the limits.
        db.session.delete(record)
        db.session.commit()
        raise ApiError(503, "mail_unavailable", "The mail server did not take the code") from None


def exchange_code(verification: CodeVerification) -> SignInResult:
    """Exchange a code for a session, creating the account on its first sign-in."""
    consume_code(verification.email, verification.code)
    user = find_user(verification.email) or add_user(verification.email, verification.locale)
    result = SignInResult(token=create_session(user.id), user=UserSchema.model_validate(user))
    db.session.commit()
    return result


def revoke_session(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    db.session.commit()
    disconnect_sockets(session_id)
