from datetime import UTC, datetime, timedelta

MICROSECOND = timedelta(microseconds=1)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Return `instant` in UTC at the precision of a JavaScript `Date`."""
    return instant.astimezone(UTC) - MICROSECOND * (instant.microsecond % 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_timestamp(instant: datetime) -> str:
    """Format a UTC `instant` as `Date.prototype.toISOString` does."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")
