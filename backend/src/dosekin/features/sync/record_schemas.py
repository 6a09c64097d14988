"""The synced records. The app mirrors them in `domain/records/record_schemas.ts`.

A field added later needs a default, because older apps create records without it.
"""

import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dosekin.core import limits
from dosekin.core.schemas import ApiModel, CountryCode, Name, Note, ShortText, Timestamp

TextList = Annotated[list[ShortText], Field(default_factory=list, max_length=limits.LIST_LENGTH)]
MAX_INTEGER = 2**31 - 1
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]


class SyncedRecord(ApiModel):
    id: UUID
    updated_at: Timestamp
    deleted: bool = False


class ProfileRecord(SyncedRecord):
    profile_id: UUID


class Family(SyncedRecord):
    name: Name
    country: CountryCode
    owner_id: UUID
    created_at: Timestamp


class Profile(SyncedRecord):
    kind: Literal["human", "pet"]
    name: Name
    birth_date: datetime.date
    is_birth_date_estimated: bool = False
    sex: Literal["f", "m", "unknown"]
    species: Literal["dog", "cat", "ferret", "horse", "other"] | None = None
    country: CountryCode
    birth_country: CountryCode | None = None
    has_weakened_immunity: bool = False
    conditions: TextList
    is_history_reviewed: bool = False
    died_on: datetime.date | None = None
    avatar_color_index: NonNegativeInteger = 0
    created_at: Timestamp


class Dose(ProfileRecord):
    vaccine_id: ShortText | None = None
    custom_vaccine_name: ShortText | None = None
    disease_ids: TextList
    dose_number: Annotated[int, Field(ge=0, le=limits.DOSE_NUMBER)]
    date_given: datetime.date
    valid_until: datetime.date | None = None
    lot: ShortText | None = None
    clinic: ShortText | None = None
    notes: Note | None = None
    source: Literal["manual", "paper_import", "digital_import"]
    attachment_id: ShortText | None = None
    interval_warning: bool = False
    created_by: UUID | None = None
    merged_into_id: UUID | None = None


class Skip(ProfileRecord):
    disease_id: ShortText
    dose_number: Annotated[int, Field(ge=0, le=999)]
    occurrence: ShortText | None = None
    reason: Literal["given_date_unknown", "had_disease", "medical_advice", "declined", "other"]
    notes: Note | None = None


class Reaction(ProfileRecord):
    dose_id: UUID
    onset: Timestamp
    symptoms: TextList
    severity: Literal["mild", "moderate", "severe"]
    duration_hours: NonNegativeInteger | None = None
    notes: Note | None = None


class CountryChange(ProfileRecord):
    from_country: CountryCode
    to_country: CountryCode
    changed_on: datetime.date


class Pregnancy(ProfileRecord):
    due_date: datetime.date
    ended_on: datetime.date | None = None


class Appointment(ProfileRecord):
    disease_ids: TextList
    date: datetime.date
    time: Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
    clinic: ShortText | None = None


class TravelPlan(SyncedRecord):
    profile_ids: Annotated[list[UUID], Field(default_factory=list, max_length=limits.LIST_LENGTH)]
    countries: Annotated[
        list[CountryCode], Field(default_factory=list, max_length=limits.LIST_LENGTH)
    ]
    departure: datetime.date
    conditions: TextList
    created_at: Timestamp


def get_profile_id(record: SyncedRecord) -> UUID | None:
    return record.profile_id if isinstance(record, ProfileRecord) else None
