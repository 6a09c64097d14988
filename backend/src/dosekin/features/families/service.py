from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core.clock import get_current_time
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.families.access import reject_former_member
from dosekin.features.families.members import add_member
from dosekin.features.families.models import FamilyRow, RevocationRow
from dosekin.features.families.repository import find_membership, list_member_ids
from dosekin.features.families.revisions import publish_member_change
from dosekin.features.families.schemas import FamilyCreate, Membership, Role
from dosekin.features.sync.models import FamilyRecordRow


async def create_family(db: AsyncSession, user_id: UUID, body: FamilyCreate) -> Membership:
    await reject_former_member(db, body.id, user_id)
    family = await db.scalar(
        insert(FamilyRow).values(id=body.id).on_conflict_do_nothing().returning(FamilyRow)
    )
    if family is None:
        return await get_existing_membership(db, body.id, user_id)
    now = get_current_time()
    db.add(
        FamilyRecordRow(
            family_id=family.id,
            id=family.id,
            revision=family.allocate_revision(),
            change_id=uuid4(),
            updated_at=now,
            deleted=False,
            name=body.name,
            country=body.country,
            owner_id=user_id,
            created_at=now,
        )
    )
    return await add_member(db, family, user_id, Role.OWNER)


async def get_existing_membership(db: AsyncSession, family_id: UUID, user_id: UUID) -> Membership:
    membership = await find_membership(db, family_id, user_id)
    if membership is None:
        raise ApiError(ErrorCode.FAMILY_ID_CONFLICT, "Another family has this id.")
    return membership


async def delete_family(db: AsyncSession, family: FamilyRow) -> None:
    """Erase the locked `family`; the foreign keys cascade to all of its content."""
    await publish_member_change(db, family)
    db.add_all(
        RevocationRow(family_id=family.id, user_id=user_id, is_family_deleted=True)
        for user_id in await list_member_ids(db, family.id)
    )
    await db.delete(family)
