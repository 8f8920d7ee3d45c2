import datetime as dt
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, CheckConstraint, Index, Uuid, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, ProjectId, UserId
from purlbook.models.photo import Photo


class Step(Base):
    __tablename__ = "steps"
    __table_args__ = (
        CheckConstraint("char_length(note) <= 1000", name="note"),
        CheckConstraint("rows_added BETWEEN 0 AND 10000", name="rows_added"),
        CheckConstraint("progress_after BETWEEN 0 AND 100", name="progress_after"),
        Index("ix_steps_timeline", "project_id", "date", "created_at", "id"),
        Index(None, "owner_id", "date"),
    )

    # The clientId of the request that created the step.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    project_id: Mapped[ProjectId]
    owner_id: Mapped[UserId]
    date: Mapped[dt.date]
    note: Mapped[str | None]
    rows_added: Mapped[int | None]
    progress_after: Mapped[int | None]
    # The project's restart_count when the step was logged.
    restart_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CurrentTimestamp]

    photo_ids: Mapped[list[UUID]] = column_property(
        func.array(
            select(Photo.id)
            .where(Photo.step_id == id)
            .order_by(Photo.position)
            .correlate_except(Photo)
            .scalar_subquery(),
            type_=ARRAY(Uuid),
        )
    )


TIMELINE_COLUMNS = (Step.date, Step.created_at, Step.id)
TIMELINE_ORDER = tuple(column.desc() for column in TIMELINE_COLUMNS)
