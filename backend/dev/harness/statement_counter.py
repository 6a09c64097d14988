from collections.abc import Callable

from sqlalchemy import Engine, event


def count_statements(action: Callable[[], object]) -> int:
    """Count the SQL statements that the servers of this process execute during `action`."""
    counts: list[int] = []

    def record_execution(parameters: list[object], executemany: bool, **_: object) -> None:
        counts.append(len(parameters) if executemany else 1)

    event.listen(Engine, "before_cursor_execute", record_execution, named=True)
    try:
        action()
    finally:
        event.remove(Engine, "before_cursor_execute", record_execution)
    return sum(counts)
