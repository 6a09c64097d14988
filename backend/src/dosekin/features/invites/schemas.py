from typing import Annotated
from uuid import UUID

from pydantic import Field

from dosekin.core.schemas import WITHOUT_NUL, ApiModel, Timestamp
from dosekin.features.families.schemas import AssignableRole


class InviteCreate(ApiModel):
    family_id: UUID
    role: AssignableRole


class Invite(ApiModel):
    id: UUID
    code: str
    family_id: UUID
    role: AssignableRole
    expires_at: Timestamp


class JoinRequest(ApiModel):
    code: Annotated[str, Field(max_length=64, pattern=WITHOUT_NUL)]
