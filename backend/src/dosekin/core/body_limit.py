from collections.abc import Mapping

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dosekin.core.errors import ApiError, ErrorCode


class BodyLimitMiddleware:
    """Stops reading a request body once it exceeds the limit of its path.

    FastAPI's `max_body_size` answers in plain text, but the app needs the error code.
    """

    def __init__(self, app: ASGIApp, default_limit: int, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.default_limit = default_limit
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        limit = self.limits_by_path.get(scope.get("path", ""), self.default_limit)
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > limit:
                raise ApiError(
                    ErrorCode.REQUEST_TOO_LARGE, f"The request body exceeds {limit} bytes."
                )
            return message

        await self.app(scope, receive_within_limit, send)
