"""Builds valid records and changes in their wire format."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from dosekin.core.clock import format_timestamp, get_current_time

Json = dict[str, Any]

BASE_TIME = get_current_time() - timedelta(hours=1)
CREATED_AT = "2026-01-01T00:00:00.000Z"

SAMPLE_FIELDS_BY_TYPE: dict[str, Json] = {
    "profile": {
        "kind": "human",
        "name": "Asha",
        "birthDate": "2026-01-01",
        "isBirthDateEstimated": False,
        "sex": "f",
        "species": None,
        "country": "IN",
        "birthCountry": "IN",
        "hasWeakenedImmunity": False,
        "conditions": [],
        "isHistoryReviewed": True,
        "diedOn": None,
        "avatarColorIndex": 2,
        "createdAt": CREATED_AT,
    },
    "dose": {
        "vaccineId": "generic_dtwp",
        "customVaccineName": None,
        "diseaseIds": ["diphtheria", "tetanus", "pertussis"],
        "doseNumber": 1,
        "dateGiven": "2026-02-12",
        "validUntil": None,
        "lot": "A1234",
        "clinic": "District clinic",
        "notes": "Left thigh",
        "source": "manual",
        "attachmentId": None,
        "intervalWarning": False,
        "mergedIntoId": None,
    },
    "skip": {
        "diseaseId": "influenza",
        "doseNumber": 1,
        "occurrence": "2026",
        "reason": "declined",
        "notes": None,
    },
    "reaction": {
        "onset": "2026-02-12T18:30:00.000Z",
        "symptoms": ["fever"],
        "severity": "moderate",
        "durationHours": 12,
        "notes": None,
    },
    "countryChange": {"fromCountry": "IN", "toCountry": "DE", "changedOn": "2026-06-01"},
    "pregnancy": {"dueDate": "2027-05-01", "endedOn": None},
    "appointment": {"diseaseIds": ["polio"], "date": "2027-03-01", "time": "09:30", "clinic": None},
    "travelPlan": {
        "countries": ["KE", "TZ"],
        "departure": "2027-07-01",
        "conditions": [],
        "createdAt": CREATED_AT,
    },
}


def create_id() -> str:
    return str(uuid4())


def build_timestamp(offset_seconds: float) -> str:
    """Return a timestamp relative to `BASE_TIME`, which is in the past."""
    return format_timestamp(BASE_TIME + timedelta(seconds=offset_seconds))


def build_change(record_type: str, **fields: Any) -> Json:
    record = {"id": create_id(), "updatedAt": build_timestamp(0), "deleted": False}
    record |= SAMPLE_FIELDS_BY_TYPE.get(record_type, {}) | fields
    return {"changeId": create_id(), "type": record_type, "record": record}


def build_child(record_type: str, parent: Json, **fields: Any) -> Json:
    """Build a record that refers to `parent`: a dose for a reaction, otherwise a profile."""
    record = parent["record"]
    references_by_type = {
        "reaction": {"profileId": record.get("profileId"), "doseId": record["id"]},
        "travelPlan": {"profileIds": [record["id"]]},
    }
    references = references_by_type.get(record_type, {"profileId": record["id"]})
    return build_change(record_type, **(references | fields))


def build_edit(change: Json, offset_seconds: float, **fields: Any) -> Json:
    """Build another version of the record of `change`."""
    record = change["record"] | {"updatedAt": build_timestamp(offset_seconds)} | fields
    return {"changeId": create_id(), "type": change["type"], "record": record}


def build_record_set() -> dict[str, Json]:
    """Build one record of each type except `family`, all for the same profile."""
    changes = {"profile": build_change("profile")}
    for record_type in list(SAMPLE_FIELDS_BY_TYPE)[1:]:
        parent = changes["dose" if record_type == "reaction" else "profile"]
        changes[record_type] = build_child(record_type, parent)
    return changes
