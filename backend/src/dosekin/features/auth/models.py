from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    language: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SessionRow(Base):
    """A revoked session is kept until it expires, to tell it apart from an unknown one."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    is_revoked: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime] = mapped_column(index=True)
