"""Reads the ids out of a change before its record is validated."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from dosekin.core import limits
from dosekin.features.sync.record_types import RecordKey, RecordType
from dosekin.features.sync.schemas import Change

UUID_VALIDATOR = TypeAdapter(UUID).validator
RECORD_TYPES_BY_NAME = {record_type.value: record_type for record_type in RecordType}


@dataclass
class ParsedChange:
    change: Change
    key: RecordKey
    parent_keys: list[RecordKey]


def parse_key(record_type: RecordType, record_id: Any) -> RecordKey | None:
    try:
        return RecordKey(record_type, UUID_VALIDATOR.validate_python(record_id))
    except ValidationError:
        return None


def parse_parent_keys(record: dict[str, Any]) -> list[RecordKey]:
    """Skip an invalid id: the record's validation reports it."""
    keys = []
    if "profileId" in record:
        keys.append(parse_key(RecordType.PROFILE, record["profileId"]))
    if "doseId" in record:
        keys.append(parse_key(RecordType.DOSE, record["doseId"]))
    if isinstance(profile_ids := record.get("profileIds"), list):
        keys += (parse_key(RecordType.PROFILE, item) for item in profile_ids[: limits.LIST_LENGTH])
    return [key for key in keys if key]


def parse_change(change: Change) -> ParsedChange | None:
    """Return None if the change's type or record id is invalid."""
    record_type = RECORD_TYPES_BY_NAME.get(change.type)
    key = parse_key(record_type, change.record.get("id")) if record_type else None
    return ParsedChange(change, key, parse_parent_keys(change.record)) if key else None
