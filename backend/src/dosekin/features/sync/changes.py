"""Reads the ids out of a change before its record is validated."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from dosekin.core import limits
from dosekin.features.sync.record_types import RECORD_DEFINITIONS, RecordKey, RecordType
from dosekin.features.sync.schemas import Change

UUID_ADAPTER = TypeAdapter(UUID)


@dataclass(frozen=True)
class ParsedChange:
    change: Change
    key: RecordKey
    parent_keys: tuple[RecordKey, ...]


def parse_uuid(value: Any) -> UUID | None:
    if value is None:
        return None
    try:
        return UUID_ADAPTER.validate_python(value)
    except ValidationError:
        return None


def iterate_parent_keys(record: dict[str, Any]) -> Iterator[RecordKey]:
    references = [
        (RecordType.PROFILE, record.get("profileId")),
        (RecordType.DOSE, record.get("doseId")),
    ]
    if isinstance(profile_ids := record.get("profileIds"), list):
        references += [(RecordType.PROFILE, value) for value in profile_ids[: limits.LIST_LENGTH]]
    for record_type, value in references:
        if parent_id := parse_uuid(value):
            yield RecordKey(record_type, parent_id)


def parse_change(change: Change) -> ParsedChange | None:
    """Return None if the change's type or record id is invalid."""
    record_id = parse_uuid(change.record.get("id"))
    if change.type not in RECORD_DEFINITIONS or record_id is None:
        return None
    key = RecordKey(RecordType(change.type), record_id)
    return ParsedChange(change, key, tuple(iterate_parent_keys(change.record)))
