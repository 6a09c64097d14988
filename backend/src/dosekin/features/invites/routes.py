from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from dosekin.core.dependencies import ResourcesDep, TransactionDep
from dosekin.core.errors import ROLE_ERRORS, SESSION_ERRORS, ErrorCode, describe_errors
from dosekin.core.rate_limits import ClientAddressDep, RateLimit, enforce_rate_limit
from dosekin.features.auth.dependencies import CurrentUserDep, SessionIdDep
from dosekin.features.families.access import lock_family_as_owner
from dosekin.features.families.schemas import Membership
from dosekin.features.invites import service
from dosekin.features.invites.schemas import Invite, InviteCreate, JoinRequest

router = APIRouter(prefix="/invites", tags=["invites"])


@router.post(
    "",
    status_code=201,
    responses=describe_errors(
        *ROLE_ERRORS, ErrorCode.MEMBER_LIMIT_REACHED, ErrorCode.INVITE_LIMIT_REACHED
    ),
)
async def create_invite(
    body: InviteCreate, session_id: SessionIdDep, resources: ResourcesDep, db: TransactionDep
) -> Invite:
    """Create a single-use code that is valid for 48 hours."""
    family = await lock_family_as_owner(db, session_id, body.family_id)
    return await service.create_invite(db, resources.settings, family, body.role)


@router.get("", responses=describe_errors(*ROLE_ERRORS))
async def list_invites(
    family_id: Annotated[UUID, Query(alias="familyId")],
    session_id: SessionIdDep,
    resources: ResourcesDep,
    db: TransactionDep,
) -> list[Invite]:
    """List the invites that are neither used nor expired."""
    await lock_family_as_owner(db, session_id, family_id)
    rows = await service.list_pending_invites(db, family_id)
    return [service.build_invite(resources.settings, row) for row in rows]


@router.post(
    "/join",
    responses=describe_errors(
        *SESSION_ERRORS,
        ErrorCode.INVITE_NOT_FOUND,
        ErrorCode.INVITE_EXPIRED,
        ErrorCode.INVITE_USED,
        ErrorCode.ALREADY_MEMBER,
        ErrorCode.MEMBER_LIMIT_REACHED,
        ErrorCode.RATE_LIMITED,
    ),
)
async def join_family(
    body: JoinRequest,
    user: CurrentUserDep,
    client: ClientAddressDep,
    resources: ResourcesDep,
    db: TransactionDep,
) -> Membership:
    """Consume an invite. A retry by the member who consumed it returns the same membership."""
    settings = resources.settings
    for limit in (
        RateLimit("join_per_user", str(user.id), settings.join_limit_per_user),
        RateLimit("join_per_client", client, settings.join_limit_per_client),
    ):
        await enforce_rate_limit(resources, limit)
    return await service.join_family(db, settings, user.id, body.code)


@router.delete(
    "/{inviteId}",
    status_code=204,
    responses=describe_errors(*ROLE_ERRORS, ErrorCode.INVITE_NOT_FOUND),
)
async def cancel_invite(
    invite_id: Annotated[UUID, Path(alias="inviteId")],
    session_id: SessionIdDep,
    user: CurrentUserDep,
    db: TransactionDep,
) -> None:
    family_id = await service.get_invite_family_id(db, user.id, invite_id)
    await lock_family_as_owner(db, session_id, family_id)
    await service.cancel_invite(db, invite_id)
