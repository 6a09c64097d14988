import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.core.settings import Settings
from dosekin.features.families.members import add_member, require_member_capacity
from dosekin.features.families.models import FamilyRow, MembershipRow
from dosekin.features.families.repository import find_membership
from dosekin.features.families.revisions import lock_families
from dosekin.features.families.schemas import AssignableRole, Membership, Role
from dosekin.features.invites.codes import derive_code, hash_code
from dosekin.features.invites.models import InviteRow
from dosekin.features.invites.schemas import Invite

INVITE_LIFETIME = timedelta(hours=48)


def build_invite(settings: Settings, row: InviteRow) -> Invite:
    return Invite(
        id=row.id,
        code=derive_code(settings, row.code_seed),
        family_id=row.family_id,
        role=row.role,
        expires_at=row.expires_at,
    )


async def list_pending_invites(db: AsyncSession, family_id: UUID) -> Sequence[InviteRow]:
    rows = await db.scalars(
        select(InviteRow)
        .where(
            InviteRow.family_id == family_id,
            InviteRow.used_by.is_(None),
            InviteRow.expires_at > get_current_time(),
        )
        .order_by(InviteRow.expires_at)
    )
    return rows.all()


async def create_invite(
    db: AsyncSession, settings: Settings, family: FamilyRow, role: AssignableRole
) -> Invite:
    await require_member_capacity(db, family)
    if len(await list_pending_invites(db, family.id)) >= limits.PENDING_INVITES_PER_FAMILY:
        raise ApiError(
            ErrorCode.INVITE_LIMIT_REACHED,
            f"A family has at most {limits.PENDING_INVITES_PER_FAMILY} pending invites.",
        )
    seed = secrets.token_hex()
    row = InviteRow(
        id=uuid4(),
        family_id=family.id,
        role=role,
        code_seed=seed,
        code_hash=hash_code(settings, derive_code(settings, seed)),
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    db.add(row)
    return build_invite(settings, row)


async def get_invite_family_id(db: AsyncSession, user_id: UUID, invite_id: UUID) -> UUID:
    """Return the family of an invite that belongs to one of the user's families."""
    family_id = await db.scalar(
        select(InviteRow.family_id)
        .join(MembershipRow, MembershipRow.family_id == InviteRow.family_id)
        .where(InviteRow.id == invite_id, MembershipRow.user_id == user_id)
    )
    if family_id is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "The user's families have no such inviteId.")
    return family_id


async def cancel_invite(db: AsyncSession, invite_id: UUID) -> None:
    deleted_id = await db.scalar(
        delete(InviteRow)
        .where(InviteRow.id == invite_id, InviteRow.used_by.is_(None))
        .returning(InviteRow.id)
    )
    if deleted_id is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "The invite is no longer pending.")


async def lock_invite(db: AsyncSession, code_hash: bytes) -> tuple[FamilyRow, InviteRow]:
    """Read the invite after locking its family, so that parallel joins consume it once."""
    has_code = InviteRow.code_hash == code_hash
    families = await lock_families(
        db, FamilyRow.id.in_(select(InviteRow.family_id).where(has_code))
    )
    invite = await db.scalar(select(InviteRow).where(has_code))
    if not families or invite is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "No invite has this code.")
    return families[0], invite


async def join_family(db: AsyncSession, settings: Settings, user_id: UUID, code: str) -> Membership:
    family, invite = await lock_invite(db, hash_code(settings, code))
    membership = await find_membership(db, family.id, user_id)
    if membership and invite.used_by == user_id:
        return membership
    if invite.used_by:
        raise ApiError(ErrorCode.INVITE_USED, "The invite was already used.")
    if invite.expires_at <= get_current_time():
        raise ApiError(ErrorCode.INVITE_EXPIRED, "The invite has expired.")
    if membership:
        raise ApiError(ErrorCode.ALREADY_MEMBER, "The user is already a member of the family.")
    invite.used_by = user_id
    return await add_member(db, family, user_id, Role(invite.role))
