"""Bulk writes: one statement and one JSON parameter per table, however many rows there are."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Table, Text, bindparam, cast, column, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.database import Base
from dosekin.features.sync.models import ChangeReceiptRow, ErasedRecordRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey
from dosekin.features.sync.snapshot import StoredRecord

RECEIPT_LIFETIME = timedelta(days=30)


@cache
def build_upsert(table: Table) -> Insert:
    source = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(target.name, target.type) for target in table.c))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.c.keys(), select(source))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            target.name: statement.excluded[target.name]
            for target in table.c
            if not target.primary_key
        },
    )


async def upsert_rows(db: AsyncSession, model: type[Base], rows: list[dict[str, Any]]) -> None:
    if rows:
        table = Base.metadata.tables[model.__tablename__]
        await db.execute(build_upsert(table), {"rows": to_json(rows).decode()})


async def save_records(
    db: AsyncSession, family_id: UUID, records: Mapping[RecordKey, StoredRecord]
) -> None:
    rows_by_type = defaultdict(list)
    for key, stored in records.items():
        rows_by_type[key.type].append(
            {
                **vars(stored.record),
                "family_id": family_id,
                "change_id": stored.change_id,
                "revision": stored.revision,
                "deleted_at": stored.deleted_at,
            }
        )
    for record_type, definition in RECORD_DEFINITIONS.items():
        await upsert_rows(db, definition.model, rows_by_type[record_type])


async def save_receipts(db: AsyncSession, family_id: UUID, change_ids: Sequence[UUID]) -> None:
    expires_at = get_current_time() + RECEIPT_LIFETIME
    rows = [
        {"family_id": family_id, "change_id": change_id, "expires_at": expires_at}
        for change_id in change_ids
    ]
    await upsert_rows(db, ChangeReceiptRow, rows)


async def delete_tombstones(db: AsyncSession, family_id: UUID, keys: set[RecordKey]) -> None:
    if keys:
        await db.execute(
            delete(ErasedRecordRow).where(
                ErasedRecordRow.family_id == family_id,
                tuple_(ErasedRecordRow.type, ErasedRecordRow.id).in_(keys),
            )
        )
