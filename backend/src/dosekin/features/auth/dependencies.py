from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dosekin.core.dependencies import TransactionDep, get_resources
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.account.models import UserRow
from dosekin.features.auth.sessions import decode_session_id, get_session_user_id

session_scheme = HTTPBearer(scheme_name="SessionToken", bearerFormat="JWT", auto_error=False)


async def get_session_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_scheme)],
) -> UUID:
    resources = await get_resources(request)
    return decode_session_id(resources.settings, credentials.credentials if credentials else "")


# Verifies only the token. The route must also check the session row, as `get_family_access` does.
SessionIdDep = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(session_id: SessionIdDep, db: TransactionDep) -> UserRow:
    user_id = await get_session_user_id(db, session_id)
    # FOR KEY SHARE makes a concurrent account deletion wait for this request.
    user = await db.get(UserRow, user_id, with_for_update={"read": True, "key_share": True})
    if user is None:
        raise ApiError(ErrorCode.SESSION_REVOKED, "The account was deleted.")
    return user


CurrentUserDep = Annotated[UserRow, Depends(get_current_user)]
