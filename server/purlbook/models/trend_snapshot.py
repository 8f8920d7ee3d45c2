"""The history of Explore, and the indexes that its live counts need on other tables."""

from datetime import date
from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.project import PUBLIC_INDEX_PREDICATE, Project
from purlbook.models.yarn import Yarn


class TrendKind(StrEnum):
    BRAND = auto()
    COLOR = auto()


class TrendSnapshot(Base):
    """The Explore count and rank of one brand or color family at the start of one UTC day."""

    __tablename__ = "trend_snapshots"

    day: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[TrendKind] = mapped_column(primary_key=True)
    # A brand key or a ColorFamily value.
    key: Mapped[str] = mapped_column(primary_key=True)
    rank: Mapped[int]
    project_count: Mapped[int]


Index(
    "ix_projects_public_trends",
    Project.last_step_at,
    postgresql_include=["id", "brand_keys", "color_families"],
    postgresql_where=PUBLIC_INDEX_PREDICATE,
)
Index("ix_yarns_spellings", Yarn.project_id, postgresql_include=["brand_key", "brand"])
