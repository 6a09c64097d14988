"""Reads the records that changed after a cursor.

No transaction is needed. Revisions commit in order under the family's lock, and a page never goes
past the head revision that was read first. A record that changes in the meantime gets a greater
revision and is part of a later page.
"""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, and_, bindparam, literal, select, text, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from dosekin.core import limits
from dosekin.features.sync.models import HAS_REVISION, ErasedRecordRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS
from dosekin.features.sync.schemas import ErasedRecord

ERASED_SOURCE = "erased"
TABLES_BY_SOURCE: dict[str, FromClause] = {
    **{record_type.value: item.table for record_type, item in RECORD_DEFINITIONS.items()},
    ERASED_SOURCE: ErasedRecordRow.__table__,
}


def build_range_condition(table: FromClause) -> ColumnElement[bool]:
    return and_(
        table.c.family_id == bindparam("family_id"),
        table.c.revision > bindparam("after_revision"),
        table.c.revision <= bindparam("last_revision"),
        text(HAS_REVISION),
    )


SELECT_PAGE_INDEX = (
    union_all(
        *(
            select(literal(source).label("source"), table.c.revision).where(
                build_range_condition(table)
            )
            for source, table in TABLES_BY_SOURCE.items()
        )
    )
    .order_by("revision")
    .limit(limits.RECORDS_PER_SYNC_PAGE + 1)
)
SELECT_ROWS_BY_SOURCE = {
    source: select(table).where(build_range_condition(table))
    for source, table in TABLES_BY_SOURCE.items()
}


@dataclass
class Page:
    last_revision: int
    # `RecordEnvelope`s, which the response model validates.
    records: list[dict[str, Any]] = field(default_factory=list)
    erased: list[ErasedRecord] = field(default_factory=list)


async def read_page(
    connection: AsyncConnection, family_id: UUID, after_revision: int, head_revision: int
) -> Page:
    page = Page(last_revision=head_revision)
    if after_revision == head_revision:
        return page
    parameters = {
        "family_id": family_id,
        "after_revision": after_revision,
        "last_revision": head_revision,
    }
    index = (await connection.execute(SELECT_PAGE_INDEX, parameters)).all()
    if len(index) > limits.RECORDS_PER_SYNC_PAGE:
        index = index[: limits.RECORDS_PER_SYNC_PAGE]
        page.last_revision = parameters["last_revision"] = index[-1].revision
    for source in {entry.source for entry in index}:
        rows = await connection.execute(SELECT_ROWS_BY_SOURCE[source], parameters)
        if source == ERASED_SOURCE:
            page.erased = [ErasedRecord.model_validate(row) for row in rows]
        else:
            page.records += [{"type": source, "record": row._asdict()} for row in rows]
    page.records.sort(key=lambda envelope: envelope["record"]["revision"])
    return page
