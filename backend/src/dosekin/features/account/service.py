from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.hashing import compute_keyed_hash
from dosekin.core.settings import Settings
from dosekin.features.account.models import UserRow
from dosekin.features.account.schemas import UserUpdate
from dosekin.features.auth.models import SessionRow
from dosekin.features.auth.sessions import revoke_sessions
from dosekin.features.families.members import revoke_membership
from dosekin.features.families.models import FamilyRow, MembershipRow
from dosekin.features.families.revisions import (
    lock_families,
    publish_family_change,
    publish_member_change,
)
from dosekin.features.sync.models import DoseRow


def derive_user_id(settings: Settings, email: str) -> UUID:
    """Derive the id from the address, so that it survives a restore that lacks the account.

    The app keys its local data by user id; a new id would orphan the only copy of that data.
    """
    return UUID(bytes=compute_keyed_hash(settings, "user_id", email)[:16], version=4)


async def get_or_create_user(
    db: AsyncSession, settings: Settings, email: str, language: str
) -> UserRow:
    await db.execute(
        insert(UserRow)
        .values(
            id=derive_user_id(settings, email),
            email=email,
            display_name=email.partition("@")[0][: limits.NAME_LENGTH],
            language=language,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
    )
    return (await db.scalars(select(UserRow).where(UserRow.email == email))).one()


async def update_user(db: AsyncSession, user: UserRow, update: UserUpdate) -> None:
    if update.display_name not in (None, user.display_name):
        family_ids = select(MembershipRow.family_id).where(MembershipRow.user_id == user.id)
        for family in await lock_families(db, FamilyRow.id.in_(family_ids)):
            await publish_member_change(db, family)
    user.display_name = update.display_name or user.display_name
    user.language = update.language or user.language


async def delete_user(db: AsyncSession, user: UserRow) -> None:
    """Delete `user`, whose row must be locked exclusively."""
    family_ids = union(
        select(MembershipRow.family_id).where(MembershipRow.user_id == user.id),
        select(DoseRow.family_id).where(DoseRow.created_by == user.id),
    )
    for family in await lock_families(db, FamilyRow.id.in_(family_ids)):
        if membership := await db.get(MembershipRow, (family.id, user.id)):
            await revoke_membership(db, family, membership)
        await clear_dose_author(db, family, user.id)
    await revoke_sessions(db, SessionRow.user_id == user.id)
    await db.delete(user)


async def clear_dose_author(db: AsyncSession, family: FamilyRow, user_id: UUID) -> None:
    doses = await db.scalars(
        select(DoseRow).where(DoseRow.family_id == family.id, DoseRow.created_by == user_id)
    )
    for dose in doses.all():
        dose.created_by = None
        dose.revision = family.allocate_revision()
    await publish_family_change(db, family)
