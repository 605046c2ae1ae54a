"""Issues and checks sign-in codes. The rate limits count rows, so they do not need Redis."""

import hmac
import math
from datetime import timedelta

from sqlalchemy import ColumnElement, func, select, update

from gatefold.auth.models import SignInCode
from gatefold.clock import get_current_time
from gatefold.database import db
from gatefold.errors import ApiError
from gatefold.providers import get_providers
from gatefold.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
MAX_UNUSED_CODES_PER_ADDRESS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def issue_code(email: str, client_address: str) -> tuple[str, SignInCode]:
    """Add a code that replaces the earlier ones of `email`, or raise 429."""
    email_hash = _calculate_hmac(email)
    client_hash = _calculate_hmac(client_address)
    _lock_key(client_hash)
    _lock_key(email_hash)
    _enforce_rate_limit(
        SignInCode.client_hash == client_hash, get_settings().sign_in_codes_per_client_per_hour
    )
    _enforce_rate_limit(
        (SignInCode.email_hash == email_hash) & ~SignInCode.is_consumed,
        MAX_UNUSED_CODES_PER_ADDRESS,
    )

    code = get_providers().generate_sign_in_code()
    record = SignInCode(
        email_hash=email_hash,
        client_hash=client_hash,
        code_hash=_calculate_hmac(f"{email} {code}"),
        created_at=get_current_time(),
    )
    db.session.add(record)
    return code, record


def consume_code(email: str, code: str) -> None:
    """Mark the code as used in the current transaction, or commit the failure and raise 400."""
    email_hash = _calculate_hmac(email)
    _lock_key(email_hash)
    record = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.email_hash == email_hash)
        .order_by(SignInCode.id.desc())
        .limit(1)
    )
    if not record or record.is_consumed or get_current_time() >= record.created_at + CODE_LIFETIME:
        raise ApiError(400, "code_expired", "email has no unused, unexpired code; request one")
    if record.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise ApiError(
            400,
            "too_many_attempts",
            f"code is locked after {MAX_FAILED_ATTEMPTS} failed attempts; request a new one",
        )
    if not hmac.compare_digest(record.code_hash, _calculate_hmac(f"{email} {code}")):
        record.failed_attempt_count += 1
        db.session.commit()
        raise ApiError(400, "invalid_code", "code does not match the latest code sent to email")

    db.session.execute(
        update(SignInCode).where(SignInCode.email_hash == email_hash).values(is_consumed=True)
    )


def _calculate_hmac(value: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in {value}".encode(), "sha256").hex()


def _lock_key(key: str) -> None:
    """Serialize the transactions that use `key`, so that parallel requests cannot pass a limit."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def _enforce_rate_limit(condition: ColumnElement[bool], limit: int) -> None:
    window_start = get_current_time() - RATE_LIMIT_WINDOW
    oldest_counted_time = db.session.scalar(
        select(SignInCode.created_at)
        .where(condition, SignInCode.created_at > window_start)
        .order_by(SignInCode.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_time:
        retry_seconds = math.ceil((oldest_counted_time - window_start).total_seconds())
        raise ApiError(
            429,
            "rate_limited",
            f"At most {limit} codes are sent per hour; retry in {retry_seconds} seconds",
            headers={"Retry-After": str(retry_seconds)},
        )
