"""Converts every exception into an `ErrorResponse`."""

import logging
from collections.abc import Mapping, Sequence
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from dosekin.core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
ROUTING_ERROR_CODES = {404: ErrorCode.ROUTE_NOT_FOUND, 405: ErrorCode.METHOD_NOT_ALLOWED}


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid field and the reason, without echoing its value."""
    location = ".".join(str(part) for part in errors[0]["loc"])
    return f"{location or 'document'}: {errors[0]['msg']}"


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return ApiError(ErrorCode.INVALID_REQUEST, describe_validation_errors(error.errors()))
    if isinstance(error, HTTPException):
        code = ROUTING_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(code, error.detail, error.headers)
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.warning("Database request failed: %s", type(error.__cause__ or error).__name__)
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")
    # Uvicorn closes the connection after an unexpected exception, so the client must not reuse it.
    headers = {"Connection": "close"}
    return ApiError(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.", headers)


async def handle_error(_request: Request, error: Exception) -> Response:
    api_error = convert_to_api_error(error)
    return Response(
        api_error.body.model_dump_json(),
        status_code=api_error.status_code,
        headers=api_error.headers,
        media_type="application/json",
    )


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (HTTPException, RequestValidationError, *DATABASE_OUTAGE_ERRORS, Exception):
        app.add_exception_handler(error_type, handle_error)
