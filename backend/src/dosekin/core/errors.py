from collections.abc import Mapping
from enum import StrEnum, auto
from typing import Any

from starlette.exceptions import HTTPException

from dosekin.core.schemas import ApiModel


class ErrorCode(StrEnum):
    """Stable identifier of an error. The app translates it."""

    ALREADY_MEMBER = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_EXPIRED = auto()
    CODE_INVALID = auto()
    DATABASE_UNAVAILABLE = auto()
    EMAIL_REJECTED = auto()
    FAMILY_DELETED = auto()
    FAMILY_ID_CONFLICT = auto()
    FAMILY_NOT_FOUND = auto()
    INTERNAL_ERROR = auto()
    INVALID_REQUEST = auto()
    INVITE_EXPIRED = auto()
    INVITE_LIMIT_REACHED = auto()
    INVITE_NOT_FOUND = auto()
    INVITE_USED = auto()
    MAIL_UNAVAILABLE = auto()
    MAINTAINER_TOKEN_INVALID = auto()
    MEMBER_LIMIT_REACHED = auto()
    MEMBER_NOT_FOUND = auto()
    MEMBERSHIP_REVOKED = auto()
    METHOD_NOT_ALLOWED = auto()
    OWNER_MUST_HAND_OVER = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    ROLE_FORBIDDEN = auto()
    ROUTE_NOT_FOUND = auto()
    RULES_INVALID = auto()
    RULES_VERSION_NOT_NEWER = auto()
    SESSION_EXPIRED = auto()
    SESSION_REVOKED = auto()
    TOO_MANY_CHANGES = auto()


CODES_BY_STATUS = {
    401: [
        ErrorCode.CODE_ATTEMPTS_EXCEEDED,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.CODE_INVALID,
        ErrorCode.MAINTAINER_TOKEN_INVALID,
        ErrorCode.SESSION_EXPIRED,
        ErrorCode.SESSION_REVOKED,
    ],
    403: [ErrorCode.MEMBERSHIP_REVOKED, ErrorCode.ROLE_FORBIDDEN],
    404: [
        ErrorCode.FAMILY_NOT_FOUND,
        ErrorCode.INVITE_NOT_FOUND,
        ErrorCode.MEMBER_NOT_FOUND,
        ErrorCode.ROUTE_NOT_FOUND,
    ],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.ALREADY_MEMBER,
        ErrorCode.FAMILY_ID_CONFLICT,
        ErrorCode.INVITE_LIMIT_REACHED,
        ErrorCode.MEMBER_LIMIT_REACHED,
        ErrorCode.OWNER_MUST_HAND_OVER,
        ErrorCode.RULES_VERSION_NOT_NEWER,
    ],
    410: [ErrorCode.FAMILY_DELETED, ErrorCode.INVITE_EXPIRED, ErrorCode.INVITE_USED],
    413: [ErrorCode.REQUEST_TOO_LARGE, ErrorCode.TOO_MANY_CHANGES],
    422: [ErrorCode.EMAIL_REJECTED, ErrorCode.INVALID_REQUEST, ErrorCode.RULES_INVALID],
    429: [ErrorCode.RATE_LIMITED],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.DATABASE_UNAVAILABLE, ErrorCode.MAIL_UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}

COMMON_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.DATABASE_UNAVAILABLE,
)
SESSION_ERRORS = (ErrorCode.SESSION_EXPIRED, ErrorCode.SESSION_REVOKED)
MEMBER_ERRORS = (
    *SESSION_ERRORS,
    ErrorCode.FAMILY_NOT_FOUND,
    ErrorCode.MEMBERSHIP_REVOKED,
    ErrorCode.FAMILY_DELETED,
)
ROLE_ERRORS = (*MEMBER_ERRORS, ErrorCode.ROLE_FORBIDDEN)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(HTTPException):
    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(STATUS_BY_CODE[code], message, headers)
        self.code = code
        self.body = ErrorResponse(code=code, message=message)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the error codes that it can return."""
    all_codes = (*codes, *COMMON_ERRORS)
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in all_codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in all_codes})
    }
