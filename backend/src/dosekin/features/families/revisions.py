"""Locks a family for writing and announces its new revision."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.features.families.models import FamilyRow
from dosekin.features.families.repository import list_member_ids
from dosekin.features.live.events import FamilyChanged, publish_event
from dosekin.features.sync.cursor import format_cursor


async def lock_families(db: AsyncSession, condition: ColumnElement[bool]) -> Sequence[FamilyRow]:
    """Lock the matching families until the transaction ends, in id order to avoid deadlocks."""
    statement = select(FamilyRow).where(condition).order_by(FamilyRow.id).with_for_update()
    return (await db.scalars(statement)).all()


async def publish_family_change(db: AsyncSession, family: FamilyRow) -> None:
    """Notify the current members' devices when the transaction commits."""
    event = FamilyChanged(
        family_id=family.id,
        cursor=format_cursor(family.sync_epoch, family.head_revision),
        user_ids=await list_member_ids(db, family.id),
    )
    await publish_event(db, event)


async def publish_member_change(db: AsyncSession, family: FamilyRow) -> None:
    """Make each device's next sync include the member list."""
    family.members_revision = family.allocate_revision()
    await publish_family_change(db, family)
