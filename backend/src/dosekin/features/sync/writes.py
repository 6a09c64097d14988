"""Bulk writes: one statement and one JSON parameter per table, however many rows there are."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Table, column, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.database import Base
from dosekin.core.json_parameters import bind_json, encode_json
from dosekin.features.families.models import FamilyRow
from dosekin.features.sync.models import ChangeReceiptRow, ErasedRecordRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey
from dosekin.features.sync.snapshot import StoredRecord

RECEIPT_LIFETIME = timedelta(days=30)


@cache
def build_upsert(table: Table) -> Insert:
    source = (
        func.json_to_recordset(bind_json("rows"))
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
        await db.execute(build_upsert(table), {"rows": encode_json(rows)})


async def save_records(
    db: AsyncSession, family: FamilyRow, records: Mapping[RecordKey, StoredRecord]
) -> None:
    """Write `records` to the locked `family`, with revisions in the order given."""
    family_id, revisions = family.id, family.allocate_revisions(len(records))
    rows_by_type = defaultdict(list)
    for revision, (key, stored) in zip(revisions, records.items(), strict=True):
        rows_by_type[key.type].append(
            {
                **vars(stored.record),
                "family_id": family_id,
                "change_id": stored.change_id,
                "revision": revision,
                "deleted_at": stored.deleted_at,
            }
        )
    for record_type, definition in RECORD_DEFINITIONS.items():
        await upsert_rows(db, definition.model, rows_by_type[record_type])


async def save_receipts(db: AsyncSession, family_id: UUID, change_ids: Collection[UUID]) -> None:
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
