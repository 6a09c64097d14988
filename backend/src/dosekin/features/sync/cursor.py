"""A cursor is `<epoch>:<revision>`: the last revision of a family that a device has pulled."""

from uuid import UUID

CURSOR_PATTERN = r"^[0-9a-f-]{36}:[0-9]{1,18}$"


def format_cursor(epoch: UUID, revision: int) -> str:
    return f"{epoch}:{revision}"


def read_cursor_revision(cursor: str | None, epoch: UUID, head_revision: int) -> int | None:
    """Return the cursor's revision, or None if it was issued before a database restore."""
    if cursor is None:
        return 0
    cursor_epoch, revision = cursor.split(":")
    if cursor_epoch != str(epoch) or int(revision) > head_revision:
        return None
    return int(revision)
