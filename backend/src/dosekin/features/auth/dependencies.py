from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param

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


async def get_current_user(session_id: SessionIdDep, db: TransactionDep) -> UserRow:
    user_id = await get_session_user_id(db, session_id)
    # FOR KEY SHARE makes a concurrent account deletion wait for this request.
    user = await db.get(UserRow, user_id, with_for_update={"read": True, "key_share": True})
    if user is None:
        raise ApiError(ErrorCode.SESSION_REVOKED, "The account was deleted.")
    return user


CurrentUserDep = Annotated[UserRow, Depends(get_current_user)]
