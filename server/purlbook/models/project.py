from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId, UuidPrimaryKey
from purlbook.models.enums import ProgressMode, ProjectStatus, Visibility
from purlbook.models.needle import Needle
from purlbook.models.yarn import Yarn

# The predicate of partial indexes; it equals `visibility.is_project_public()`.
PUBLIC_INDEX_PREDICATE = text("visibility = 'public' AND NOT hidden")


class Project(Base):
    __tablename__ = "projects"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 1 AND 60", name="title"),
        CheckConstraint("end_date >= start_date", name="date_order"),
        CheckConstraint("progress_percent BETWEEN 0 AND 100", name="progress_percent"),
        CheckConstraint("rows_done BETWEEN 0 AND 1000000", name="rows_done"),
        CheckConstraint("rows_total BETWEEN 1 AND 1000000", name="rows_total"),
        CheckConstraint("progress_mode = 'percent' OR rows_total IS NOT NULL", name="rows_mode"),
        CheckConstraint("like_count >= 0", name="like_count"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "hidden_at", "id", postgresql_where=text("hidden")),
        Index(
            "ix_projects_public_last_step_at",
            "last_step_at",
            "id",
            postgresql_where=PUBLIC_INDEX_PREDICATE,
        ),
    )

    # The clientId of the request that created the project.
    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserId]
    title: Mapped[str]
    status: Mapped[ProjectStatus]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    cover_photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL", use_alter=True), index=True
    )
    pattern_name: Mapped[str | None]
    pattern_designer: Mapped[str | None]
    pattern_source: Mapped[str | None]
    garment_size: Mapped[str | None]
    gauge: Mapped[str | None]
    notes: Mapped[str | None]

    progress_mode: Mapped[ProgressMode]
    progress_percent: Mapped[int]
    rows_done: Mapped[int]
    rows_total: Mapped[int | None]
    restart_count: Mapped[int] = mapped_column(default=0)

    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PRIVATE)
    hidden: Mapped[bool] = mapped_column(default=False)
    # The FlagReason values for which an editor hid the project.
    hidden_reasons: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    hidden_at: Mapped[datetime | None]
    like_count: Mapped[int] = mapped_column(default=0)

    # Incremented by each write to the project or its steps; a device compares it with its cache.
    revision: Mapped[int] = mapped_column(default=1)
    last_step_at: Mapped[CurrentTimestamp]
    created_at: Mapped[CurrentTimestamp]
    updated_at: Mapped[CurrentTimestamp]

    # Derived by `projects.search_columns.update_search_columns`.
    search_text: Mapped[str]
    brand_keys: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))
    color_families: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))
    yarn_weights: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))

    yarns: Mapped[list[Yarn]] = relationship(
        lazy="raise", order_by=Yarn.position, cascade="all, delete-orphan", passive_deletes=True
    )
    needles: Mapped[list[Needle]] = relationship(
        lazy="raise", order_by=Needle.position, cascade="all, delete-orphan", passive_deletes=True
    )
