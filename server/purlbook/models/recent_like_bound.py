from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base
from purlbook.models.columns import ProjectId
from purlbook.models.like import Like


class RecentLikeBound(Base):
    """An upper bound of the likes that a project received in the Explore window.

    A trigger on `likes` (migration 0003) adds each new like. Removed and expired likes remain in
    the bound until `explore.jobs.tighten_like_bounds` runs.
    """

    __tablename__ = "recent_like_bounds"

    project_id: Mapped[ProjectId] = mapped_column(primary_key=True)
    max_like_count: Mapped[int] = mapped_column(index=True)


Index("ix_likes_project_id_created_at", Like.project_id, Like.created_at)
