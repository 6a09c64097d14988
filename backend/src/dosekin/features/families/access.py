"""Authorization: every family route and sync request passes through `get_family_access`."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.database import Executor
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.auth.models import SessionRow
from dosekin.features.auth.sessions import require_active_session
from dosekin.features.families.models import FamilyRow, MembershipRow, RevocationRow
from dosekin.features.families.revisions import lock_families
from dosekin.features.families.schemas import Role


@dataclass(frozen=True)
class FamilyAccess:
    family_id: UUID
    user_id: UUID
    role: Role
    sync_epoch: UUID
    head_revision: int
    members_revision: int


# This is the only statement of a sync with nothing new, so it is built once, from Core tables.
sessions, memberships, families = SessionRow.__table__, MembershipRow.__table__, FamilyRow.__table__
SELECT_ACCESS = (
    select(
        sessions.c.user_id,
        sessions.c.is_revoked,
        memberships.c.role,
        families.c.sync_epoch,
        families.c.head_revision,
        families.c.members_revision,
    )
    .select_from(sessions)
    .outerjoin(
        memberships,
        and_(
            memberships.c.user_id == sessions.c.user_id,
            memberships.c.family_id == bindparam("family_id"),
        ),
    )
    .outerjoin(families, families.c.id == memberships.c.family_id)
    .where(sessions.c.id == bindparam("session_id"))
)


async def get_family_access(db: Executor, session_id: UUID, family_id: UUID) -> FamilyAccess:
    result = await db.execute(SELECT_ACCESS, {"session_id": session_id, "family_id": family_id})
    row = require_active_session(result.first())
    if row.role is None:
        await reject_former_member(db, family_id, row.user_id)
        raise ApiError(ErrorCode.FAMILY_NOT_FOUND, "The user has no family with this id.")
    return FamilyAccess(
        family_id=family_id,
        user_id=row.user_id,
        role=Role(row.role),
        sync_epoch=row.sync_epoch,
        head_revision=row.head_revision,
        members_revision=row.members_revision,
    )


async def reject_former_member(db: Executor, family_id: UUID, user_id: UUID) -> None:
    """Raise one of the two errors on which a device erases a family, if a revocation exists."""
    is_family_deleted = await db.scalar(
        select(RevocationRow.is_family_deleted).where(
            RevocationRow.family_id == family_id, RevocationRow.user_id == user_id
        )
    )
    if is_family_deleted is None:
        return
    if is_family_deleted:
        raise ApiError(ErrorCode.FAMILY_DELETED, "The family was deleted.")
    raise ApiError(ErrorCode.MEMBERSHIP_REVOKED, "The user is no longer a member of the family.")


async def lock_family_as_member(
    db: AsyncSession, session_id: UUID, family_id: UUID
) -> tuple[FamilyRow, FamilyAccess]:
    """Lock first and authorize second, so that the role cannot change before the commit."""
    locked_families = await lock_families(db, FamilyRow.id == family_id)
    access = await get_family_access(db, session_id, family_id)
    if not locked_families:
        raise ApiError(ErrorCode.FAMILY_NOT_FOUND, "The family was created during the request.")
    return locked_families[0], access


async def lock_family_as_owner(db: AsyncSession, session_id: UUID, family_id: UUID) -> FamilyRow:
    family, access = await lock_family_as_member(db, session_id, family_id)
    if access.role is not Role.OWNER:
        raise ApiError(ErrorCode.ROLE_FORBIDDEN, f"The role must be owner, but is {access.role}.")
    return family
