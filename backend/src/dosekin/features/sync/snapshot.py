"""Loads what a batch of changes depends on, with a fixed number of prebuilt statements."""

import operator
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import reduce
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, Table, Uuid, any_, bindparam, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.json_parameters import bind_json, encode_json
from dosekin.features.sync.changes import ParsedChange
from dosekin.features.sync.models import ChangeReceiptRow, ErasedRecordRow, ProfileRow
from dosekin.features.sync.record_schemas import SyncedRecord, get_profile_id
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey, RecordType


@dataclass
class StoredRecord:
    record: SyncedRecord
    change_id: UUID
    deleted_at: datetime | None


@dataclass
class Snapshot:
    """The part of a locked family that a batch of changes refers to."""

    records: dict[RecordKey, StoredRecord]
    erased_timestamps: dict[RecordKey, datetime]
    receipt_change_ids: set[UUID]
    # Live records by owner: profiles count for the family, other records for their profile.
    live_counts: Counter[RecordKey]


FAMILY_ID = bindparam("family_id", type_=Uuid)
SELECT_IDS = select(cast(func.json_array_elements_text(bind_json("ids")), Uuid).label("id"))
ANY_ID = any_(func.array(SELECT_IDS.scalar_subquery()))


def build_lookup(table: Table) -> Executable:
    """Select rows by id. LATERAL with LIMIT forces one primary key lookup per id."""
    ids = SELECT_IDS.subquery()
    row = select(table).where(table.c.family_id == FAMILY_ID, table.c.id == ids.c.id).limit(1)
    lateral_row = row.lateral()
    return select(lateral_row).select_from(ids.join(lateral_row, true()))


def build_record_count() -> Executable:
    """Count each profile's live records. A subquery per id avoids a scan of the whole family."""
    ids = SELECT_IDS.subquery()
    tables = (definition.table for definition in RECORD_DEFINITIONS.values())
    counts = (
        select(func.count())
        .where(table.c.family_id == FAMILY_ID, table.c.profile_id == ids.c.id, ~table.c.deleted)
        .scalar_subquery()
        for table in tables
        if "profile_id" in table.c
    )
    return select(ids.c.id, reduce(operator.add, counts))


SELECT_RECORDS_BY_TYPE = {
    record_type: build_lookup(definition.table)
    for record_type, definition in RECORD_DEFINITIONS.items()
}
SELECT_TOMBSTONES = select(
    ErasedRecordRow.type, ErasedRecordRow.id, ErasedRecordRow.updated_at
).where(ErasedRecordRow.family_id == FAMILY_ID, ErasedRecordRow.id == ANY_ID)
SELECT_RECEIPTS = select(ChangeReceiptRow.change_id).where(
    ChangeReceiptRow.family_id == FAMILY_ID, ChangeReceiptRow.change_id == ANY_ID
)
COUNT_PROFILES = select(func.count()).where(ProfileRow.family_id == FAMILY_ID, ~ProfileRow.deleted)
COUNT_RECORDS = build_record_count()


async def select_by_ids(
    db: AsyncSession, statement: Executable, family_id: UUID, ids: Collection[UUID]
) -> Sequence[Row[*tuple[Any, ...]]]:
    if not ids:
        return []
    return (await db.execute(statement, {"family_id": family_id, "ids": encode_json(ids)})).all()


async def load_snapshot(
    db: AsyncSession, family_id: UUID, changes: Sequence[ParsedChange]
) -> Snapshot:
    keys = {key for change in changes for key in (change.key, *change.parent_keys)}
    records = await load_records(db, family_id, keys)
    erased_timestamps = await load_erased_timestamps(db, family_id, keys.difference(records))
    # A change to a record that was never stored cannot be a retry.
    known_keys = records.keys() | erased_timestamps.keys()
    possible_retry_ids = [parsed.change.change_id for parsed in changes if parsed.key in known_keys]
    receipts = await select_by_ids(db, SELECT_RECEIPTS, family_id, possible_retry_ids)
    profile_ids = {key.id for key in records if key.type is RecordType.PROFILE} | {
        profile_id for stored in records.values() if (profile_id := get_profile_id(stored.record))
    }
    return Snapshot(
        records=records,
        erased_timestamps=erased_timestamps,
        receipt_change_ids={receipt.change_id for receipt in receipts},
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
        schema = RECORD_DEFINITIONS[record_type].schema
        for row in await select_by_ids(db, SELECT_RECORDS_BY_TYPE[record_type], family_id, ids):
            record = schema.model_validate(row._asdict())
            stored = StoredRecord(record, row.change_id, row.deleted_at)
            records[RecordKey(record_type, row.id)] = stored
    return records


async def load_erased_timestamps(
    db: AsyncSession, family_id: UUID, keys: Iterable[RecordKey]
) -> dict[RecordKey, datetime]:
    rows = await select_by_ids(db, SELECT_TOMBSTONES, family_id, [key.id for key in keys])
    return {RecordKey(RecordType(row.type), row.id): row.updated_at for row in rows}


async def count_live_records(
    db: AsyncSession, family_id: UUID, profile_ids: Collection[UUID]
) -> Counter[RecordKey]:
    profile_count = await db.scalar(COUNT_PROFILES, {"family_id": family_id})
    counts = Counter({RecordKey(RecordType.FAMILY, family_id): profile_count or 0})
    for profile_id, record_count in await select_by_ids(db, COUNT_RECORDS, family_id, profile_ids):
        counts[RecordKey(RecordType.PROFILE, profile_id)] = record_count
    return counts
