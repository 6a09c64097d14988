from fastapi import APIRouter, Request

from dosekin.core.dependencies import get_resources
from dosekin.core.errors import ROLE_ERRORS, ErrorCode, describe_errors
from dosekin.features.auth.dependencies import SessionIdDep
from dosekin.features.sync import service
from dosekin.features.sync.schemas import SyncForbiddenResponse, SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])

SYNC_RESPONSES = describe_errors(*ROLE_ERRORS, ErrorCode.TOO_MANY_CHANGES)
SYNC_RESPONSES[403]["model"] = SyncForbiddenResponse


@router.post("/sync", operation_id="sync", responses=SYNC_RESPONSES)
async def sync_family(
    body: SyncRequest, session_id: SessionIdDep, request: Request
) -> SyncResponse:
    """Push the device's changes, then pull one page of what changed after its cursor."""
    # Called directly: resolving a dependency is a noticeable part of a sync with nothing new.
    database = (await get_resources(request)).database
    if body.changes:
        return await service.push_and_pull(database, session_id, body)
    return await service.pull_page(database, session_id, body)
