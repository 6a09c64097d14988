from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field

from dosekin.core import limits
from dosekin.core.errors import ErrorResponse
from dosekin.core.schemas import ApiModel, Timestamp
from dosekin.features.families.schemas import Member, Role
from dosekin.features.sync.cursor import CURSOR_PATTERN
from dosekin.features.sync.envelopes import RecordEnvelope
from dosekin.features.sync.record_types import RecordType


class Change(ApiModel):
    """`type` and `record` are validated per change, so an invalid change is rejected alone."""

    change_id: UUID
    type: Annotated[str, Field(description="A RecordType.", examples=["dose"])]
    record: Annotated[
        dict[str, Any],
        Field(description="`id`, `updatedAt` and any other fields. Omitted fields are kept."),
    ]
    restore: Annotated[bool | None, Field(description="Revives a deleted profile.")] = None


class SyncRequest(ApiModel):
    family_id: UUID
    cursor: Annotated[str | None, Field(pattern=CURSOR_PATTERN)] = None
    changes: Annotated[
        list[Change],
        Field(
            default_factory=list, json_schema_extra={"maxItems": limits.CHANGES_PER_SYNC_REQUEST}
        ),
    ]


class ChangeStatus(StrEnum):
    APPLIED = auto()
    SUPERSEDED = auto()
    REJECTED = auto()
    ERASED = auto()


class RejectionCode(StrEnum):
    INVALID_RECORD = auto()
    PARENT_MISSING = auto()
    PROFILE_LIMIT_REACHED = auto()
    RECORD_LIMIT_REACHED = auto()


class ChangeResult(ApiModel):
    change_id: UUID
    status: ChangeStatus
    code: RejectionCode | None
    field: str | None
    current: Annotated[
        RecordEnvelope | None, Field(description="The server's record after the request.")
    ]


class ErasedRecord(ApiModel):
    type: RecordType
    id: UUID


class SyncResponse(ApiModel):
    results: list[ChangeResult]
    records: list[RecordEnvelope]
    erased: list[ErasedRecord]
    cursor: str
    has_more: bool
    epoch: UUID
    is_reset: Annotated[
        bool, Field(description="The cursor predates a database restore; the pull restarted.")
    ]
    server_time: Timestamp
    role: Role
    members: Annotated[
        list[Member] | None, Field(description="Null if unchanged since the cursor.")
    ]


class SyncForbiddenResponse(ErrorResponse):
    """With `role_forbidden`, `results` holds the server's version of each pushed record."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    results: list[ChangeResult] = Field(default_factory=list)
