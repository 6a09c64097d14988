from uuid import UUID

from dosekin.core.schemas import ApiModel, LanguageTag, Name, Timestamp
from dosekin.features.families.schemas import Membership


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    language: str
    created_at: Timestamp


class UserUpdate(ApiModel):
    display_name: Name | None = None
    language: LanguageTag | None = None


class Account(ApiModel):
    user: User
    memberships: list[Membership]
