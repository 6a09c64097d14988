"""Loads what a batch of changes depends on, with a fixed number of statements."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    SQLColumnExpression,
    Table,
    Uuid,
    any_,
    bindparam,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.features.sync.changes import ParsedChange
from dosekin.features.sync.models import ChangeReceiptRow, ErasedRecordRow, ProfileRow
from dosekin.features.sync.record_schemas import SyncedRecord
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey, RecordType

PROFILE_RECORD_TABLES = [
    definition.table
    for definition in RECORD_DEFINITIONS.values()
    if "profile_id" in definition.table.c
]


@dataclass(frozen=True)
class StoredRecord:
    record: SyncedRecord
    change_id: UUID
    revision: int
    deleted_at: datetime | None


@dataclass
class Snapshot:
    """The part of a locked family that a batch of changes refers to."""

    records: dict[RecordKey, StoredRecord]
    erased_timestamps: dict[RecordKey, datetime]
    applied_change_ids: set[UUID]
    # Live records by owner: profiles count for the family, other records for their profile.
    live_counts: Counter[RecordKey]


def match_any(column: SQLColumnExpression[Any], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """`column = ANY(ids)`. Unlike IN, it binds one parameter for any number of ids."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


@cache
def build_lookup(table: Table) -> Executable:
    """Select rows by id. LATERAL with LIMIT forces one primary key lookup per id."""
    ids = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
    row = (
        select(table)
        .where(table.c.family_id == bindparam("family_id"), table.c.id == ids.c.id)
        .limit(1)
        .lateral()
    )
    return select(row).select_from(ids.join(row, true()))


async def load_snapshot(
    db: AsyncSession, family_id: UUID, changes: Sequence[ParsedChange]
) -> Snapshot:
    keys = {key for change in changes for key in (change.key, *change.parent_keys)}
    records = await load_records(db, family_id, keys)
    profile_ids = {key.id for key in records if key.type is RecordType.PROFILE} | {
        profile_id
        for stored in records.values()
        if (profile_id := getattr(stored.record, "profile_id", None))
    }
    applied_change_ids = await db.scalars(
        select(ChangeReceiptRow.change_id).where(
            ChangeReceiptRow.family_id == family_id,
            match_any(ChangeReceiptRow.change_id, (parsed.change.change_id for parsed in changes)),
        )
    )
    return Snapshot(
        records=records,
        erased_timestamps=await load_erased_timestamps(db, family_id, keys - records.keys()),
        applied_change_ids=set(applied_change_ids),
        live_counts=await count_live_records(db, family_id, profile_ids),
    )


async def load_records(
    db: AsyncSession, family_id: UUID, keys: Iterable[RecordKey]
) -> dict[RecordKey, StoredRecord]:
    ids_by_type = defaultdict(list)
    for key in keys:
        ids_by_type[key.type].append(key.id)
    records = {}
    for record_type, ids in ids_by_type.items():
        definition = RECORD_DEFINITIONS[record_type]
        rows = await db.execute(
            build_lookup(definition.table), {"family_id": family_id, "ids": ids}
        )
        for row in rows:
            record = definition.schema.model_validate(row._asdict())
            stored = StoredRecord(record, row.change_id, row.revision, row.deleted_at)
            records[RecordKey(record_type, row.id)] = stored
    return records


async def load_erased_timestamps(
    db: AsyncSession, family_id: UUID, keys: Iterable[RecordKey]
) -> dict[RecordKey, datetime]:
    rows = await db.scalars(
        select(ErasedRecordRow).where(
            ErasedRecordRow.family_id == family_id,
            match_any(ErasedRecordRow.id, (key.id for key in keys)),
        )
    )
    return {RecordKey(RecordType(row.type), row.id): row.updated_at for row in rows}


async def count_live_records(
    db: AsyncSession, family_id: UUID, profile_ids: Collection[UUID]
) -> Counter[RecordKey]:
    profile_count = await db.scalar(
        select(func.count()).where(ProfileRow.family_id == family_id, ~ProfileRow.deleted)
    )
    counts = Counter({RecordKey(RecordType.FAMILY, family_id): profile_count or 0})
    if not profile_ids:
        return counts
    live_records = union_all(
        *(
            select(table.c.profile_id).where(table.c.family_id == family_id, ~table.c.deleted)
            for table in PROFILE_RECORD_TABLES
        )
    ).subquery()
    rows = await db.execute(
        select(live_records.c.profile_id, func.count())
        .where(match_any(live_records.c.profile_id, profile_ids))
        .group_by(live_records.c.profile_id)
    )
    for profile_id, record_count in rows:
        counts[RecordKey(RecordType.PROFILE, profile_id)] = record_count
    return counts
