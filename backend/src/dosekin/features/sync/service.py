from uuid import UUID

from dosekin.core.clock import get_current_time
from dosekin.core.database import Database
from dosekin.features.families.access import FamilyAccess, get_family_access
from dosekin.features.families.repository import list_members
from dosekin.features.families.schemas import Member
from dosekin.features.sync.cursor import format_cursor, read_cursor_revision
from dosekin.features.sync.pull import Page, read_page
from dosekin.features.sync.push import push_changes
from dosekin.features.sync.schemas import SyncRequest, SyncResponse


async def push_and_pull(database: Database, session_id: UUID, body: SyncRequest) -> SyncResponse:
    async with database.begin() as db:
        push = await push_changes(db, session_id, body.family_id, body.changes)
    access = push.access
    # The head before the push counts: the push can move it past a cursor that was ahead of it.
    cursor_revision = read_cursor_revision(body.cursor, access.sync_epoch, access.head_revision)
    if cursor_revision == access.head_revision:
        # The device lacks only its own writes, which need not be read back.
        response = build_response(access, push.written_page, members=None, is_reset=False)
    else:
        response = await pull_page(database, session_id, body, is_reset=cursor_revision is None)
    response.results = push.results
    return response


async def pull_page(
    database: Database, session_id: UUID, body: SyncRequest, *, is_reset: bool = False
) -> SyncResponse:
    """Read the page after the request's cursor, or the first page if the pull is reset."""
    async with database.connect() as connection:
        access = await get_family_access(connection, session_id, body.family_id)
        cursor_revision = read_cursor_revision(body.cursor, access.sync_epoch, access.head_revision)
        is_reset = is_reset or cursor_revision is None
        after_revision = 0 if is_reset else cursor_revision or 0
        page = await read_page(connection, body.family_id, after_revision, access.head_revision)
        has_member_change = access.members_revision > after_revision
        members = await list_members(connection, body.family_id) if has_member_change else None
    return build_response(access, page, members=members, is_reset=is_reset)


def build_response(
    access: FamilyAccess, page: Page, *, members: list[Member] | None, is_reset: bool
) -> SyncResponse:
    return SyncResponse(
        results=[],
        records=page.records,
        erased=page.erased,
        cursor=format_cursor(access.sync_epoch, page.last_revision),
        has_more=page.last_revision < access.head_revision,
        epoch=access.sync_epoch,
        is_reset=is_reset,
        server_time=get_current_time(),
        role=access.role,
        members=members,
    )
