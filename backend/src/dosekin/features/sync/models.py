"""One table per record type. Ids are scoped by family: each primary key starts with family_id."""

import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column
from sqlalchemy.schema import SchemaItem

from dosekin.core.database import Base

# True for every row. As the predicate of the revision index, it reserves that index for queries
# that repeat it. The planner underestimates large families, and would otherwise use the index to
# scan a whole family for a lookup by id.
HAS_REVISION = "revision > 0"


def build_revision_index() -> Index:
    return Index(None, "family_id", "revision", postgresql_where=text(HAS_REVISION))


class RecordRow(Base):
    __abstract__ = True

    family_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)
    # The change that wrote this version; it breaks a tie on updated_at.
    change_id: Mapped[UUID] = mapped_column(sort_order=-1)
    updated_at: Mapped[datetime.datetime] = mapped_column(sort_order=-1)
    deleted: Mapped[bool] = mapped_column(sort_order=-1)
    # When the server received the deletion; the retention period starts here.
    deleted_at: Mapped[datetime.datetime | None] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[SchemaItem, ...]:
        return (
            build_revision_index(),
            Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
            *cls.build_parent_constraints(),
        )

    @classmethod
    def build_parent_constraints(cls) -> list[SchemaItem]:
        return [ForeignKeyConstraint(["family_id"], ["families.id"], ondelete="CASCADE")]


def build_reference(column_name: str, table_name: str) -> list[SchemaItem]:
    """A foreign key that can only refer to a row of the same family, with its index."""
    return [
        ForeignKeyConstraint(
            ["family_id", column_name],
            [f"{table_name}.family_id", f"{table_name}.id"],
            ondelete="CASCADE",
        ),
        Index(None, column_name, "family_id"),
    ]


class ProfileRecordRow(RecordRow):
    __abstract__ = True

    profile_id: Mapped[UUID] = mapped_column(sort_order=-1)

    @classmethod
    def build_parent_constraints(cls) -> list[SchemaItem]:
        return build_reference("profile_id", "profiles")


class FamilyRecordRow(RecordRow):
    __tablename__ = "family_records"

    name: Mapped[str]
    country: Mapped[str]
    owner_id: Mapped[UUID]
    created_at: Mapped[datetime.datetime]


class ProfileRow(RecordRow):
    __tablename__ = "profiles"

    kind: Mapped[str]
    name: Mapped[str]
    birth_date: Mapped[datetime.date]
    is_birth_date_estimated: Mapped[bool]
    sex: Mapped[str]
    species: Mapped[str | None]
    country: Mapped[str]
    birth_country: Mapped[str | None]
    has_weakened_immunity: Mapped[bool]
    conditions: Mapped[list[str]]
    is_history_reviewed: Mapped[bool]
    died_on: Mapped[datetime.date | None]
    avatar_color_index: Mapped[int]
    created_at: Mapped[datetime.datetime]


class DoseRow(ProfileRecordRow):
    __tablename__ = "doses"

    vaccine_id: Mapped[str | None]
    custom_vaccine_name: Mapped[str | None]
    disease_ids: Mapped[list[str]]
    dose_number: Mapped[int]
    date_given: Mapped[datetime.date]
    valid_until: Mapped[datetime.date | None]
    lot: Mapped[str | None]
    clinic: Mapped[str | None]
    notes: Mapped[str | None]
    source: Mapped[str]
    attachment_id: Mapped[str | None]
    interval_warning: Mapped[bool]
    # No foreign key: after a database restore, a device may push a dose before its author exists.
    created_by: Mapped[UUID | None] = mapped_column(index=True)
    # No foreign key: a device may push a merged-away dose before its survivor.
    merged_into_id: Mapped[UUID | None]


class SkipRow(ProfileRecordRow):
    __tablename__ = "skips"

    disease_id: Mapped[str]
    dose_number: Mapped[int]
    occurrence: Mapped[str | None]
    reason: Mapped[str]
    notes: Mapped[str | None]


class ReactionRow(ProfileRecordRow):
    __tablename__ = "reactions"

    dose_id: Mapped[UUID]
    onset: Mapped[datetime.datetime]
    symptoms: Mapped[list[str]]
    severity: Mapped[str]
    duration_hours: Mapped[int | None]
    notes: Mapped[str | None]

    @classmethod
    def build_parent_constraints(cls) -> list[SchemaItem]:
        return [*super().build_parent_constraints(), *build_reference("dose_id", "doses")]


class CountryChangeRow(ProfileRecordRow):
    __tablename__ = "country_changes"

    from_country: Mapped[str]
    to_country: Mapped[str]
    changed_on: Mapped[datetime.date]


class PregnancyRow(ProfileRecordRow):
    __tablename__ = "pregnancies"

    due_date: Mapped[datetime.date]
    ended_on: Mapped[datetime.date | None]


class AppointmentRow(ProfileRecordRow):
    __tablename__ = "appointments"

    disease_ids: Mapped[list[str]]
    date: Mapped[datetime.date]
    time: Mapped[str]
    clinic: Mapped[str | None]


class TravelPlanRow(RecordRow):
    __tablename__ = "travel_plans"

    profile_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    countries: Mapped[list[str]]
    departure: Mapped[datetime.date]
    conditions: Mapped[list[str]]
    created_at: Mapped[datetime.datetime]


class ErasedRecordRow(Base):
    """The tombstone of a record whose content was erased."""

    __tablename__ = "erased_records"
    __table_args__ = (build_revision_index(),)

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime.datetime]


class ChangeReceiptRow(Base):
    """Marks a change whose future timestamp was clamped as applied.

    Its retry would be clamped to a later time, and so overwrite the edits made in between.
    A receipt holds no content and expires by itself, so it omits the cost of a foreign key.
    """

    __tablename__ = "change_receipts"

    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime.datetime]
