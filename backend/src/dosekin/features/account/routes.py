from fastapi import APIRouter

from dosekin.core.dependencies import TransactionDep
from dosekin.core.errors import SESSION_ERRORS, ErrorCode, describe_errors
from dosekin.features.account import service
from dosekin.features.account.schemas import Account, User, UserUpdate
from dosekin.features.auth.dependencies import CurrentUserDep, SessionIdDep, lock_session_user
from dosekin.features.families.repository import list_memberships

router = APIRouter(tags=["account"])


@router.get("/me", responses=describe_errors(*SESSION_ERRORS))
async def get_me(user: CurrentUserDep, db: TransactionDep) -> Account:
    return Account(user=User.model_validate(user), memberships=await list_memberships(db, user.id))


@router.patch("/me", responses=describe_errors(*SESSION_ERRORS))
async def update_me(body: UserUpdate, user: CurrentUserDep, db: TransactionDep) -> User:
    await service.update_user(db, user, body)
    return User.model_validate(user)


@router.delete(
    "/me",
    status_code=204,
    responses=describe_errors(*SESSION_ERRORS, ErrorCode.OWNER_MUST_HAND_OVER),
)
async def delete_me(session_id: SessionIdDep, db: TransactionDep) -> None:
    """Delete the account. Its doses stay with their families, without an author."""
    # Two requests that upgraded the shared lock of `CurrentUserDep` would deadlock.
    user = await lock_session_user(db, session_id, is_exclusive=True)
    await service.delete_user(db, user)
