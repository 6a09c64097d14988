"""Create the schema."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
TEXT_ARRAY = ARRAY(sa.Text)


def build_columns(*, nullable: bool = False, **types_by_name: Any) -> list[sa.Column[Any]]:
    return [sa.Column(name, type_, nullable=nullable) for name, type_ in types_by_name.items()]


def build_family_reference() -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(["family_id"], ["families.id"], ondelete="CASCADE")


def build_record_reference(column_name: str, table_name: str) -> list[SchemaItem]:
    return [
        sa.Column(column_name, sa.Uuid, nullable=False),
        sa.Index(None, column_name, "family_id"),
        sa.ForeignKeyConstraint(
            ["family_id", column_name],
            [f"{table_name}.family_id", f"{table_name}.id"],
            ondelete="CASCADE",
        ),
    ]


def create_record_table(name: str, *items: SchemaItem) -> None:
    op.create_table(
        name,
        *build_columns(family_id=sa.Uuid, id=sa.Uuid, revision=sa.BigInteger, change_id=sa.Uuid),
        *build_columns(updated_at=TIMESTAMP, deleted=sa.Boolean),
        sa.Column("deleted_at", TIMESTAMP),
        *items,
        sa.PrimaryKeyConstraint("family_id", "id"),
        sa.Index(None, "family_id", "revision", postgresql_where=sa.text("revision > 0")),
        sa.Index(None, "deleted_at", postgresql_where=sa.text("deleted_at IS NOT NULL")),
    )


def create_profile_record_table(name: str, *items: SchemaItem) -> None:
    create_record_table(name, *build_record_reference("profile_id", "profiles"), *items)


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        *build_columns(display_name=sa.Text, language=sa.Text, created_at=TIMESTAMP),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("is_revoked", sa.Boolean, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.LargeBinary, primary_key=True),
        *build_columns(code_hash=sa.LargeBinary, language=sa.Text),
        *build_columns(attempt_count=sa.Integer, expires_at=TIMESTAMP),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary, primary_key=True),
        *build_columns(request_count=sa.Integer, expires_at=TIMESTAMP),
    )


def create_family_tables() -> None:
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid, primary_key=True),
        *build_columns(sync_epoch=sa.Uuid),
        *build_columns(head_revision=sa.BigInteger, members_revision=sa.BigInteger),
    )
    op.create_table(
        "memberships",
        sa.Column("family_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id"), primary_key=True, index=True),
        *build_columns(role=sa.Text, joined_at=TIMESTAMP),
        build_family_reference(),
    )
    op.create_table(
        "revocations",
        *build_columns(family_id=sa.Uuid, user_id=sa.Uuid, is_family_deleted=sa.Boolean),
        sa.PrimaryKeyConstraint("family_id", "user_id"),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("family_id", sa.Uuid, nullable=False, index=True),
        sa.Column("code_hash", sa.LargeBinary, nullable=False, unique=True),
        *build_columns(role=sa.Text, code_seed=sa.Text, expires_at=TIMESTAMP),
        sa.Column("used_by", sa.Uuid),
        build_family_reference(),
    )


def create_family_record_tables() -> None:
    create_record_table(
        "family_records",
        *build_columns(name=sa.Text, country=sa.Text, owner_id=sa.Uuid, created_at=TIMESTAMP),
        build_family_reference(),
    )
    create_record_table(
        "profiles",
        *build_columns(kind=sa.Text, name=sa.Text, sex=sa.Text, country=sa.Text),
        *build_columns(birth_date=sa.Date, is_birth_date_estimated=sa.Boolean),
        *build_columns(has_weakened_immunity=sa.Boolean, conditions=TEXT_ARRAY),
        *build_columns(is_history_reviewed=sa.Boolean, avatar_color_index=sa.Integer),
        *build_columns(created_at=TIMESTAMP),
        *build_columns(nullable=True, species=sa.Text, birth_country=sa.Text, died_on=sa.Date),
        build_family_reference(),
    )
    create_record_table(
        "travel_plans",
        *build_columns(profile_ids=ARRAY(sa.Uuid), countries=TEXT_ARRAY, departure=sa.Date),
        *build_columns(conditions=TEXT_ARRAY, created_at=TIMESTAMP),
        build_family_reference(),
    )


def create_profile_record_tables() -> None:
    create_profile_record_table(
        "doses",
        *build_columns(disease_ids=TEXT_ARRAY, dose_number=sa.Integer, date_given=sa.Date),
        *build_columns(source=sa.Text, interval_warning=sa.Boolean),
        *build_columns(nullable=True, vaccine_id=sa.Text, custom_vaccine_name=sa.Text),
        *build_columns(nullable=True, valid_until=sa.Date, lot=sa.Text, clinic=sa.Text),
        *build_columns(nullable=True, notes=sa.Text, attachment_id=sa.Text),
        sa.Column("created_by", sa.Uuid, index=True),
    )
    create_profile_record_table(
        "skips",
        *build_columns(disease_id=sa.Text, dose_number=sa.Integer, reason=sa.Text),
        *build_columns(nullable=True, occurrence=sa.Text, notes=sa.Text),
    )
    create_profile_record_table(
        "reactions",
        *build_record_reference("dose_id", "doses"),
        *build_columns(onset=TIMESTAMP, symptoms=TEXT_ARRAY, severity=sa.Text),
        *build_columns(nullable=True, duration_hours=sa.Integer, notes=sa.Text),
    )
    create_profile_record_table(
        "country_changes",
        *build_columns(from_country=sa.Text, to_country=sa.Text, changed_on=sa.Date),
    )
    create_profile_record_table(
        "pregnancies", *build_columns(due_date=sa.Date), sa.Column("ended_on", sa.Date)
    )
    create_profile_record_table(
        "appointments",
        *build_columns(disease_ids=TEXT_ARRAY, date=sa.Date, time=sa.Text),
        sa.Column("clinic", sa.Text),
    )


def create_sync_tables() -> None:
    op.create_table(
        "erased_records",
        *build_columns(family_id=sa.Uuid, id=sa.Uuid, type=sa.Text),
        *build_columns(revision=sa.BigInteger, updated_at=TIMESTAMP),
        sa.PrimaryKeyConstraint("family_id", "id", "type"),
        sa.Index(None, "family_id", "revision", postgresql_where=sa.text("revision > 0")),
        build_family_reference(),
    )
    op.create_table(
        "change_receipts",
        *build_columns(change_id=sa.Uuid, family_id=sa.Uuid, expires_at=TIMESTAMP),
        sa.PrimaryKeyConstraint("change_id", "family_id"),
    )


def create_content_tables() -> None:
    op.create_table(
        "rules_datasets",
        sa.Column("version_components", ARRAY(sa.Integer), primary_key=True),
        *build_columns(gzipped_document=sa.LargeBinary, published_at=TIMESTAMP),
    )
    op.create_table(
        "voices",
        sa.Column("id", sa.Text, primary_key=True),
        *build_columns(position=sa.Integer, name=sa.Text, category=sa.Text),
        *build_columns(summary=JSONB, url=sa.Text, languages=TEXT_ARRAY),
    )


def upgrade() -> None:
    create_account_tables()
    create_family_tables()
    create_family_record_tables()
    create_profile_record_tables()
    create_sync_tables()
    create_content_tables()
