from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from dosekin.core.schemas import ApiModel, CountryCode, Name, Timestamp
from dosekin.features.sync.record_schemas import Family


class Role(StrEnum):
    OWNER = auto()
    EDITOR = auto()
    VIEWER = auto()


AssignableRole = Literal["editor", "viewer"]


class FamilyCreate(ApiModel):
    id: UUID
    name: Name
    country: CountryCode


class Membership(ApiModel):
    family: Family
    role: Role
    joined_at: Timestamp


class Member(ApiModel):
    user_id: UUID
    display_name: str
    email: str
    role: Role
    joined_at: Timestamp


class RoleUpdate(ApiModel):
    role: AssignableRole


class OwnerUpdate(ApiModel):
    user_id: UUID
