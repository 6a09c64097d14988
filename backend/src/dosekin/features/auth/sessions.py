"""Revocable sessions. A session token is a JWT that names a row of `sessions`."""

from datetime import timedelta
from functools import cache, lru_cache
from time import time
from typing import Any
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, Row, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.database import Executor
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.core.settings import Settings
from dosekin.features.auth.models import SessionRow
from dosekin.features.auth.schemas import SessionToken
from dosekin.features.live.events import SessionRevoked, publish_event

SESSION_LIFETIME = timedelta(days=730)
TOKEN_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096


@cache
def load_token_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, session: SessionRow) -> SessionToken:
    claims = {"sid": str(session.id), "exp": session.expires_at}
    token = jwt.encode(claims, load_token_key(settings.token_secret))
    return SessionToken(token=token, expires_at=session.expires_at)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret: SecretStr, token: str) -> tuple[UUID, int]:
    """Return the session id and the expiry in Unix seconds. Only a valid token is cached."""
    try:
        claims = jwt.decode(token, load_token_key(secret))
    except jwt.InvalidTokenError as error:
        raise ApiError(
            ErrorCode.SESSION_EXPIRED, "The bearer token is missing, invalid or expired."
        ) from error
    return UUID(claims["sid"]), claims["exp"]


def decode_session_id(settings: Settings, token: str) -> UUID:
    session_id, expiry_seconds = verify_token(settings.token_secret, token)
    if expiry_seconds <= time():
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The bearer token has expired.")
    return session_id


def require_active_session(row: Row[*tuple[Any, ...]] | None) -> Row[*tuple[Any, ...]]:
    """Check the result of a query that selects `SessionRow.is_revoked`.

    An unknown session counts as expired, not revoked: it may only be missing from a restored
    backup, and the app hides its data when a session is revoked.
    """
    if row is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "The session does not exist.")
    if row.is_revoked:
        raise ApiError(ErrorCode.SESSION_REVOKED, "The session was revoked.")
    return row


async def get_session_user_id(db: Executor, session_id: UUID) -> UUID:
    result = await db.execute(
        select(SessionRow.user_id, SessionRow.is_revoked).where(SessionRow.id == session_id)
    )
    user_id: UUID = require_active_session(result.first()).user_id
    return user_id


def create_session(db: AsyncSession, settings: Settings, user_id: UUID) -> SessionToken:
    expires_at = get_current_time() + SESSION_LIFETIME
    session = SessionRow(id=uuid4(), user_id=user_id, expires_at=expires_at)
    db.add(session)
    return encode_token(settings, session)


async def renew_session(db: AsyncSession, settings: Settings, session_id: UUID) -> SessionToken:
    await get_session_user_id(db, session_id)
    session = await db.get_one(SessionRow, session_id)
    session.expires_at = get_current_time() + SESSION_LIFETIME
    return encode_token(settings, session)


async def revoke_sessions(db: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    session_ids = await db.scalars(
        update(SessionRow)
        .where(~SessionRow.is_revoked, *conditions)
        .values(is_revoked=True)
        .returning(SessionRow.id)
    )
    for session_id in session_ids.all():
        await publish_event(db, SessionRevoked(session_id=session_id))
