from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import CurrentTimestamp, UuidPrimaryKey


class Photo(Base):
    """An upload with at most one parent: a step, a project's pattern, an avatar or an article."""

    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(step_id, pattern_project_id, avatar_user_id, article_id) <= 1",
            name="single_parent",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # NULL for an article image whose uploader deleted their account.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CurrentTimestamp]

    step_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("steps.id", ondelete="CASCADE"), index=True
    )
    pattern_project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), unique=True
    )
    avatar_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    article_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("articles.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)

    @classmethod
    def is_unattached(cls) -> ColumnElement[bool]:
        parent_columns = (cls.step_id, cls.pattern_project_id, cls.avatar_user_id, cls.article_id)
        return func.num_nonnulls(*parent_columns) == 0
