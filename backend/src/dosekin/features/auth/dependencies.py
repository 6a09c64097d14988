from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.dependencies import TransactionDep, get_resources
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.account.models import UserRow
from dosekin.features.auth.sessions import decode_session_id, get_session_user_id


class SessionTokenScheme(SecurityBase):
    """The bearer scheme and the token check as one dependency, because every sync resolves it."""

    model = HTTPBearer(bearerFormat="JWT")
    scheme_name = "SessionToken"

    async def __call__(self, request: Request) -> UUID:
        scheme, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        resources = await get_resources(request)
        return decode_session_id(resources.settings, token if scheme.lower() == "bearer" else "")


# Verifies only the token. The route must also check the session row, as `get_family_access` does.
SessionIdDep = Annotated[UUID, Depends(SessionTokenScheme())]


async def lock_session_user(db: AsyncSession, session_id: UUID, *, is_exclusive: bool) -> UserRow:
    """The shared lock makes an account deletion, which takes the exclusive one, wait."""
    user_id = await get_session_user_id(db, session_id)
    lock_mode = True if is_exclusive else {"read": True, "key_share": True}
    user = await db.get(UserRow, user_id, with_for_update=lock_mode)
    if user is None:
        raise ApiError(ErrorCode.SESSION_REVOKED, "The account was deleted.")
    return user


async def get_current_user(session_id: SessionIdDep, db: TransactionDep) -> UserRow:
    return await lock_session_user(db, session_id, is_exclusive=False)


CurrentUserDep = Annotated[UserRow, Depends(get_current_user)]
