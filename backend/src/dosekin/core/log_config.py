import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote user data."""

    def formatException(self, ei: Any) -> str:  # noqa: N802
        error_type, _error, error_traceback = ei
        return "".join([*traceback.format_tb(error_traceback), error_type.__qualname__])


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO level, uvicorn logs the client address of each WebSocket.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"dosekin": {"level": "INFO"}},
}
