from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UserId, UuidPrimaryKey
from purlbook.models.enums import ColorFamily
from purlbook.models.user import User


class CharacterKey(StrEnum):
    SLEEPY_SHEEP = auto()
    FINISHER_FOX = auto()
    SPEEDY_SQUIRREL = auto()
    MULTITASK_OCTOPUS = auto()
    STEADY_BEAR = auto()


class Report(Base):
    """The figures of one user's week. It copies no title or photo, so a deleted one stays gone."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("user_id", "week_start"),
        CheckConstraint("extract(isodow FROM week_start) = 1", name="week_start"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    week_start: Mapped[date]
    character_key: Mapped[CharacterKey]
    steps_logged: Mapped[int]
    rows_knitted: Mapped[int]
    # Seven values, Monday first.
    rows_by_day: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    projects_finished: Mapped[int]
    # The number of projects with at least one step in the week.
    projects_worked_on: Mapped[int]
    top_color_family: Mapped[ColorFamily | None]
    # The project that the summary names.
    featured_project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    # The user's diary_updated_at when the figures were computed. The job compares the two for
    # equality, so the result does not depend on the clocks of the API and worker hosts.
    diary_updated_at: Mapped[datetime]
    created_at: Mapped[CurrentTimestamp]


# The report job pages through the users of one time zone in id order.
Index("ix_users_time_zone_id", User.time_zone, User.id)
