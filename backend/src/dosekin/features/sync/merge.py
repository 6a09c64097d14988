"""Decides what each change does. It works on a snapshot and performs no I/O."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError

from dosekin.core import limits
from dosekin.features.sync.changes import ParsedChange
from dosekin.features.sync.record_schemas import (
    Profile,
    ProfileRecord,
    Reaction,
    SyncedRecord,
    TravelPlan,
    get_profile_id,
)
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey, RecordType
from dosekin.features.sync.schemas import ChangeStatus, RejectionCode
from dosekin.features.sync.snapshot import Snapshot, StoredRecord

TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)


@dataclass
class Outcome:
    status: ChangeStatus
    code: RejectionCode | None = None
    field: str | None = None


class RejectionError(Exception):
    def __init__(self, code: RejectionCode, field: str | None = None) -> None:
        super().__init__(code)
        self.outcome = Outcome(ChangeStatus.REJECTED, code, field)


class ChangeMerger:
    """Applies changes to `snapshot`, and collects what the caller has to write."""

    def __init__(self, snapshot: Snapshot, family_id: UUID, user_id: UUID, now: datetime) -> None:
        self.written_records: dict[RecordKey, StoredRecord] = {}
        self.clamped_change_ids: set[UUID] = set()
        self._snapshot = snapshot
        self._family_id = family_id
        self._user_id = user_id
        self._now = now

    def apply_change(self, parsed: ParsedChange) -> Outcome:
        try:
            return Outcome(self._merge(parsed))
        except RejectionError as error:
            return error.outcome

    def _merge(self, parsed: ParsedChange) -> ChangeStatus:
        stored = self._snapshot.records.get(parsed.key)
        if self._is_retry(parsed.change.change_id, stored):
            return ChangeStatus.APPLIED
        if self._belongs_to_erased_profile(parsed):
            return ChangeStatus.ERASED
        record = self._build_record(parsed, stored)
        is_future = record.updated_at > self._now
        if is_future:
            record.updated_at = min(record.updated_at, self._get_latest_timestamp(stored))
        if stored and is_superseded(parsed, record, stored):
            return ChangeStatus.SUPERSEDED
        erased_timestamp = self._snapshot.erased_timestamps.get(parsed.key)
        if not stored and erased_timestamp and record.updated_at <= erased_timestamp:
            return ChangeStatus.ERASED
        self._check_parents(record, stored.record if stored else None)
        self._update_live_count(record, stored.record if stored else None)
        self._store(parsed, record, stored)
        if is_future:
            self.clamped_change_ids.add(parsed.change.change_id)
        return ChangeStatus.APPLIED

    def _is_retry(self, change_id: UUID, stored: StoredRecord | None) -> bool:
        """A retry that this misses keeps its timestamp, so the edit that followed supersedes it."""
        is_stored_version = stored is not None and stored.change_id == change_id
        return is_stored_version or change_id in self._snapshot.receipt_change_ids

    def _belongs_to_erased_profile(self, parsed: ParsedChange) -> bool:
        if not self._snapshot.erased_timestamps:
            return False
        # A travel plan lists profiles but does not belong to one.
        parent_keys = () if parsed.key.type is RecordType.TRAVEL_PLAN else parsed.parent_keys
        return any(
            key.type is RecordType.PROFILE and key in self._snapshot.erased_timestamps
            for key in (parsed.key, *parent_keys)
        )

    def _build_record(self, parsed: ParsedChange, stored: StoredRecord | None) -> SyncedRecord:
        """Overlay the sent fields on the stored ones and validate them."""
        definition = RECORD_DEFINITIONS[parsed.key.type]
        if stored:
            stored_fields = stored.record.model_dump(exclude={"updated_at"})
            immutable_fields = {name: stored_fields[name] for name in definition.immutable_fields}
            fields = stored_fields | parsed.change.record | immutable_fields
        elif parsed.key.type is RecordType.FAMILY:
            raise RejectionError(RejectionCode.INVALID_RECORD, "id")
        else:
            fields = {"createdBy": self._user_id} | parsed.change.record
        try:
            record = definition.schema.model_validate(fields, by_name=False)
        except ValidationError as error:
            field = str(error.errors()[0]["loc"][0])
            raise RejectionError(RejectionCode.INVALID_RECORD, field) from error
        if stored and get_profile_id(record) != get_profile_id(stored.record):
            raise RejectionError(RejectionCode.INVALID_RECORD, "profileId")
        return record

    def _get_latest_timestamp(self, stored: StoredRecord | None) -> datetime:
        """A fast clock must not outrank later edits, but an edit may follow the stored version."""
        if stored is None:
            return self._now
        return max(self._now, stored.record.updated_at + TIMESTAMP_RESOLUTION)

    def _check_parents(self, record: SyncedRecord, previous: SyncedRecord | None) -> None:
        """Check the references that the change sets; stored ones were checked before."""
        profile_id = get_profile_id(record)
        if profile_id and previous is None and not self._is_known_profile(profile_id):
            raise RejectionError(RejectionCode.PARENT_MISSING, "profileId")
        if isinstance(record, Reaction) and record.dose_id != getattr(previous, "dose_id", None):
            dose = self._snapshot.records.get(RecordKey(RecordType.DOSE, record.dose_id))
            if dose is None or get_profile_id(dose.record) != record.profile_id:
                raise RejectionError(RejectionCode.PARENT_MISSING, "doseId")
        if isinstance(record, TravelPlan):
            added_ids = set(record.profile_ids).difference(getattr(previous, "profile_ids", ()))
            if not all(map(self._is_known_profile, added_ids)):
                raise RejectionError(RejectionCode.PARENT_MISSING, "profileIds")

    def _is_known_profile(self, profile_id: UUID) -> bool:
        key = RecordKey(RecordType.PROFILE, profile_id)
        return key in self._snapshot.records or key in self._snapshot.erased_timestamps

    def _update_live_count(self, record: SyncedRecord, previous: SyncedRecord | None) -> None:
        if isinstance(record, Profile):
            key = RecordKey(RecordType.FAMILY, self._family_id)
            limit, code = limits.PROFILES_PER_FAMILY, RejectionCode.PROFILE_LIMIT_REACHED
        elif isinstance(record, ProfileRecord):
            key = RecordKey(RecordType.PROFILE, record.profile_id)
            limit, code = limits.RECORDS_PER_PROFILE, RejectionCode.RECORD_LIMIT_REACHED
        else:
            return
        increase = int(is_live(record)) - int(is_live(previous))
        live_count = self._snapshot.live_counts[key] + increase
        if increase > 0 and live_count > limit:
            raise RejectionError(code)
        self._snapshot.live_counts[key] = live_count

    def _store(
        self, parsed: ParsedChange, record: SyncedRecord, stored: StoredRecord | None
    ) -> None:
        deleted_at = stored.deleted_at if stored and stored.deleted_at else self._now
        version = StoredRecord(
            record, parsed.change.change_id, deleted_at if record.deleted else None
        )
        self._snapshot.records[parsed.key] = self.written_records[parsed.key] = version


def is_superseded(parsed: ParsedChange, record: SyncedRecord, stored: StoredRecord) -> bool:
    """Last write wins, except that only an explicit restore revives a deleted profile."""
    is_revival = isinstance(record, Profile) and stored.record.deleted and not record.deleted
    if is_revival and not parsed.change.restore:
        return True
    version = (record.updated_at, parsed.change.change_id)
    return version <= (stored.record.updated_at, stored.change_id)


def is_live(record: SyncedRecord | None) -> bool:
    return record is not None and not record.deleted
