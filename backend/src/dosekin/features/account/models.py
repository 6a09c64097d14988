from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    language: Mapped[str]
    created_at: Mapped[datetime]
