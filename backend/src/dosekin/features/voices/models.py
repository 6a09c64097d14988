from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class VoiceRow(Base):
    __tablename__ = "voices"

    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    category: Mapped[str]
    summary: Mapped[dict[str, str]] = mapped_column(JSONB)
    url: Mapped[str]
    languages: Mapped[list[str]]
