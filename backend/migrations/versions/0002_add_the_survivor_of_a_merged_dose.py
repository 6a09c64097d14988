"""Add the survivor of a merged dose."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("doses", sa.Column("merged_into_id", sa.Uuid))
