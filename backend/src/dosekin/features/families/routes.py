from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from dosekin.core.dependencies import TransactionDep
from dosekin.core.errors import (
    MEMBER_ERRORS,
    ROLE_ERRORS,
    SESSION_ERRORS,
    ErrorCode,
    describe_errors,
)
from dosekin.features.auth.dependencies import CurrentUserDep, SessionIdDep
from dosekin.features.families import members, repository, service
from dosekin.features.families.access import (
    get_family_access,
    lock_family_as_member,
    lock_family_as_owner,
)
from dosekin.features.families.models import FamilyRow
from dosekin.features.families.schemas import (
    FamilyCreate,
    Member,
    Membership,
    OwnerUpdate,
    Role,
    RoleUpdate,
)

router = APIRouter(prefix="/families", tags=["families"])

FamilyIdPath = Annotated[UUID, Path(alias="familyId")]
UserIdPath = Annotated[UUID, Path(alias="userId")]
MEMBER_CHANGE_ERRORS = (*ROLE_ERRORS, ErrorCode.MEMBER_NOT_FOUND, ErrorCode.OWNER_MUST_HAND_OVER)


async def lock_owned_family(
    family_id: FamilyIdPath, session_id: SessionIdDep, db: TransactionDep
) -> FamilyRow:
    return await lock_family_as_owner(db, session_id, family_id)


OwnedFamilyDep = Annotated[FamilyRow, Depends(lock_owned_family)]


@router.post(
    "",
    responses=describe_errors(
        *SESSION_ERRORS,
        ErrorCode.FAMILY_ID_CONFLICT,
        ErrorCode.MEMBERSHIP_REVOKED,
        ErrorCode.FAMILY_DELETED,
    ),
)
async def create_family(body: FamilyCreate, user: CurrentUserDep, db: TransactionDep) -> Membership:
    """Create a family with the caller as owner. A repeat returns the stored family unchanged."""
    return await service.create_family(db, user.id, body)


@router.delete("/{familyId}", status_code=204, responses=describe_errors(*ROLE_ERRORS))
async def delete_family(family: OwnedFamilyDep, db: TransactionDep) -> None:
    """Erase the family and all of its records at once."""
    await service.delete_family(db, family)


@router.get("/{familyId}/members", responses=describe_errors(*MEMBER_ERRORS))
async def list_members(
    family_id: FamilyIdPath, session_id: SessionIdDep, db: TransactionDep
) -> list[Member]:
    await get_family_access(db, session_id, family_id)
    return await repository.list_members(db, family_id)


@router.patch("/{familyId}/members/{userId}", responses=describe_errors(*MEMBER_CHANGE_ERRORS))
async def update_member_role(
    user_id: UserIdPath, body: RoleUpdate, family: OwnedFamilyDep, db: TransactionDep
) -> list[Member]:
    await members.change_role(db, family, user_id, Role(body.role))
    return await repository.list_members(db, family.id)


@router.delete(
    "/{familyId}/members/{userId}",
    status_code=204,
    responses=describe_errors(*MEMBER_CHANGE_ERRORS),
)
async def remove_member(user_id: UserIdPath, family: OwnedFamilyDep, db: TransactionDep) -> None:
    membership = await members.get_membership_row(db, family, user_id)
    await members.revoke_membership(db, family, membership)


@router.post(
    "/{familyId}/leave",
    status_code=204,
    responses=describe_errors(*MEMBER_ERRORS, ErrorCode.OWNER_MUST_HAND_OVER),
)
async def leave_family(
    family_id: FamilyIdPath, session_id: SessionIdDep, db: TransactionDep
) -> None:
    family, access = await lock_family_as_member(db, session_id, family_id)
    membership = await members.get_membership_row(db, family, access.user_id)
    await members.revoke_membership(db, family, membership)


@router.put(
    "/{familyId}/owner", responses=describe_errors(*ROLE_ERRORS, ErrorCode.MEMBER_NOT_FOUND)
)
async def transfer_ownership(
    body: OwnerUpdate, family: OwnedFamilyDep, db: TransactionDep
) -> list[Member]:
    """Make a member the owner. The caller becomes an editor and pending invites are cancelled."""
    await members.transfer_ownership(db, family, body.user_id)
    return await repository.list_members(db, family.id)
