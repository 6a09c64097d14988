from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class FamilyRow(Base):
    """A family's sync state. Every write to the family first locks this row.

    The name and country are synced like any other record, in `FamilyRecordRow`.
    """

    __tablename__ = "families"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    head_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    members_revision: Mapped[int] = mapped_column(BigInteger, default=0)

    def allocate_revisions(self, count: int) -> range:
        """Return the next `count` revisions. The caller must hold the row lock."""
        first_revision = self.head_revision + 1
        self.head_revision += count
        return range(first_revision, first_revision + count)

    def allocate_revision(self) -> int:
        return self.allocate_revisions(1)[0]


class MembershipRow(Base):
    __tablename__ = "memberships"

    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[str]
    joined_at: Mapped[datetime]


class RevocationRow(Base):
    """Tells a former member's devices to erase a family.

    It has no foreign keys because it outlives both the family and the account.
    """

    __tablename__ = "revocations"

    family_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_family_deleted: Mapped[bool]
