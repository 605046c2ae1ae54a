"""Session tokens: a JWT that names a revocable row in `sessions`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache, wraps
from typing import ParamSpec, TypeVar
from uuid import UUID, uuid4

import jwt
from flask import g, request
from pydantic import SecretStr
from sqlalchemy import bindparam, select, update

from gatefold.auth.models import User, UserSession
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.settings import get_settings

SESSION_IDLE_TIMEOUT = timedelta(days=365)
SESSION_RENEWAL_INTERVAL = timedelta(days=7)
JWT_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 4096

# Built once: this statement runs on every request.
SELECT_SESSION = (
    select(UserSession.user_id, UserSession.expires_at, User.revision)
    .join(User)
    .where(UserSession.id == bindparam("session_id"))
)

P = ParamSpec("P")
R = TypeVar("R")


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            401,
            "unauthorized",
            "The bearer token is missing, invalid, expired or revoked",
            headers={"WWW-Authenticate": "Bearer"},
        )


@dataclass(frozen=True)
class AuthenticatedSession:
    id: UUID
    user_id: UUID
    user_revision: int


def create_session(user_id: UUID) -> str:
    """Add a session to the current transaction and return its token."""
    now = get_current_time()
    session = UserSession(
        id=uuid4(), user_id=user_id, created_at=now, expires_at=now + SESSION_IDLE_TIMEOUT
    )
    db.session.add(session)
    claims = {"sub": str(user_id), "sid": str(session.id)}
    return jwt.encode(claims, _create_signing_key(get_settings().secret_key), JWT_ALGORITHM)


def authenticate_token(token: str) -> AuthenticatedSession:
    """Return the session of `token`, extending its expiry, or raise UnauthorizedError."""
    session_id = _decode_session_id(token, get_settings().secret_key)
    row = db.session.connection().execute(SELECT_SESSION, {"session_id": session_id}).first()
    now = get_current_time()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError

    renewed_expiry = now + SESSION_IDLE_TIMEOUT
    if renewed_expiry - row.expires_at > SESSION_RENEWAL_INTERVAL:
        db.session.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(expires_at=renewed_expiry)
        )
        db.session.commit()
    return AuthenticatedSession(session_id, row.user_id, row.revision)


def require_session(view: Callable[P, R]) -> Callable[P, R]:
    @wraps(view)
    def authenticate_request(*args: P.args, **kwargs: P.kwargs) -> R:
        authorization = request.authorization
        if authorization is None or authorization.type != "bearer" or not authorization.token:
            raise UnauthorizedError
        g.session = authenticate_token(authorization.token)
        return view(*args, **kwargs)

    return authenticate_request


def get_current_session() -> AuthenticatedSession:
    session: AuthenticatedSession = g.session
    return session


def get_current_user_id() -> UUID:
    return get_current_session().user_id


def get_current_user() -> User:
    user = db.session.get(User, get_current_user_id())
    if user is None:
        raise UnauthorizedError
    return user


# Every request repeats its token. Caching is safe: expiry and revocation are in the database.
@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def _decode_session_id(token: str, secret_key: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, _create_signing_key(secret_key), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return UUID(claims["sid"])


def _create_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret_key.get_secret_value(), JWT_ALGORITHM)
