"""Erases the content of records that were deleted longer ago than the retention period."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Table, delete, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.database import Database
from dosekin.features.families.models import FamilyRow
from dosekin.features.families.revisions import lock_families, publish_family_change
from dosekin.features.sync.models import DoseRow, ErasedRecordRow, ProfileRow
from dosekin.features.sync.record_types import RECORD_DEFINITIONS
from dosekin.features.sync.writes import upsert_rows

PARENT_MODELS_BY_COLUMN = {"profile_id": ProfileRow, "dose_id": DoseRow}


async def erase_deleted_content(database: Database) -> None:
    """Each family is erased under its lock, so several workers can run this at the same time."""
    cutoff = get_current_time() - limits.DELETED_CONTENT_RETENTION
    tables = [definition.table for definition in RECORD_DEFINITIONS.values()]
    async with database.connect() as connection:
        family_ids = await connection.scalars(
            union(
                *(select(table.c.family_id).where(table.c.deleted_at <= cutoff) for table in tables)
            )
        )
    for family_id in family_ids.all():
        async with database.begin() as db:
            for family in await lock_families(db, FamilyRow.id == family_id):
                await erase_family_content(db, family, cutoff)


def build_erasure_condition(table: Table, family_id: UUID, cutoff: datetime) -> ColumnElement[bool]:
    """Match the rows that expired themselves or whose parent expired."""
    parent_conditions = [
        table.c[column_name].in_(
            select(parent.id).where(parent.family_id == family_id, parent.deleted_at <= cutoff)
        )
        for column_name, parent in PARENT_MODELS_BY_COLUMN.items()
        if column_name in table.c
    ]
    return (table.c.family_id == family_id) & or_(table.c.deleted_at <= cutoff, *parent_conditions)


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
