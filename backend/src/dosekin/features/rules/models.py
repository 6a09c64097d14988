from datetime import datetime

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dosekin.core.database import Base


class RulesDatasetRow(Base):
    __tablename__ = "rules_datasets"

    version_components: Mapped[tuple[int, ...]] = mapped_column(
        ARRAY(Integer, as_tuple=True), primary_key=True
    )
    gzipped_document: Mapped[bytes]
    published_at: Mapped[datetime]
