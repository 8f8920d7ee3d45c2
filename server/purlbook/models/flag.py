from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, ProjectId, UserId, UuidPrimaryKey
from purlbook.models.enums import FlagReason


class Flag(Base):
    """A knitter's report of a project to the editors."""

    __tablename__ = "flags"
    __table_args__ = (
        Index(
            "uq_flags_open",
            "project_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[ProjectId] = mapped_column(index=True)
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[FlagReason]
    note: Mapped[str | None]
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CurrentTimestamp]


IS_FLAG_OPEN = Flag.resolved_at.is_(None)
