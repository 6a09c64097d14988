import secrets
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dosekin.core.dependencies import ResourcesDep
from dosekin.core.errors import ApiError, ErrorCode

maintainer_scheme = HTTPBearer(scheme_name="MaintainerToken", auto_error=False)


async def require_maintainer(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(maintainer_scheme)],
    resources: ResourcesDep,
) -> None:
    token = credentials.credentials if credentials else ""
    expected_token = resources.settings.maintainer_token.get_secret_value()
    if not secrets.compare_digest(token.encode(), expected_token.encode()):
        raise ApiError(
            ErrorCode.MAINTAINER_TOKEN_INVALID, "The bearer token is not MAINTAINER_TOKEN."
        )
