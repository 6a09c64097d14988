"""Changes to a family's members. Every function expects `family` to be locked."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.families.models import FamilyRow, MembershipRow, RevocationRow
from dosekin.features.families.repository import list_member_ids
from dosekin.features.families.revisions import publish_member_change
from dosekin.features.families.schemas import Membership, Role
from dosekin.features.invites.models import InviteRow
from dosekin.features.sync.models import FamilyRecordRow


async def get_membership_row(db: AsyncSession, family: FamilyRow, user_id: UUID) -> MembershipRow:
    membership = await db.get(MembershipRow, (family.id, user_id))
    if membership is None:
        raise ApiError(ErrorCode.MEMBER_NOT_FOUND, "userId is not a member of the family.")
    return membership


async def require_member_capacity(db: AsyncSession, family: FamilyRow) -> None:
    if len(await list_member_ids(db, family.id)) >= limits.MEMBERS_PER_FAMILY:
        raise ApiError(
            ErrorCode.MEMBER_LIMIT_REACHED,
            f"A family has at most {limits.MEMBERS_PER_FAMILY} members.",
        )


def reject_owner(membership: MembershipRow) -> None:
    if membership.role == Role.OWNER:
        raise ApiError(
            ErrorCode.OWNER_MUST_HAND_OVER,
            "The owner must first transfer ownership or delete the family.",
        )


async def add_member(db: AsyncSession, family: FamilyRow, user_id: UUID, role: Role) -> Membership:
    await require_member_capacity(db, family)
    await db.execute(
        delete(RevocationRow).where(
            RevocationRow.family_id == family.id, RevocationRow.user_id == user_id
        )
    )
    joined_at = get_current_time()
    db.add(MembershipRow(family_id=family.id, user_id=user_id, role=role, joined_at=joined_at))
    await publish_member_change(db, family)
    record = await db.get_one(FamilyRecordRow, (family.id, family.id))
    return Membership(family=record, role=role, joined_at=joined_at)


async def change_role(db: AsyncSession, family: FamilyRow, user_id: UUID, role: Role) -> None:
    membership = await get_membership_row(db, family, user_id)
    reject_owner(membership)
    membership.role = role
    await publish_member_change(db, family)


async def revoke_membership(db: AsyncSession, family: FamilyRow, membership: MembershipRow) -> None:
    reject_owner(membership)
    # Published before the deletion, so that the removed member's devices are notified too.
    await publish_member_change(db, family)
    db.add(RevocationRow(family_id=family.id, user_id=membership.user_id, is_family_deleted=False))
    await db.delete(membership)


async def transfer_ownership(db: AsyncSession, family: FamilyRow, user_id: UUID) -> None:
    record = await db.get_one(FamilyRecordRow, (family.id, family.id))
    new_owner = await get_membership_row(db, family, user_id)
    previous_owner = await get_membership_row(db, family, record.owner_id)
    previous_owner.role = Role.EDITOR
    new_owner.role = Role.OWNER
    record.owner_id = user_id
    record.revision = family.allocate_revision()
    # The previous owner knows the pending codes and could rejoin with one after being removed.
    await db.execute(
        delete(InviteRow).where(InviteRow.family_id == family.id, InviteRow.used_by.is_(None))
    )
    await publish_member_change(db, family)
