from fastapi import APIRouter, Request
from sqlalchemy.ext.asyncio import AsyncConnection

from dosekin.core.clock import get_current_time
from dosekin.core.dependencies import get_resources
from dosekin.core.errors import ROLE_ERRORS, ErrorCode, describe_errors
from dosekin.features.auth.dependencies import SessionIdDep
from dosekin.features.families.access import FamilyAccess, get_family_access
from dosekin.features.families.repository import list_members
from dosekin.features.sync.cursor import format_cursor, read_cursor_revision
from dosekin.features.sync.pull import read_page
from dosekin.features.sync.push import push_changes
from dosekin.features.sync.schemas import (
    ChangeResult,
    SyncForbiddenResponse,
    SyncRequest,
    SyncResponse,
)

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
    results: list[ChangeResult] = []
    if body.changes:
        async with database.begin() as db:
            results = await push_changes(db, session_id, body.family_id, body.changes)
    async with database.connect() as connection:
        access = await get_family_access(connection, session_id, body.family_id)
        return await build_response(connection, access, body.cursor, results)


async def build_response(
    connection: AsyncConnection,
    access: FamilyAccess,
    cursor: str | None,
    results: list[ChangeResult],
) -> SyncResponse:
    cursor_revision = read_cursor_revision(cursor, access.sync_epoch, access.head_revision)
    after_revision = cursor_revision or 0
    page = await read_page(connection, access.family_id, after_revision, access.head_revision)
    has_member_change = access.members_revision > after_revision
    return SyncResponse(
        results=results,
        records=page.records,
        erased=page.erased,
        cursor=format_cursor(access.sync_epoch, page.last_revision),
        has_more=page.last_revision < access.head_revision,
        epoch=access.sync_epoch,
        is_reset=cursor_revision is None,
        server_time=get_current_time(),
        role=access.role,
        members=await list_members(connection, access.family_id) if has_member_change else None,
    )
