import secrets
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from dosekin.core.dependencies import get_resources
from dosekin.core.errors import ApiError, ErrorCode

maintainer_scheme = HTTPBearer(scheme_name="MaintainerToken", auto_error=False)


async def require_maintainer(request: Request) -> None:
    credentials = await maintainer_scheme(request)
    token = credentials.credentials if credentials else ""
    expected_token = (await get_resources(request)).settings.maintainer_token.get_secret_value()
    if not secrets.compare_digest(token.encode(), expected_token.encode()):
        raise ApiError(
            ErrorCode.MAINTAINER_TOKEN_INVALID, "The bearer token is not MAINTAINER_TOKEN."
        )


class MaintainerRoute(APIRoute):
    """Checks the token before FastAPI reads the body. A dependency would run only after that."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_maintainer_request(request: Request) -> Response:
            await require_maintainer(request)
            return await handle_request(request)

        return handle_maintainer_request


def create_maintainer_router(tag: str) -> APIRouter:
    """The dependency only declares the security scheme in the OpenAPI document."""
    return APIRouter(
        tags=[tag], route_class=MaintainerRoute, dependencies=[Depends(maintainer_scheme)]
    )
