"""Erases the content of records that were deleted longer ago than the retention period."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Table, delete, exists, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.database import Database
from dosekin.features.families.models import FamilyRow
from dosekin.features.families.revisions import lock_families, publish_family_change
from dosekin.features.sync.models import ErasedRecordRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordType
from dosekin.features.sync.writes import upsert_rows

PARENT_TABLES_BY_COLUMN = {
    "profile_id": RECORD_DEFINITIONS[RecordType.PROFILE].table,
    "dose_id": RECORD_DEFINITIONS[RecordType.DOSE].table,
}


async def erase_deleted_content(database: Database) -> None:
    """Each family is erased under its lock, so several workers can run this at the same time."""
    cutoff = get_current_time() - limits.DELETED_CONTENT_RETENTION
    tables = [definition.table for definition in RECORD_DEFINITIONS.values()]
    queries = [
        select(table.c.family_id).where(build_expiry_condition(table, cutoff)) for table in tables
    ]
    async with database.connect() as connection:
        family_ids = await connection.scalars(union(*queries))
    for family_id in family_ids.all():
        async with database.begin() as db:
            for family in await lock_families(db, FamilyRow.id == family_id):
                await erase_family_content(db, family, cutoff)


def build_expiry_condition(table: Table, cutoff: datetime) -> ColumnElement[bool]:
    """Match the rows deleted by `cutoff`, except merged-away doses whose survivor is stored.

    Devices find the survivor of a photo or a reaction through such a dose, however late they sync.
    """
    is_expired = table.c.deleted_at <= cutoff
    if "merged_into_id" not in table.c:
        return is_expired
    survivor = table.alias()
    return is_expired & ~exists().where(
        survivor.c.family_id == table.c.family_id,
        survivor.c.id == table.c.merged_into_id,
        # A survivor has the lower id. Without this check, a cycle would never be erased.
        survivor.c.id < table.c.id,
    )


def build_erasure_condition(table: Table, family_id: UUID, cutoff: datetime) -> ColumnElement[bool]:
    """Match the rows that expired themselves or whose parent expired."""
    parent_conditions = [
        table.c[column_name].in_(
            select(parent.c.id).where(
                parent.c.family_id == family_id, build_expiry_condition(parent, cutoff)
            )
        )
        for column_name, parent in PARENT_TABLES_BY_COLUMN.items()
        if column_name in table.c
    ]
    is_expired = build_expiry_condition(table, cutoff)
    return (table.c.family_id == family_id) & or_(is_expired, *parent_conditions)


async def erase_family_content(db: AsyncSession, family: FamilyRow, cutoff: datetime) -> None:
    tombstones = []
    # Children go first: a cascade from the parent would remove them without a tombstone.
    for record_type, definition in reversed(RECORD_DEFINITIONS.items()):
        table = definition.table
        rows = await db.execute(
            delete(table)
            .where(build_erasure_condition(table, family.id, cutoff))
            .returning(table.c.family_id, table.c.id, table.c.updated_at)
        )
        tombstones += [
            {**row._asdict(), "type": record_type, "revision": family.allocate_revision()}
            for row in rows
        ]
    if tombstones:
        await upsert_rows(db, ErasedRecordRow, tombstones)
        await publish_family_change(db, family)
    if any(tombstone["type"] is RecordType.DOSE for tombstone in tombstones):
        # The doses that were merged into an erased one have expired with it.
        await erase_family_content(db, family, cutoff)
