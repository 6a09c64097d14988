from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.database import Executor
from dosekin.features.account.models import UserRow
from dosekin.features.families.models import MembershipRow
from dosekin.features.families.schemas import Member, Membership
from dosekin.features.sync.models import FamilyRecordRow


async def list_memberships(
    db: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[Membership]:
    rows = await db.execute(
        select(FamilyRecordRow, MembershipRow.role, MembershipRow.joined_at)
        .join(MembershipRow, MembershipRow.family_id == FamilyRecordRow.family_id)
        .where(MembershipRow.user_id == user_id, *conditions)
        .order_by(MembershipRow.joined_at)
    )
    return [Membership(family=family, role=role, joined_at=joined) for family, role, joined in rows]


async def find_membership(db: AsyncSession, family_id: UUID, user_id: UUID) -> Membership | None:
    memberships = await list_memberships(db, user_id, MembershipRow.family_id == family_id)
    return memberships[0] if memberships else None


async def list_members(db: Executor, family_id: UUID) -> list[Member]:
    rows = await db.execute(
        select(MembershipRow.__table__, UserRow.display_name, UserRow.email)
        .join(UserRow, UserRow.id == MembershipRow.user_id)
        .where(MembershipRow.family_id == family_id)
        .order_by(MembershipRow.joined_at, MembershipRow.user_id)
    )
    return [Member.model_validate(row) for row in rows]


async def list_member_ids(db: AsyncSession, family_id: UUID) -> list[UUID]:
    return list(
        await db.scalars(select(MembershipRow.user_id).where(MembershipRow.family_id == family_id))
    )
