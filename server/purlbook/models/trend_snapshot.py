from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base


class TrendSnapshot(Base):
    """The Explore count of one brand or color family on one day."""

    __tablename__ = "trend_snapshots"

    day: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    project_count: Mapped[int]
