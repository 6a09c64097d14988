from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class InviteRow(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[str]
    code_seed: Mapped[str]
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # No foreign key: the invite stays used after that account is deleted.
    used_by: Mapped[UUID | None]
