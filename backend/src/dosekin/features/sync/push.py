from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dosekin.core import limits
from dosekin.core.clock import get_current_time
from dosekin.core.errors import ApiError, ErrorCode
from dosekin.features.families.access import FamilyAccess, lock_family_as_member
from dosekin.features.families.models import FamilyRow
from dosekin.features.families.revisions import publish_family_change
from dosekin.features.families.schemas import Role
from dosekin.features.sync import writes
from dosekin.features.sync.changes import ParsedChange, parse_change
from dosekin.features.sync.merge import ChangeMerger, Outcome
from dosekin.features.sync.pull import Page
from dosekin.features.sync.record_types import RECORD_DEFINITIONS
from dosekin.features.sync.schemas import (
    Change,
    ChangeResult,
    ChangeStatus,
    RejectionCode,
    SyncForbiddenResponse,
)
from dosekin.features.sync.snapshot import Snapshot, load_snapshot

APPLY_ORDER = {record_type: index for index, record_type in enumerate(RECORD_DEFINITIONS)}


@dataclass(frozen=True)
class Push:
    results: list[ChangeResult]
    # The family's state before the push.
    access: FamilyAccess
    # What a pull from `access.head_revision` would have read when the push committed.
    written_page: Page


class ViewerPushError(ApiError):
    def __init__(self, results: list[ChangeResult]) -> None:
        super().__init__(ErrorCode.ROLE_FORBIDDEN, "A viewer cannot push changes.")
        self.body = SyncForbiddenResponse(code=self.code, message=self.detail, results=results)


async def push_changes(
    db: AsyncSession, session_id: UUID, family_id: UUID, changes: Sequence[Change]
) -> Push:
    """Apply `changes` under the family's lock. The results are in request order."""
    if len(changes) > limits.CHANGES_PER_SYNC_REQUEST:
        raise ApiError(
            ErrorCode.TOO_MANY_CHANGES,
            f"changes has {len(changes)} items; the limit is {limits.CHANGES_PER_SYNC_REQUEST}.",
        )
    parsed_by_index = {
        index: parsed for index, change in enumerate(changes) if (parsed := parse_change(change))
    }
    family, access = await lock_family_as_member(db, session_id, family_id)
    snapshot = await load_snapshot(db, family_id, list(parsed_by_index.values()))

    def build_results(outcomes: Mapping[int, Outcome]) -> list[ChangeResult]:
        return [
            build_result(change, outcomes.get(index), parsed_by_index.get(index), snapshot)
            for index, change in enumerate(changes)
        ]

    if access.role is Role.VIEWER:
        refusals = dict.fromkeys(range(len(changes)), Outcome(ChangeStatus.REJECTED))
        raise ViewerPushError(build_results(refusals))
    merger = ChangeMerger(snapshot, family_id, access.user_id, get_current_time())
    parents_first = sorted(parsed_by_index.items(), key=lambda item: APPLY_ORDER[item[1].key.type])
    outcomes = {index: merger.apply_change(parsed) for index, parsed in parents_first}
    written_page = await write_merged_changes(db, family, snapshot, merger)
    return Push(build_results(outcomes), access, written_page)


async def write_merged_changes(
    db: AsyncSession, family: FamilyRow, snapshot: Snapshot, merger: ChangeMerger
) -> Page:
    records = merger.written_records
    if records:
        recreated_keys = {key for key in snapshot.erased_timestamps if key in records}
        await writes.delete_tombstones(db, family.id, recreated_keys)
        await writes.save_records(db, family, records)
        await writes.save_receipts(db, family.id, merger.clamped_change_ids)
        await publish_family_change(db, family)
    envelopes = [{"type": key.type, "record": item.record} for key, item in records.items()]
    return Page(last_revision=family.head_revision, records=envelopes)


def build_result(
    change: Change, outcome: Outcome | None, parsed: ParsedChange | None, snapshot: Snapshot
) -> ChangeResult:
    """`outcome` is None for a change whose type or id could not be parsed."""
    if outcome is None:
        field = "id" if change.type in RECORD_DEFINITIONS else "type"
        outcome = Outcome(ChangeStatus.REJECTED, RejectionCode.INVALID_RECORD, field)
    stored = snapshot.records.get(parsed.key) if parsed else None
    return ChangeResult(
        change_id=change.change_id,
        status=outcome.status,
        code=outcome.code,
        field=outcome.field,
        current={"type": change.type, "record": stored.record} if stored else None,
    )
