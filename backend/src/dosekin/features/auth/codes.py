"""One-time sign-in codes."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.dependencies import Resources
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.core.hashing import compute_keyed_hash
from dosekin.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from dosekin.core.settings import Settings
from dosekin.features.auth.models import SignInCodeRow
from dosekin.features.auth.sign_in_mail import send_sign_in_mail

CODE_DIGIT_COUNT = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def hash_email(settings: Settings, email: str) -> bytes:
    return compute_keyed_hash(settings, "sign_in_email", email)


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    return compute_keyed_hash(settings, "sign_in_code", f"{email}:{''.join(code.split())}")


async def issue_code(resources: Resources, email: str, language: str) -> None:
    """Mail a new code. A failed delivery keeps the previous code and the address's allowance."""
    settings = resources.settings
    address_limit = RateLimit("code_per_address", email, settings.code_limit_per_address)
    await enforce_rate_limit(resources, address_limit)
    code = "".join(secrets.choice("0123456789") for _ in range(CODE_DIGIT_COUNT))
    try:
        await send_sign_in_mail(settings, email, code, language)
    except ApiError:
        await refund_rate_limit(resources, address_limit)
        raise
    await store_code(resources, email, code, language)


async def store_code(resources: Resources, email: str, code: str, language: str) -> None:
    values = {
        "code_hash": hash_code(resources.settings, email, code),
        "language": language,
        "attempt_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    async with resources.database.connect() as connection:
        await connection.execute(
            insert(SignInCodeRow)
            .values(email_hash=hash_email(resources.settings, email), **values)
            .on_conflict_do_update(index_elements=[SignInCodeRow.email_hash], set_=values)
        )


async def count_attempt(resources: Resources, email: str) -> None:
    """Count one attempt atomically, outside the transaction that a wrong code rolls back."""
    async with resources.database.connect() as connection:
        attempt_count = await connection.scalar(
            update(SignInCodeRow)
            .where(
                SignInCodeRow.email_hash == hash_email(resources.settings, email),
                SignInCodeRow.expires_at > get_current_time(),
            )
            .values(attempt_count=SignInCodeRow.attempt_count + 1)
            .returning(SignInCodeRow.attempt_count)
        )
    if attempt_count is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no unexpired code.")
    if attempt_count > MAX_ATTEMPTS:
        raise ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"A code allows {MAX_ATTEMPTS} attempts.")


async def consume_code(db: AsyncSession, settings: Settings, email: str, code: str) -> str:
    """Delete the matching code and return the language in which it was requested."""
    language = await db.scalar(
        delete(SignInCodeRow)
        .where(
            SignInCodeRow.email_hash == hash_email(settings, email),
            SignInCodeRow.code_hash == hash_code(settings, email, code),
        )
        .returning(SignInCodeRow.language)
    )
    if language is None:
        raise ApiError(ErrorCode.CODE_INVALID, "The code does not match.")
    return language
