from fastapi import APIRouter

from dosekin.core.dependencies import ResourcesDep, TransactionDep
from dosekin.core.errors import SESSION_ERRORS, ErrorCode, describe_errors
from dosekin.core.rate_limits import ClientAddressDep, RateLimit, enforce_rate_limit
from dosekin.features.account.schemas import User
from dosekin.features.account.service import get_or_create_user
from dosekin.features.auth import codes, sessions
from dosekin.features.auth.dependencies import CurrentUserDep, SessionIdDep
from dosekin.features.auth.models import SessionRow
from dosekin.features.auth.schemas import CodeRequest, SessionToken, SignInResponse, VerifyRequest
from dosekin.features.auth.sign_in_mail import DEFAULT_LANGUAGE

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    status_code=204,
    responses=describe_errors(
        ErrorCode.RATE_LIMITED, ErrorCode.EMAIL_REJECTED, ErrorCode.MAIL_UNAVAILABLE
    ),
)
async def request_code(
    body: CodeRequest, client: ClientAddressDep, resources: ResourcesDep
) -> None:
    """Mail a sign-in code. The answer is the same whether or not the address has an account."""
    max_requests = resources.settings.code_limit_per_client
    await enforce_rate_limit(resources, RateLimit("code_per_client", client, max_requests))
    await codes.issue_code(resources, body.email, body.language or DEFAULT_LANGUAGE)


@router.post(
    "/verify",
    responses=describe_errors(
        ErrorCode.CODE_INVALID,
        ErrorCode.CODE_EXPIRED,
        ErrorCode.CODE_ATTEMPTS_EXCEEDED,
        ErrorCode.RATE_LIMITED,
    ),
)
async def verify_code(
    body: VerifyRequest, client: ClientAddressDep, resources: ResourcesDep, db: TransactionDep
) -> SignInResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    settings = resources.settings
    max_requests = settings.verify_limit_per_client
    await enforce_rate_limit(resources, RateLimit("verify_per_client", client, max_requests))
    await codes.count_attempt(resources, body.email)
    language = await codes.consume_code(db, settings, body.email, body.code)
    user = await get_or_create_user(db, settings, body.email, language)
    session = sessions.create_session(db, settings, user.id)
    return SignInResponse(
        token=session.token, expires_at=session.expires_at, user=User.model_validate(user)
    )


@router.post("/renew", responses=describe_errors(*SESSION_ERRORS))
async def renew_token(
    session_id: SessionIdDep, resources: ResourcesDep, db: TransactionDep
) -> SessionToken:
    """Extend the session to its full lifetime. Earlier tokens stay valid until they expire."""
    return await sessions.renew_session(db, resources.settings, session_id)


@router.post("/sign-out", status_code=204, responses=describe_errors(*SESSION_ERRORS))
async def sign_out(session_id: SessionIdDep, user: CurrentUserDep, db: TransactionDep) -> None:
    await sessions.revoke_sessions(db, SessionRow.user_id == user.id, SessionRow.id == session_id)


@router.post("/sign-out-others", status_code=204, responses=describe_errors(*SESSION_ERRORS))
async def sign_out_other_devices(
    session_id: SessionIdDep, user: CurrentUserDep, db: TransactionDep
) -> None:
    await sessions.revoke_sessions(db, SessionRow.user_id == user.id, SessionRow.id != session_id)
